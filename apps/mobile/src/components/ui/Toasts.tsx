import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { announce } from '@/platform/page';
import { toast, type ToastDetails } from '@/platform/toast';
import { makeStyles } from '@/theme/makeStyles';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

function ToastCard({ type, text1, props }: ToastConfigParams<ToastDetails>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const good = type === 'success';
  const retry = (): void => {
    toast.hide();
    props.onRetry?.();
  };
  useEffect(() => announce(text1 ?? ''), [text1]);
  return (
    <View style={[styles.toast, good ? styles.good : styles.bad]}>
      <IconTile size="small" icon={good ? 'checkmark' : 'alert'} tone={good ? 'success' : 'red'} />
      <Text role="alert" aria-live="assertive" variant="strong" style={styles.words}>
        {text1}
      </Text>
      {props.onRetry && <Button small variant="tinted" label={t('retry')} onPress={retry} />}
    </View>
  );
}

const whileShown: ToastConfig[string] = (params) => params.isVisible && <ToastCard {...params} />;
const CARDS: ToastConfig = { success: whileShown, error: whileShown };

/** Where toasts appear. The one mounted last gets them, so a sheet holds its own. */
export function Toasts(): ReactNode {
  useEffect(() => toast.carryOver, []);
  return <Toast config={CARDS} topOffset={useSafeAreaInsets().top + 10} />;
}

const useStyles = makeStyles(({ colors, tones, radius, space, size }) => ({
  toast: {
    width: '92%',
    maxWidth: size.column - 2 * space.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    backgroundColor: colors.input,
    boxShadow: `0 10px 30px -12px ${colors.backdrop}`,
  },
  // It lies over the top bar, where Back must still work.
  good: { borderColor: tones.success.border, pointerEvents: 'none' },
  bad: { borderColor: tones.red.border },
  words: { flex: 1 },
}));
