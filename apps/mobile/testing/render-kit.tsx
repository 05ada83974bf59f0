import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, type RenderResult } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ApiError } from '@/api/errors';
import { KitProvider } from '@/components/ui/KitProvider';
import { useSession } from '@/store/session';

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  useSession.setState({ status: 'signedIn', memberId: 'first' });
  await AsyncStorage.clear();
});

/** Lets timers and promises run. */
export const settle = (ms = 50): Promise<void> => act(() => jest.advanceTimersByTimeAsync(ms));

export const setOnline = (online: boolean): Promise<void> => act(async () => onlineManager.setOnline(online));

/** Renders parts of the kit for a signed-in member, without the app's routes. */
export async function renderKit(parts: ReactNode): Promise<RenderResult> {
  const queries = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const view = render(
    <SafeAreaProvider initialMetrics={PHONE}>
      <QueryClientProvider client={queries}>
        <KitProvider>{parts}</KitProvider>
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
  await settle();
  return view;
}

export const unreachable = (): ApiError =>
  new ApiError({ kind: 'unreachable', status: 0, code: 'unreachable', message: '' });

export const refused = (
  status: number,
  code: string,
  message: string,
  fields?: Record<string, string>,
): ApiError => new ApiError({ kind: 'refused', status, code, message, fields });
