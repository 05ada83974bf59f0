import type { KeyboardEvent } from 'react';
import type { Theme } from '@/theme/themes';

/** Makes the browser's own parts (pickers, scroll bars, screen readers) follow the app. */
export function dressPage(theme: Theme, _followsSystem: boolean, language: string): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = theme.scheme;
  document.body.style.backgroundColor = theme.colors.page;
}

/** Browsers read out anything with the alert role. */
export function announce(_message: string): void {}

/** react-native-web presses only buttons with the space bar; checkboxes and the like need it too. */
export function spaceBarProps(press: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
