/** A fresh page also mends a script that failed to download. */
export async function restartAtHome(): Promise<void> {
  window.location.assign('/');
}
