import type { AskableDonor, RequestDetail } from '@community/domain/requests';
import type { ReactNode } from 'react';
import { DonorCard } from '@/components/finder/DonorCard';
import { AskDonor } from './AskDonor';

interface Props {
  need: RequestDetail;
  donor: AskableDonor;
  own: boolean;
}

/** A donor who could give to this patient. The owner can ask her directly. */
export function MatchingDonor({ need, donor, own }: Props): ReactNode {
  const action = own && <AskDonor key={donor.id} requestId={need.id} donor={donor} />;
  return <DonorCard donor={donor} origin={need.geo} patient={need.bloodGroup} action={action} />;
}
