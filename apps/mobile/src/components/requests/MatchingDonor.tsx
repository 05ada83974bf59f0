import type { AskableDonor, RequestDetail } from '@community/domain/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DonorCard } from '@/components/finder/DonorCard';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { useAskDonor } from '@/hooks/requests/useNeedActions';

interface Props {
  need: RequestDetail;
  donor: AskableDonor;
}

/** A donor who could give to this patient. The owner can ask her directly. */
export function MatchingDonor({ need, donor, own }: Props & { own: boolean }): ReactNode {
  const action = own && <Ask key={donor.id} need={need} donor={donor} />;
  return <DonorCard donor={donor} origin={need.geo} patient={need.bloodGroup} action={action} />;
}

function Ask({ need, donor }: Props): ReactNode {
  const { t } = useTranslation('requests');
  const ask = useAskDonor(need.id, donor);
  if (donor.responded || donor.asked) {
    return (
      <Row>
        <Tag
          icon="checkmark"
          tone={donor.responded ? 'success' : 'info'}
          label={t(donor.responded ? 'donors.offered' : 'donors.asked')}
        />
      </Row>
    );
  }
  return (
    <Button
      small
      variant="secondary"
      icon="paper-plane-outline"
      label={t('donors.ask')}
      accessibilityLabel={t('donors.askName', { name: donor.displayName })}
      loading={ask.running}
      onPress={() => ask.run()}
    />
  );
}
