/** A description in JSON Resume's two parts. */
export interface Story {
  summary?: string;
  highlights?: string[];
}

const BULLET = /^• /;
const TYPED_BULLET = /^[•*-] /;

/** One description, with each highlight as a bulleted line. */
export function joinStory({ summary, highlights = [] }: Story): string {
  const bullets = highlights.map((line) => `• ${line.replace(TYPED_BULLET, '')}`);
  return [summary, ...bullets].filter(Boolean).join('\n');
}

/** The bulleted lines that end a description are its highlights. */
export function splitStory(description?: string | null): Story {
  const lines = description ? description.split('\n') : [];
  let end = lines.length;
  while (BULLET.test(lines[end - 1] ?? '')) end -= 1;
  return {
    summary: lines.slice(0, end).join('\n') || undefined,
    highlights: end < lines.length ? lines.slice(end).map((line) => line.replace(BULLET, '')) : undefined,
  };
}
