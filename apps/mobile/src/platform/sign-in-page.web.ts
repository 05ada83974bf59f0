import type { AuthRequest } from 'expo-auth-session';

/** Leaves for the sign-in page in this tab, since browsers block popups. The answer comes to `/auth`. */
export async function showSignInPage(_request: AuthRequest, url: string): Promise<null> {
  window.location.assign(url);
  return null;
}
