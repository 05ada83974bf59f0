import Toast from 'react-native-toast-message';
import { i18n } from '@/config/i18n';
import { haptic } from './haptics';

export interface ToastDetails {
  onRetry?: () => void;
}

function show(
  type: 'success' | 'error',
  text1: string,
  visibilityTime: number,
  props: ToastDetails = {},
): void {
  haptic(type);
  Toast.show({ type, text1, visibilityTime, props });
}

export const toast = {
  success: (message: string): void => show('success', message, 3000),
  error: (message: string): void => show('error', message, 6000),
  /** For a call that did not get through. */
  retry: (onRetry: () => void, message: string = i18n.t('unreachable')): void =>
    show('error', message, 12_000, { onRetry }),
  hide: (): void => Toast.hide(),
};
