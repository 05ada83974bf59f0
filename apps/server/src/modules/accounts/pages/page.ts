import type { Language, MessageKey, Translate } from '@community/domain/messages';
import { markup, Markup } from './html';
import { STYLE } from './style';

export interface Field {
  name: string;
  label: MessageKey;
  type: 'text' | 'password' | 'checkbox';
  autocomplete?: string;
  hint?: MessageKey;
}

interface Link {
  /** A path below /api/auth that takes the same query, or an absolute one. */
  to: string;
  label: MessageKey;
  prominent?: boolean;
}

export interface Page {
  title: MessageKey;
  lead?: MessageKey;
  form?: { fields: Field[]; submit: MessageKey };
  links?: Link[];
}

/** All that differs between two showings of a page. */
export interface Showing {
  language: Language;
  t: Translate;
  query: URLSearchParams;
  typed?: Partial<Record<string, unknown>>;
  /** Shown above the form. */
  problem?: string;
  fieldProblems?: Partial<Record<string, string>>;
}

const DROP = 'M50 4C60 20 84 41 84 62a34 34 0 0 1-68 0C16 41 40 20 50 4Z';
const LEGAL_LINKS: Link[] = [
  { to: '/legal/terms', label: 'accounts.readTerms' },
  { to: '/legal/privacy', label: 'accounts.readPrivacy' },
  { to: '/legal/support', label: 'accounts.readSupport' },
];

/** A browser gives the focus to the first wrong field, so that its problem is read out. */
function renderField({ name, label, type, autocomplete, hint }: Field, showing: Showing): Markup {
  const { t, typed = {}, fieldProblems = {} } = showing;
  const problem = fieldProblems[name];
  const note = problem ?? (hint && t(hint));
  const value = type !== 'password' && typeof typed[name] === 'string' && typed[name];
  const shared = markup`id="${name}" name="${name}" type="${type}" required${
    note && markup` aria-describedby="${name}-note"`
  }${problem && markup` aria-invalid="true" autofocus`}`;
  const control =
    type === 'checkbox'
      ? markup`<label class="tick"><input ${shared}${value && ' checked'}>${t(label)}</label>`
      : markup`<label for="${name}">${t(label)}</label>
<input ${shared} value="${value}" autocomplete="${autocomplete}" autocapitalize="none" autocorrect="off" spellcheck="false">`;
  const below = note && markup`<small id="${name}-note"${problem && markup` role="alert"`}>${note}</small>`;
  return markup`<div class="field">${control}${below}</div>\n`;
}

function renderLink({ to, label, prominent }: Link, { t, query }: Showing): Markup {
  const href = to.startsWith('/') ? to : `${to}?${query}`;
  return markup`<a href="${href}"${prominent && markup` class="button"`}>${t(label)}</a>`;
}

function renderHeader({ language, t, query }: Showing): Markup {
  const other = language === 'en' ? 'bn' : 'en';
  const switched = new URLSearchParams(query);
  switched.set('ui_locales', other);
  return markup`<header><svg viewBox="0 0 100 100" aria-hidden="true"><path d="${DROP}"/></svg>${t('accounts.appName')}
<a href="?${switched.toString()}" lang="${other}">${t('accounts.otherLanguage')}</a></header>`;
}

/** The last word is red. */
function renderTitle(title: string): Markup {
  const cut = title.lastIndexOf(' ') + 1;
  return markup`<h1>${title.slice(0, cut)}<span>${title.slice(cut)}</span></h1>`;
}

/** A whole document. Its form has no `action`, so it posts to the address that showed it, query included. */
export function renderPage({ title, lead, form, links = [] }: Page, showing: Showing): string {
  const { language, t, problem } = showing;
  const fields = form?.fields.map((field) => renderField(field, showing));
  return markup`<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${t(title)} · ${t('accounts.appName')}</title><style>${new Markup(STYLE)}</style></head>
<body><main>${renderHeader(showing)}
${renderTitle(t(title))}${lead && markup`<p>${t(lead)}</p>`}
${problem && markup`<div><p role="alert">${problem}</p></div>`}
${form && markup`<form method="post" novalidate>${fields}<button type="submit">${t(form.submit)}</button></form>`}
${links.map((link) => renderLink(link, showing))}
<footer>${LEGAL_LINKS.map((link) => markup`<a href="${link.to}" target="_blank">${t(link.label)}</a>`)}</footer>
</main></body></html>`.source;
}
