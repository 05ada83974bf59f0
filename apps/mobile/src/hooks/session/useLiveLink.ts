import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import uuid from 'react-native-uuid';

import { onSocketEvent, openSocket } from '@/api/realtime';
import { currentTokens } from '@/api/session';
import { pushGateway } from '@/platform/push-gateway';
import { accountStorage } from '@/store/account-storage';

const PUSH_TOKEN_KEY = 'pushToken';

/** Registers this device once for each sign-in. With no vendor to issue a token, it makes up its own. */
async function registerOnce(): Promise<void> {
  if (await accountStorage.getItem(PUSH_TOKEN_KEY)) return;
  const token = `local:${uuid.v4()}`;
  await pushGateway.register(token);
  await accountStorage.setItem(PUSH_TOKEN_KEY, token);
}

/** Keeps the member's socket open, and after a gap in it reloads what is on screen. */
export function useLiveLink(): void {
  const client = useQueryClient();
  useEffect(() => {
    const tokens = currentTokens();
    if (!tokens) return;
    let connections = 0;
    const stopListening = onSocketEvent('connect', () => {
      if (connections++ > 0) void client.invalidateQueries(undefined, { cancelRefetch: false });
      // A failure is tried again at the next connection.
      registerOnce().catch(() => undefined);
    });
    const close = openSocket(tokens);
    return () => {
      stopListening();
      close();
    };
  }, [client]);
}
