import type { Cv, CvEntry, CvSection } from './cv';
import { joinStory } from './story';

const join = (parts: (string | undefined)[], separator: string): string =>
  parts.filter(Boolean).join(separator);

function entryText(entry: CvEntry): string {
  return join([entry.title, join([entry.subtitle, entry.dates], ' | '), joinStory(entry)], '\n');
}

function sectionText({ heading, entries, tags }: CvSection): string {
  const named = tags.map(({ name, level }) => (level ? `${name} (${level})` : name));
  return `${heading.toUpperCase()}\n${join([...entries.map(entryText), named.join(', ')], '\n\n')}`;
}

/** The CV as plain text, to paste into a message or an application form. */
export function cvText(cv: Cv): string {
  return join([join([cv.name, cv.headline, ...cv.contacts], '\n'), ...cv.sections.map(sectionText)], '\n\n');
}
