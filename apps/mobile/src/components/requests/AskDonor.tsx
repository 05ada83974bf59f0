import type { AskableDonor } from '@community/domain/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { useAskDonor } from '@/hooks/requests/useNeedActions';

interface Props {
  requestId: string;
  donor: Pick<AskableDonor, 'id' | 'displayName' | 'asked'> & { responded?: boolean };
  onAsked?: () => void;
}

/** The owner's button that puts her request in one donor's inbox, or what came of it. */
export function AskDonor({ requestId, donor, onAsked }: Props): ReactNode {
  const { t } = useTranslation('requests');
  const ask = useAskDonor(requestId, donor, onAsked);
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
