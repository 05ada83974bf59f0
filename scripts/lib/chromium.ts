import { findOnPath, installSystemPackages } from '../../apps/server/testing/system-programs';
import { runQuietly } from './commands';

const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH || findOnPath('chromium', 'chromium-browser', 'google-chrome');

/** Finds Chromium, or installs Debian's where that is possible and else Playwright's. Sets CHROMIUM_PATH. */
export async function ensureChromium(): Promise<string> {
  if (!findChromium() && !(await installSystemPackages('chromium', 'fonts-noto-core'))) {
    await runQuietly({ run: ['@playwright/test', 'install', 'chromium'] });
  }
  const { chromium } = await import('@playwright/test');
  return (process.env.CHROMIUM_PATH = findChromium() ?? chromium.executablePath());
}
