import Toast from 'react-native-toast-message';
import { i18n } from '@/config/i18n';
import { haptic } from './haptics';

export interface ToastDetails {
  onRetry?: () => void;
}

/** The last toast without a retry, and when it ends. */
let latest: { type: string; text1: string; until: number } | undefined;

function show(
  type: 'success' | 'error',
  text1: string,
  visibilityTime: number,
  props: ToastDetails = {},
): void {
  haptic(type);
  latest = props.onRetry ? undefined : { type, text1, until: Date.now() + visibilityTime };
  Toast.show({ type, text1, visibilityTime, props });
}

export const toast = {
  success: (message: string): void => show('success', message, 3000),
  error: (message: string): void => show('error', message, 6000),
  /** For a call that did not get through. */
  retry: (onRetry: () => void, message: string = i18n.t('unreachable')): void =>
    show('error', message, 12_000, { onRetry }),
  hide: (): void => {
    latest = undefined;
    Toast.hide();
  },
  /** Shows the current toast again for the rest of its time, when the sheet that held it has closed. */
  carryOver: (): void => {
    const visibilityTime = (latest?.until ?? 0) - Date.now();
    if (visibilityTime > 0) Toast.show({ ...latest, visibilityTime });
  },
};
