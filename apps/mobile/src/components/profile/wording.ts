import { dateText, digitsText } from '@/config/format';
import { i18n } from '@/config/i18n';
import type { Entry } from '@/hooks/profile/useEntryForm';

export const joinFacts = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

function monthText(year: number | null, month: number | null): string | null {
  if (year === null) return null;
  return month ? dateText(`${year}-${String(month).padStart(2, '0')}`) : digitsText(year);
}

/** "Mar 2011 – 2015", or "2020 – present". */
function spanText(entry: Entry): string | null {
  const from = monthText(entry.fromYear, entry.fromMonth);
  const to = monthText('institute' in entry ? entry.batchYear : entry.toYear, entry.toMonth);
  if (from) return `${from} – ${to ?? i18n.t('profile:entry.present')}`;
  return to && i18n.t('institute' in entry ? 'profile:entry.batch' : 'profile:entry.until', { date: to });
}

export function entryWords(entry: Entry): { title: string; subtitle: string } {
  return 'institute' in entry
    ? { title: entry.institute, subtitle: joinFacts(entry.degree, entry.subject, spanText(entry)) }
    : {
        title: entry.role || entry.company,
        subtitle: joinFacts(entry.role && entry.company, spanText(entry)),
      };
}
