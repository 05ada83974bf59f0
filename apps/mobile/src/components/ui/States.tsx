import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/hooks/session/useOnline';
import { refusalOf } from '@/hooks/form/refusal';
import type { Tone } from '@/theme/themes';
import { space } from '@/theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { type Action, TextAction } from './TextAction';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  /** A small card, for one section of a screen. */
  compact?: boolean;
  children?: ReactNode;
}

/** Says that there is nothing here, and what to do next. */
export function Empty({ compact, ...props }: EmptyProps): ReactNode {
  if (compact) return <EmptyCard {...props} />;
  const { icon, title, message, tone, action, children } = props;
  return (
    <Column gap="fields" style={styles.page}>
      <Column style={styles.centre}>
        <IconTile icon={icon} tone={tone} size="large" />
        <Text variant="subheading" center style={styles.title}>
          {title}
        </Text>
        {!!message && (
          <Text color="muted" center>
            {message}
          </Text>
        )}
        {action && <Button small variant="tinted" {...action} style={styles.title} />}
      </Column>
      {children}
    </Column>
  );
}

function EmptyCard({ icon, title, message, tone = 'neutral', action, children }: EmptyProps): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column grow gap="xs">
          <View>
            <Text variant="cardTitle">{title}</Text>
            {!!message && (
              <Text variant="meta" color="muted">
                {message}
              </Text>
            )}
          </View>
          {action && <TextAction {...action} />}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

interface FailedProps {
  onRetry: () => void;
  error?: unknown;
  compact?: boolean;
}

/** For when nothing is cached and nothing could be fetched. */
export function LoadFailed({ onRetry, error, compact }: FailedProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <View role="alert">
      <Empty
        compact={compact}
        tone="warning"
        icon={online ? 'alert-circle-outline' : 'cloud-offline-outline'}
        title={t(online ? 'loadFailed' : 'offline')}
        message={online ? (refusalOf(error)?.message ?? t('loadFailedDetail')) : t('offlineEmpty')}
        action={online ? { label: t('retry'), onPress: onRetry } : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { paddingVertical: 36 },
  centre: { alignItems: 'center', alignSelf: 'center', maxWidth: 300, gap: 6 },
  title: { marginTop: space.cards },
});
