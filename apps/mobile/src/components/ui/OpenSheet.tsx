import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme/makeStyles';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import type { SheetProps } from './Sheet';
import { Text } from './Text';
import { TextInputKind } from './TextBox';
import { Toasts } from './Toasts';

const SPRING = { damping: 40, stiffness: 420, mass: 1, overshootClamping: true };
// The sheet's own input throws on blur in a browser.
const SheetInput = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

/** The Modal holds and returns the focus, and closes on Escape and on Android's Back. */
export default function OpenSheet({ open, ...props }: SheetProps & { open: boolean }): ReactNode {
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <Panel {...props} />
      <Toasts />
    </Modal>
  );
}

function Panel({ onClose, title, subtitle, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const foot = useMemo(() => ({ paddingBottom: bottom + 16 }), [bottom]);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <FadeIn style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </FadeIn>
      <View style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={Platform.OS !== 'web'}
          onClose={onClose}
          topInset={top}
          maxDynamicContentSize={height * 0.92 - top}
          animationConfigs={SPRING}
          keyboardBlurBehavior="restore"
          backgroundComponent={null}
          handleComponent={Handle}
          style={styles.sheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <TextInputKind value={SheetInput}>
              <Row style={styles.head}>
                <Column grow gap="xs">
                  <Text role="heading" variant="subheading">
                    {title}
                  </Text>
                  {!!subtitle && <Text color="muted">{subtitle}</Text>}
                </Column>
                <IconButton icon="close" label={t('close')} onPress={onClose} />
              </Row>
              <View style={styles.content}>{children}</View>
              <View style={[styles.footer, foot]}>{footer}</View>
            </TextInputKind>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </GestureHandlerRootView>
  );
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colors, radius, space, size }) => ({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.backdrop },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center', pointerEvents: 'box-none' },
  sheet: {
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginVertical: space.cards,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  head: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  content: { gap: space.fields, paddingHorizontal: space.gutter },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.fields },
}));
