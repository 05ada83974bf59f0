import { router } from 'expo-router';

/** Leaves a screen that crashed. `remount` brings the navigator back, which must exist before it can move. */
export async function restartAtHome(remount: () => Promise<void>): Promise<void> {
  await remount();
  router.replace('/');
}
