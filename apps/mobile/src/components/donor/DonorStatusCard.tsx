import { bloodGroupLabel } from '@community/domain/blood';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Skeleton } from '@/components/ui/Skeleton';
import { WideButton } from '@/components/ui/WideButton';
import { useMyDonor } from '@/hooks/donor/useMyDonor';
import { AvailabilitySwitch } from './AvailabilitySwitch';
import { StillAvailable } from './StillAvailable';
import { STATUS_TONES, statusReason } from './wording';

/** The Blood tab's way in: "Become a donor", or her status with its switch. */
export function DonorStatusCard(): ReactNode {
  const { t } = useTranslation('donor');
  const { data: donor, isLoading } = useMyDonor();
  const openStatus = (): void => router.push('/donor');
  if (isLoading) return <Skeleton height={68} />;
  if (donor === undefined) {
    return (
      <RowGroup>
        <LinkRow icon="water-outline" label={t('status.title')} onPress={openStatus} />
      </RowGroup>
    );
  }
  if (donor === null) {
    return (
      <WideButton
        variant="secondary"
        tone="red"
        icon="heart-outline"
        label={t('become.title')}
        detail={t('become.detail')}
        onPress={() => router.push('/donor/register')}
      />
    );
  }
  return (
    <Column>
      <RowGroup>
        <LinkRow
          icon="water"
          tone={STATUS_TONES[donor.status]}
          label={t('status.title')}
          value={`${bloodGroupLabel(donor.bloodGroup)} · ${t(`status.${donor.status}`)}`}
          detail={donor.status === 'ready' ? undefined : statusReason(donor)}
          onPress={openStatus}
        />
        <AvailabilitySwitch donor={donor} />
      </RowGroup>
      {donor.confirmationDue && <StillAvailable />}
    </Column>
  );
}
