import { onlineManager } from '@tanstack/react-query';

import { MEMBER_KEY } from '@/constants/sign-in';

/** React Query follows the browser's own events, and needs only the starting state. */
export function watchDeviceState(): void {
  onlineManager.setOnline(navigator.onLine);
  // Tabs share one sign-in cookie, so when another tab changes the member this one starts again.
  window.addEventListener('storage', ({ key }) => {
    if (key === MEMBER_KEY) window.location.reload();
  });
}
