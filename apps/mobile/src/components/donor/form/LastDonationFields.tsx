import { calendarDate } from '@community/domain/core';
import { isResting, MIN_REST_DAYS, restedOn } from '@community/domain/donors';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { Note } from '@/components/ui/Note';
import { dateText } from '@/config/format';
import { useToday } from '@/hooks/session/useToday';

/** The date, and what it will mean for her. */
export function LastDonationFields(): ReactNode {
  const { t } = useTranslation('donor');
  const today = useToday();
  const lastDonation = calendarDate.safeParse(useWatch({ name: 'lastDonation' })).data ?? null;
  const rest = { lastDonation, restDays: MIN_REST_DAYS };
  const backOn = isResting(rest, today) && restedOn(rest);
  return (
    <>
      <DateField optional name="lastDonation" max={today} label={t('field.lastDonation')} />
      {(lastDonation ?? today) <= today && (
        <Note tone={backOn ? 'warning' : 'success'} icon={backOn ? 'hourglass-outline' : undefined}>
          {backOn ? t('register.readyOn', { date: dateText(backOn) }) : t('register.readyNow')}
        </Note>
      )}
    </>
  );
}
