import { createContext, type ReactNode, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { announce } from '@/platform/page';

/** The fields that show an error, so that the frame can scroll to the first. */
export const WrongFields = createContext<Set<View> | null>(null);

export interface ShellProps {
  label?: string;
  hint?: string;
  error?: string;
  optional?: boolean;
}

/** A label above a control, and its error or hint below. `noteId` lets the control point to them. */
export function FieldShell({
  label,
  hint,
  error,
  optional,
  noteId,
  children,
}: ShellProps & { noteId?: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const wrong = use(WrongFields);
  const shell = useRef<View>(null);
  useEffect(() => {
    const view = shell.current;
    if (!error || !view) return;
    announce(error);
    wrong?.add(view);
    return () => void wrong?.delete(view);
  }, [error, wrong]);

  return (
    <View ref={shell} style={styles.shell}>
      {!!label && (
        <Row wrap spread style={styles.head}>
          <Text variant="strong" style={styles.label}>
            {label}
          </Text>
          {optional && (
            <Text variant="meta" color="faint" style={styles.label}>
              {t('optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      {!!error && (
        <Row top gap="xs">
          <Icon name="alert-circle" size={15} color="red" />
          <Text id={noteId} role="alert" aria-live="polite" variant="meta" color="red" style={styles.fill}>
            {error}
          </Text>
        </Row>
      )}
      {!!hint && (
        <Text id={error ? undefined : noteId} variant="meta" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { gap: 7 },
  head: { rowGap: 0, columnGap: 4 },
  label: { flexShrink: 1 },
  fill: { flex: 1 },
});
