import * as Haptics from 'expo-haptics';

export type Haptic = 'choice' | 'action' | 'success' | 'error';

const EFFECTS: Record<Haptic, () => Promise<void>> = {
  choice: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  action: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Plays a haptic, on devices that have a motor. */
export function haptic(kind: Haptic): void {
  Promise.resolve(EFFECTS[kind]()).catch(() => undefined);
}
