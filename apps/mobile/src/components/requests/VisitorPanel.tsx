import type { RequestDetail } from '@community/domain/requests';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactLine } from '@/components/contact/RevealContact';
import { IDonatedOffer } from '@/components/donor/IDonatedOffer';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useWithdrawOffer } from '@/hooks/requests/useNeedActions';

/** What anyone but the owner sees under a request: her own offer, and who posted it. */
export function VisitorPanel({ need }: { need: RequestDetail }): ReactNode {
  const { t } = useTranslation('requests');
  return (
    <>
      {!!need.contactPhone && <MyOffer need={need} phone={need.contactPhone} />}
      {need.responded && need.status !== 'open' && <IDonatedOffer />}
      <RowGroup>
        <LinkRow
          icon="person-outline"
          tone="neutral"
          label={need.owner.displayName}
          detail={t('detail.poster')}
          onPress={() => router.push(`/users/${need.ownerId}`)}
        />
      </RowGroup>
    </>
  );
}

function MyOffer({ need, phone }: { need: RequestDetail; phone: string }): ReactNode {
  const { t } = useTranslation('requests');
  const [asking, setAsking] = useState(false);
  const withdraw = useWithdrawOffer(need);
  const name = need.owner.displayName;
  return (
    <Card tone="success">
      <Text role="heading" variant="subheading">
        {t('help.thanks')}
      </Text>
      <ContactLine kind="phone" value={phone} name={name} />
      <Text color="muted">{t('help.kept')}</Text>
      {!!need.myResponse?.message && <Text>{t('help.youWrote', { message: need.myResponse.message })}</Text>}
      <Button small variant="secondary" label={t('withdraw.action')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        title={t('withdraw.title')}
        message={t('withdraw.text', { name })}
        confirmLabel={t('withdraw.action')}
        cancelLabel={t('withdraw.keep')}
        loading={withdraw.running}
        error={withdraw.refusal?.message}
        onConfirm={() => withdraw.run()}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}
