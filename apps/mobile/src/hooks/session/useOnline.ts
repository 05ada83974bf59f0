import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);
const isOnline = (): boolean => onlineManager.isOnline();

/** Whether the device has a network. React Query pauses and resumes on the same signal. */
export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}
