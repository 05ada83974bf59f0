import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Long enough to sign up; short enough that the next person at this device is not sent there. */
const KEPT_FOR_MS = 60 * 60 * 1000;

interface PendingLink {
  href: string | null;
  keptUntil: number;
}

/** The link that a visitor followed before signing in. It is stored, since signing in leaves the app. */
const usePending = create<PendingLink>()(
  persist((): PendingLink => ({ href: null, keptUntil: 0 }), {
    name: 'session:link',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function keepLink(href: string | null): void {
  usePending.setState({ href, keptUntil: Date.now() + KEPT_FOR_MS });
}

export function usePendingLink(): string | null {
  return usePending(({ href, keptUntil }) => (Date.now() < keptUntil ? href : null));
}
