import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useBlock } from '@/hooks/trust/useBlocks';

interface Props {
  userId: string;
  name: string;
  /** What the member was looking at is now hidden from her, so this usually goes back. */
  onBlocked?: () => void;
}

export function BlockAction({ userId, name, onBlocked }: Props): ReactNode {
  const { t } = useTranslation('trust');
  const [open, setOpen] = useState(false);
  const block = useBlock(userId, () => {
    setOpen(false);
    onBlocked?.();
  });
  return (
    <>
      <IconButton icon="ban-outline" label={t('block.action', { name })} onPress={() => setOpen(true)} />
      <ConfirmSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('block.title', { name })}
        message={t('block.message')}
        confirmLabel={t('block.confirm')}
        icon="ban-outline"
        loading={block.running}
        error={block.refusal?.message}
        onConfirm={() => block.run()}
      />
    </>
  );
}
