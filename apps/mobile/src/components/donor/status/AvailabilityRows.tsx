import type { OwnDonor } from '@community/domain/donors';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { dateText, numberText } from '@/config/format';
import { AvailabilitySwitch } from '../AvailabilitySwitch';
import { PauseSheet, RestSheet } from './AvailabilitySheets';

export function AvailabilityRows({ donor }: { donor: OwnDonor }): ReactNode {
  const { t } = useTranslation('donor');
  const [sheet, setSheet] = useState<'pause' | 'rest' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Section title={t('status.availability')}>
      <RowGroup>
        <AvailabilitySwitch donor={donor} />
        <LinkRow
          icon="pause-outline"
          tone="info"
          label={t('pause.title')}
          value={donor.pausedUntil ? t('pause.through', { date: dateText(donor.pausedUntil) }) : undefined}
          onPress={() => setSheet('pause')}
        />
        <LinkRow
          icon="hourglass-outline"
          tone="warning"
          label={t('rest.title')}
          value={t('days', { count: donor.restDays })}
          onPress={() => setSheet('rest')}
        />
        <LinkRow
          icon="time-outline"
          tone="success"
          label={t('history.title')}
          value={numberText(donor.donationCount)}
          onPress={() => router.push('/donor/history')}
        />
      </RowGroup>
      {sheet === 'pause' && <PauseSheet donor={donor} onClose={close} />}
      {sheet === 'rest' && <RestSheet donor={donor} onClose={close} />}
    </Section>
  );
}
