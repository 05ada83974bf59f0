import type { Cv, CvEntry, CvSection } from './cv';

/** In points, on every side. iOS takes it as a print option; other engines read it from the page's style. */
export const CV_MARGIN = 48;

// No letter spacing anywhere: it breaks the joins of Arabic and Bengali.
const STYLE = `
@page { size: A4; margin: ${CV_MARGIN}pt }
* { box-sizing: border-box; margin: 0; padding: 0 }
body { font: 10pt/1.5 system-ui, -apple-system, Roboto, 'Noto Sans', sans-serif; color: #1c1c1c; background: #fff;
  overflow-wrap: anywhere; orphans: 2; widows: 2; -webkit-print-color-adjust: exact; print-color-adjust: exact }
header { border-bottom: 2pt solid #c81a1a; padding-bottom: 11pt }
h1 { font-size: 26pt; line-height: 1.3; font-weight: 800 }
.headline { font-size: 13pt; font-weight: 600; color: #c81a1a }
.contacts { margin-top: 6pt; font-size: 9pt; color: #555 }
.contacts li, .tags li { display: inline-block; max-width: 100%; margin-inline-end: 12pt }
h2 { margin: 15pt 0 7pt; padding-bottom: 2pt; border-bottom: 0.5pt solid #d4d4d4; font-size: 10pt; font-weight: 800;
  text-transform: uppercase; color: #c81a1a; break-after: avoid }
article:not(.long), li { break-inside: avoid }
.long .line, .long .subtitle { break-after: avoid }
article + article { margin-top: 10pt }
.line { display: flex; justify-content: space-between; align-items: baseline; gap: 14pt }
h3 { font-size: 11pt; font-weight: 700 }
.dates { flex: none; font-size: 9pt; color: #555 }
.subtitle { color: #555; font-weight: 500 }
.story { margin-top: 2pt; white-space: pre-line }
ul.story { padding-inline-start: 13pt }
.tags li { margin-block-end: 4pt; margin-inline-end: 4pt; padding: 1.5pt 7pt; border-radius: 4pt; background: #f1f2f4 }
.level { margin-inline-start: 4pt; font-size: 8.5pt; color: #555 }`;

/** An entry with more characters than this may run over a page's end, where it would leave a gap if kept whole. */
const LONG_ENTRY = 700;
const RIGHT_TO_LEFT = /[\u0590-\u07BF]/g;

const escaped = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Among right-to-left words, "C++" would read "++C" without a left-to-right mark after it. */
const shown = (text: string): string =>
  escaped(text.match(RIGHT_TO_LEFT) ? text.replace(/[a-z](\+\+|#)/gi, '$&\u200E') : text);

/** The only ways in which text enters the page. A name keeps its own direction without moving its line. */
const inline = (tag: string, kind: string, text?: string): string =>
  text ? `<${tag} class="${kind}"><bdi>${shown(text)}</bdi></${tag}>` : '';
const prose = (tag: string, text?: string): string =>
  text ? `<${tag} class="story" dir="auto">${shown(text)}</${tag}>` : '';

/** Text that is mostly in Arabic or Hebrew script runs from the right. */
function directionOf(texts: unknown[]): string {
  const count = (letters: RegExp): number => texts.join('').match(letters)?.length ?? 0;
  return 2 * count(RIGHT_TO_LEFT) > count(/\p{L}/gu) ? 'rtl' : 'ltr';
}

function entryHtml({ title, subtitle, dates, summary, highlights = [] }: CvEntry): string {
  const bullets = highlights.map((line) => `<li><bdi>${shown(line)}</bdi></li>`).join('');
  const isLong = [summary, ...highlights].join('').length > LONG_ENTRY;
  return `<article${isLong ? ' class="long"' : ''}>
<div class="line">${inline('h3', 'title', title)}${inline('p', 'dates', dates)}</div>
${inline('p', 'subtitle', subtitle)}${prose('p', summary)}
${bullets && `<ul class="story" dir="${directionOf(highlights)}">${bullets}</ul>`}
</article>`;
}

function sectionHtml({ heading, entries, tags }: CvSection): string {
  const chips = tags
    .map(({ name, level }) => `<li>${inline('span', 'name', name)}${inline('span', 'level', level)}</li>`)
    .join('');
  return `<section>${inline('h2', 'heading', heading)}
${entries.map(entryHtml).join('')}${chips && `<ul class="tags">${chips}</ul>`}</section>`;
}

/** The CV as a page to print. It has no script or link and fetches nothing; the device's fonts draw every script. */
export function cvHtml(cv: Cv): string {
  // A name alone does not turn the page.
  const written = cv.sections.flatMap(({ entries }) => entries.flatMap((entry) => Object.values(entry)));
  return `<!doctype html>
<html lang="${escaped(cv.language)}" dir="${directionOf(written)}">
<head><meta charset="utf-8"><title>${escaped(cv.name)}</title><style>${STYLE}</style></head>
<body>
<header>${inline('h1', 'name', cv.name)}${inline('p', 'headline', cv.headline)}
<ul class="contacts">${cv.contacts.map((contact) => inline('li', 'contact', contact)).join('')}</ul></header>
${cv.sections.map(sectionHtml).join('\n')}
</body>
</html>`;
}
