import { signOut } from '@/api/session';

/** Returns the function that signs out. It works offline, and the guards then show the welcome screen. */
export function useSignOut(): () => Promise<void> {
  return signOut;
}
