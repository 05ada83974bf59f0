import { AccessibilityInfo, Appearance, Platform } from 'react-native';
import type { Theme } from '@/theme/themes';

/** Makes the system's own parts (pickers, keyboard) follow a theme that the member chose. */
export function dressPage(theme: Theme, followsSystem: boolean, _language: string): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : theme.scheme);
}

/** Reads a message out on iOS, which has no live regions. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

/** Props that let the space bar press a control. Phones need none. */
export function spaceBarProps(_press: () => void): object {
  return {};
}
