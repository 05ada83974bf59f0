import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { FailedCall } from '@/api/http';
import { routeTemplate, scrub } from './scrub';

export interface Reporter {
  error(error: unknown): void;
  failedCall(call: FailedCall): void;
}

export function openSentry(dsn: string): Reporter {
  Sentry.init({
    dsn,
    release: `${Platform.OS}@${Constants.expoConfig?.version}`,
    // The defaults record addresses, taps and console lines, and the native SDK sends without `beforeSend`.
    defaultIntegrations: Platform.OS === 'web' ? [] : [Sentry.reactNativeErrorHandlersIntegration()],
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    beforeSend: scrub,
  });
  return {
    error: (error) => void Sentry.captureException(error),
    failedCall({ method, path, status, requestId }) {
      Sentry.captureEvent({
        level: status >= 500 ? 'error' : 'warning',
        tags: { route: `${method} ${routeTemplate(path)}`, status, requestId },
      });
    },
  };
}
