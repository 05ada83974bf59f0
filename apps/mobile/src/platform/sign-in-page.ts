import type { AuthRequest } from 'expo-auth-session';

/**
 * Shows the server's sign-in page in the system's browser sheet. Gives the redirect's query, or null if the
 * member closed the page or the answer will come to the `/auth` route instead.
 */
export async function showSignInPage(
  request: AuthRequest,
  url: string,
): Promise<Record<string, string> | null> {
  // An ephemeral session spares iOS members the system's question about sharing cookies.
  const result = await request.promptAsync({}, { url, preferEphemeralSession: true });
  return 'params' in result ? result.params : null;
}
