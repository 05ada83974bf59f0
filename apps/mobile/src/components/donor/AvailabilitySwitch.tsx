import type { OwnDonor } from '@community/domain/donors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/Rows';
import { dateText } from '@/config/format';
import { useChangeDonor } from '@/hooks/donor/useDonorActions';

export function AvailabilitySwitch({ donor }: { donor: OwnDonor }): ReactNode {
  const { t } = useTranslation('donor');
  const change = useChangeDonor();
  const { lastDonation } = donor;
  return (
    <SwitchRow
      icon="heart-outline"
      tone="red"
      label={t('status.available')}
      detail={
        lastDonation ? t('status.lastDonation', { date: dateText(lastDonation) }) : t('status.noDonation')
      }
      value={change.running ? !donor.available : donor.available}
      disabled={change.running}
      onChange={(available) => change.run({ available })}
    />
  );
}
