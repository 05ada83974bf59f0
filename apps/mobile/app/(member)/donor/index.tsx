import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DonorCityOffer } from '@/components/donor/DonorCityOffer';
import { ForDonors } from '@/components/donor/ForDonors';
import { MedicalDisclaimer } from '@/components/donor/MedicalDisclaimer';
import { AvailabilityRows } from '@/components/donor/status/AvailabilityRows';
import { PrivacyRows } from '@/components/donor/status/PrivacyRows';
import {
  AlertsOffNote,
  DonatedButton,
  InviteButton,
  LeaveButton,
} from '@/components/donor/status/StatusActions';
import { StatusHero } from '@/components/donor/status/StatusHero';
import { StillAvailable } from '@/components/donor/StillAvailable';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';

export default function DonorStatusScreen(): ReactNode {
  const { t } = useTranslation('donor');
  const title = t('status.title');
  return (
    <ForDonors title={title}>
      {(donor) => (
        <Screen title={title} back="/blood">
          <OfflineBanner />
          <StatusHero donor={donor} />
          {donor.confirmationDue && <StillAvailable />}
          <DonorCityOffer />
          <AlertsOffNote />
          <DonatedButton donor={donor} />
          <AvailabilityRows donor={donor} />
          <PrivacyRows />
          <InviteButton />
          <MedicalDisclaimer />
          <LeaveButton />
        </Screen>
      )}
    </ForDonors>
  );
}
