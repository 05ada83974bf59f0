import type { InboxAlert } from '@community/domain/alerts';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { ALERT_LOOKS } from '@/constants/alerts';
import { useAlertWords } from '@/hooks/alerts/useAlertWords';
import { useArrivingAlerts } from '@/hooks/alerts/useArrivingAlerts';
import { useBannerMotion } from '@/hooks/alerts/useBannerMotion';
import { useOpenAlert } from '@/hooks/alerts/useUnseen';
import { haptic } from '@/platform/haptics';
import { announce } from '@/platform/page';
import { makeStyles, useFills } from '@/theme/makeStyles';

import { AlertSummary } from './AlertSummary';

/** Shows each arriving alert over whichever screen is open. */
export function AlertBanner(): ReactNode {
  const styles = useStyles();
  const { alert, dismiss } = useArrivingAlerts();
  const belowStatusBar = { top: useSafeAreaInsets().top };
  if (!alert) return null;
  return (
    <View style={[styles.layer, belowStatusBar]}>
      <Banner key={alert.id} alert={alert} onDone={dismiss} />
    </View>
  );
}

function Banner({ alert, onDone }: { alert: InboxAlert; onDone: () => void }): ReactNode {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const fill = useFills()[ALERT_LOOKS[alert.kind].tone];
  const { title } = useAlertWords(alert);
  const { slide, countdown } = useBannerMotion(onDone);
  const openAlert = useOpenAlert();

  useEffect(() => {
    haptic('action');
    announce(title);
  }, [title]);

  function open(): void {
    openAlert(alert);
    onDone();
  }

  return (
    <Animated.View role="alert" testID="alert-banner" style={[styles.banner, slide]}>
      <View style={[styles.edge, fill]} />
      <Touchable onPress={open} style={styles.body}>
        <AlertSummary alert={alert} />
      </Touchable>
      <IconButton plain icon="close" label={t('dismiss')} onPress={onDone} />
      <Animated.View style={[styles.countdown, fill, countdown]} />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space, size }) => ({
  layer: {
    position: 'absolute',
    start: 0,
    end: 0,
    alignItems: 'center',
    padding: space.cards,
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: size.column - 2 * space.cards,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: space.xs,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: colors.input,
    boxShadow: `0 12px 32px -10px ${colors.backdrop}`,
  },
  edge: { width: 4, alignSelf: 'stretch' },
  body: { flex: 1, padding: space.card, paddingEnd: space.xs },
  countdown: { position: 'absolute', start: 0, end: 0, bottom: 0, height: 2, transformOrigin: 'left' },
}));
