import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TwoToneTitle } from '@/components/ui/TwoToneTitle';
import { useUnseenCount } from '@/hooks/alerts/useUnseen';
import { useMe } from '@/hooks/session/useMe';
import { PageTitle } from '@/platform/PageTitle';
import { makeStyles } from '@/theme/makeStyles';

/** The top of each tab. The last word of `title`, or `accent` after it, is red. */
export function TabHeader({ title, accent }: { title: string; accent?: string }): ReactNode {
  const { t } = useTranslation('session');
  const styles = useStyles();
  const { displayName, photoUrl } = useMe();
  const count = useUnseenCount();
  const heading = accent ? `${title} ${accent}` : title;
  return (
    <Row gap="xs" style={styles.header}>
      <View style={styles.words}>
        <Text variant="meta" color="muted" numberOfLines={1}>
          {t('header.greeting', { name: displayName })}
        </Text>
        <PageTitle>{heading}</PageTitle>
        <TwoToneTitle>{heading}</TwoToneTitle>
      </View>
      <IconButton
        icon={count > 0 ? 'notifications' : 'notifications-outline'}
        label={count > 0 ? t('header.inboxUnread', { count }) : t('header.inbox')}
        badge={count}
        onPress={() => router.push('/inbox')}
      />
      <Touchable
        aria-label={t('header.profile')}
        feedback="choice"
        onPress={() => router.push('/profile')}
        style={styles.photo}
      >
        <Avatar size="small" name={displayName} photoUrl={photoUrl} />
      </Touchable>
    </Row>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  header: {
    paddingStart: space.gutter,
    paddingEnd: space.gutter - 2,
    paddingTop: space.card,
    paddingBottom: space.cards,
  },
  words: { flex: 1 },
  photo: { padding: 2, borderRadius: radius.input },
}));
