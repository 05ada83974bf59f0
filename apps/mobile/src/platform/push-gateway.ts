import type { AlertFrame, InboxAlert } from '@community/domain/alerts';
import { Platform } from 'react-native';

import { registerDevice } from '@/api/alerts';
import { onSocketEvent } from '@/api/realtime';
import { ALERT_LOOKS } from '@/constants/alerts';

/** How alerts reach this device. A push vendor would be a second implementation. */
export interface PushGateway {
  register(token: string): Promise<void>;
  /** Returns the function that stops the handler. */
  onMessage(handler: (alert: InboxAlert) => void): () => void;
}

/** Delivers the server's socket events, so it works only while the app is open. */
export const pushGateway: PushGateway = {
  register: (pushToken) =>
    registerDevice({
      pushToken,
      platform: Platform.select({ ios: 'ios', android: 'android', default: 'web' }),
    }),
  onMessage(handler) {
    const stops = Object.keys(ALERT_LOOKS).map((kind) =>
      // A screen's room may send an event of the same name, which is no alert.
      onSocketEvent(kind, ({ alert }: Partial<AlertFrame>) => alert && handler(alert)),
    );
    return () => stops.forEach((stop) => stop());
  },
};
