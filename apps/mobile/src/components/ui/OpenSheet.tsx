import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme/makeStyles';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import type { SheetProps } from './Sheet';
import { Text } from './Text';
import { TextInputKind } from './TextBox';
import { Toasts } from './Toasts';

const HANDLE_HEIGHT = 24;
const SPRING = { damping: 40, stiffness: 420, mass: 1, overshootClamping: true };
// The sheet's own input throws on blur in a browser.
const SheetInput = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

export function OpenSheet(props: SheetProps): ReactNode {
  return (
    <Overlay transparent label={props.title} onClose={props.onClose}>
      <Panel {...props} />
      <Toasts />
    </Overlay>
  );
}

function Panel({ onClose, footer, children, ...head }: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { snapPoints, measure } = useFittedHeight(useWindowDimensions().height * 0.92 - top);
  const foot = useMemo(() => ({ paddingBottom: bottom + 16 }), [bottom]);
  return (
    <GestureHandlerRootView style={styles.fill}>
      {/* Takes the first focus: a browser would scroll to any control of the sheet, which starts off screen. */}
      <View tabIndex={-1} style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={Platform.OS !== 'web'}
          enableDynamicSizing={false}
          snapPoints={snapPoints}
          onClose={onClose}
          topInset={top}
          animationConfigs={SPRING}
          keyboardBlurBehavior="restore"
          backgroundComponent={null}
          handleComponent={Handle}
          style={styles.sheet}
        >
          <TextInputKind value={SheetInput}>
            <View onLayout={measure('head')}>
              <Head {...head} onClose={onClose} />
            </View>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View tabIndex={0} onLayout={measure('body')} style={styles.content}>
                {children}
              </View>
            </BottomSheetScrollView>
            <View onLayout={measure('foot')} style={[styles.footer, !footer && styles.bare, foot]}>
              {footer}
            </View>
          </TextInputKind>
        </BottomSheet>
      </View>
      <FadeIn style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </FadeIn>
    </GestureHandlerRootView>
  );
}

interface FittedHeight {
  snapPoints: number[];
  measure: (part: 'head' | 'body' | 'foot') => (event: LayoutChangeEvent) => void;
}

/** The library's own sizing measures only what scrolls, and the title and buttons stay put. */
function useFittedHeight(limit: number): FittedHeight {
  const [parts, setParts] = useState({ head: 56, body: 100, foot: 16 });
  const height = Math.min(limit, Math.ceil(HANDLE_HEIGHT + parts.head + parts.body + parts.foot));
  return {
    snapPoints: useMemo(() => [height], [height]),
    measure:
      (part) =>
      ({ nativeEvent: { layout } }) =>
        setParts((known) => ({ ...known, [part]: layout.height })),
  };
}

function Head({ title, subtitle, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={useStyles().head}>
      <Column grow gap="xs">
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {!!subtitle && <Text color="muted">{subtitle}</Text>}
      </Column>
      <IconButton icon="close" label={t('close')} onPress={onClose} />
    </Row>
  );
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colors, radius, space, size }) => ({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.backdrop },
  column: {
    flex: 1,
    zIndex: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginVertical: (HANDLE_HEIGHT - 4) / 2,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  head: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  content: { gap: space.fields, paddingVertical: space.xs, paddingHorizontal: space.gutter },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.md },
  bare: { paddingTop: 0 },
}));
