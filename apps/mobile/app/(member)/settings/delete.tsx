import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectNote } from '@/components/form/SubmitBar';
import { DownloadRow } from '@/components/trust/settings/PrivacySettings';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Note } from '@/components/ui/Note';
import { RowGroup, ValueRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { useOnline } from '@/hooks/session/useOnline';
import { useDeletion } from '@/hooks/trust/useSettings';

export default function DeletionScreen(): ReactNode {
  const { t } = useTranslation('trust');
  const [asking, setAsking] = useState(false);
  const deletion = useDeletion();
  const footer = (
    <>
      <ConnectNote />
      <Button
        icon="trash-outline"
        label={t('deletion.start')}
        disabled={!useOnline()}
        onPress={() => setAsking(true)}
      />
    </>
  );
  return (
    <Screen title={t('deletion.title')} back="/settings" footer={footer}>
      <RowGroup>
        <ValueRow
          icon="eye-off-outline"
          tone="red"
          label={t('deletion.now')}
          detail={t('deletion.nowDetail')}
        />
        <ValueRow
          icon="trash-outline"
          tone="red"
          label={t('deletion.week')}
          detail={t('deletion.weekDetail')}
        />
        <ValueRow
          icon="archive-outline"
          tone="red"
          label={t('deletion.month')}
          detail={t('deletion.monthDetail')}
        />
      </RowGroup>
      <Note tone="warning">{t('deletion.final')}</Note>
      <RowGroup>
        <DownloadRow />
      </RowGroup>
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        loading={deletion.running}
        error={deletion.refusal?.message}
        onConfirm={() => deletion.run()}
      />
    </Screen>
  );
}
