import type { AlertSwitch } from '@community/domain/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/session/useOnline';
import { useMemberSwitch } from '@/hooks/trust/useSettings';
import type { Tone } from '@/theme/themes';

interface AlertRow {
  name: AlertSwitch;
  icon: IconName;
  tone: Tone;
}

const ROWS: AlertRow[] = [
  { name: 'alertRequests', icon: 'water-outline', tone: 'red' },
  { name: 'alertDonorReminders', icon: 'alarm-outline', tone: 'success' },
  { name: 'alertJobs', icon: 'briefcase-outline', tone: 'info' },
  { name: 'alertEvents', icon: 'calendar-outline', tone: 'warning' },
];

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation('trust');
  return (
    <Section title={t('settings.notifications')}>
      <RowGroup>
        {ROWS.map((row) => (
          <AlertSwitchRow key={row.name} {...row} />
        ))}
      </RowGroup>
      <Text variant="meta" color="muted">
        {t('settings.alertsNote')}
      </Text>
    </Section>
  );
}

function AlertSwitchRow({ name, ...look }: AlertRow): ReactNode {
  const { t } = useTranslation('trust');
  const { value, set } = useMemberSwitch(name);
  return (
    <SwitchRow
      {...look}
      label={t(`settings.alerts.${name}`)}
      detail={t(`settings.alertDetails.${name}`)}
      value={value}
      onChange={set}
      disabled={!useOnline()}
    />
  );
}
