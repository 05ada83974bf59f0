import type { Haptic } from './haptics';

/** Browsers stay still. */
export function haptic(_kind: Haptic): void {}
