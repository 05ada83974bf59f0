import type { View } from 'react-native';

/** Moves the keyboard and the screen reader to a view that has a `tabIndex`. */
export function moveFocus(view: View): void {
  view.focus();
}
