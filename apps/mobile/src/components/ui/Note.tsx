import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { announce } from '@/platform/page';
import { useTints } from '@/theme/makeStyles';
import type { Tone } from '@/theme/themes';
import { radius, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Action, TextAction } from './TextAction';

const ICONS: Record<Tone, IconName> = {
  red: 'alert-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  /** Read out when it appears. */
  alert?: boolean;
  action?: Action;
  children?: ReactNode;
}

/** A tinted remark. */
export function Note({
  tone = 'info',
  icon = ICONS[tone],
  title,
  alert,
  action,
  children,
}: Props): ReactNode {
  const text = [children].flat().every((part) => typeof part === 'string')
    ? [children].flat().join('')
    : null;
  useEffect(() => {
    if (alert) announce(text ?? title ?? '');
  }, [alert, text, title]);
  return (
    <View
      role={alert ? 'alert' : undefined}
      aria-live={alert ? 'polite' : undefined}
      style={[styles.note, useTints()[tone]]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        )}
        {text ? <Text color={alert ? 'text' : 'muted'}>{text}</Text> : children}
        {action && (
          <View style={styles.action}>
            <TextAction {...action} tone={tone} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.cards,
    padding: space.md,
    borderRadius: radius.input,
  },
  words: { flex: 1, gap: 2 },
  action: { alignItems: 'flex-start', marginTop: space.xs },
});
