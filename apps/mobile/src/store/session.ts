import { create } from 'zustand';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** The member whose data this device holds; null unless signed in. */
  memberId: string | null;
  /** True when the server ended the sign-in, and the member did not ask for it. */
  expired: boolean;
}

/** Who is signed in. Only `@/api/session` changes it. */
export const useSession = create<SessionState>(() => ({
  status: 'restoring',
  memberId: null,
  expired: false,
}));
