import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Note } from './Note';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet stays open until its owner closes it. */
  onConfirm: () => void;
  cancelLabel?: string;
  icon?: IconName;
  loading?: boolean;
  error?: string | null;
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ open, onClose, title, message, error, children, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button
        label={props.confirmLabel}
        icon={props.icon}
        loading={props.loading}
        onPress={props.onConfirm}
      />
      <Button variant="secondary" label={props.cancelLabel ?? t('keep')} onPress={onClose} />
    </>
  );
  return (
    <Sheet open={open} onClose={onClose} title={title} footer={buttons}>
      <Text variant="large" color="muted">
        {message}
      </Text>
      {children}
      {!!error && (
        <Note alert tone="red">
          {error}
        </Note>
      )}
    </Sheet>
  );
}
