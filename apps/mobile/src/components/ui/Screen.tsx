import type { Href } from 'expo-router';
import { type ReactNode, type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/platform/go-back';
import { KeyboardSpace } from '@/platform/KeyboardSpace';
import { PageTitle } from '@/platform/PageTitle';
import { makeStyles } from '@/theme/makeStyles';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface ScreenProps {
  title?: string;
  /** Where Back leads when there is no history; `false` leaves the tile out. */
  back?: Href | false;
  onBack?: () => void;
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Replaces the top bar. */
  header?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a list. It then gets no padding. */
  scroll?: boolean;
  /** True above the tab bar, which already clears the home bar. */
  tab?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The frame of every screen: safe areas, a centred column, a top bar and a pinned footer. */
export function Screen({
  header,
  footer,
  scroll = true,
  tab,
  scrollRef,
  children,
  ...bar
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safe = useMemo(
    () => ({ paddingTop: top, paddingBottom: tab ? 0 : bottom, paddingLeft: left, paddingRight: right }),
    [top, bottom, left, right, tab],
  );
  return (
    <KeyboardSpace spare={tab ? 0 : bottom} style={styles.page}>
      <View role="main" style={[styles.column, safe]}>
        {header === undefined ? <TopBar {...bar} /> : header}
        <FadeIn style={styles.fill}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </FadeIn>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardSpace>
  );
}

/** The back tile, then a title or any other content, then actions. */
export function TopBar({ title, back = '/', onBack, actions, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const leave = onBack ?? (back === false ? undefined : () => goBack(back));
  return (
    <Row gap="cards" style={styles.bar}>
      {leave && <IconButton icon="arrow-back" label={t('back')} onPress={leave} />}
      <View style={styles.fill}>
        {children}
        {!!title && <PageTitle>{title}</PageTitle>}
        {!!title && (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {!!actions && <Row gap="xs">{actions}</Row>}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  fill: { flex: 1 },
  bar: { minHeight: 64, paddingHorizontal: space.gutter - 2, paddingVertical: space.cards },
  content: { flexGrow: 1, gap: space.fields, padding: space.gutter, paddingTop: space.sm, paddingBottom: 32 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
