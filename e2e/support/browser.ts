import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findOnPath } from '../../apps/server/testing/system-programs';

export const LAUNCH_OPTIONS: LaunchOptions = {
  // With none of these, Playwright uses its own download.
  executablePath:
    process.env.CHROMIUM_PATH ||
    findOnPath('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'),
  // No outside name resolves. Intercepting requests would do the same, but switches the browser's cache off.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--no-proxy-server'],
};

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Asia/Dhaka',
  colorScheme: 'dark',
};
