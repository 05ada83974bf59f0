import type { Locator } from '@playwright/test';

const MOST_STOPS = 40;

export const hasFocus = (control: Locator): Promise<boolean> =>
  control.evaluate((node) => node.contains(document.activeElement));

/** Walks to a control with the Tab key alone, and presses a key on it. */
export async function tabTo(control: Locator, key = 'Enter'): Promise<void> {
  const { keyboard } = control.page();
  for (let stop = 0; !(await hasFocus(control)); stop++) {
    if (stop > MOST_STOPS) throw new Error(`The Tab key never reaches ${control}`);
    await keyboard.press('Tab');
  }
  await keyboard.press(key);
}
