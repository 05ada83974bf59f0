import type { Page } from '@playwright/test';
import sharp from 'sharp';

const TALLEST = 2000;
/** As in the app's theme, which is not an ES module here. */
const TEXT_GROWTH = 13;

/** Waits for fonts, and for layouts that measure themselves. */
export async function settle(page: Page, frames = 2): Promise<void> {
  await page.evaluate(async (count) => {
    await document.fonts.ready;
    for (let frame = 0; frame < count; frame++) await new Promise(requestAnimationFrame);
  }, frames);
}

/** A picture at this width, tall enough to show what the screen scrolls to. */
async function picture(page: Page, width: number, height: number): Promise<Buffer> {
  await page.setViewportSize({ width, height });
  await settle(page, 3);
  const below = await page.evaluate(() => {
    const front = [...document.querySelectorAll('[role=dialog]')].pop() ?? document;
    const scrollers = [...front.querySelectorAll('html, div')].filter(
      (box) => box === document.documentElement || getComputedStyle(box).overflowY === 'auto',
    );
    return Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
  });
  await page.setViewportSize({ width, height: Math.min(TALLEST, height + Math.round(below * 1.1)) });
  await settle(page, 6);
  return page.screenshot();
}

/** A browser has no system text size, so this draws text as a phone at 200% would, within the kit's caps. */
async function inLargeText<T>(page: Page, act: () => Promise<T>): Promise<T> {
  const sheet = await page.evaluateHandle((growth) => {
    const texts = document.querySelectorAll<HTMLElement>('[dir=auto]:not([aria-hidden]), input, textarea');
    const rules = [...texts].map((text, index) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const cap = text.closest('[aria-hidden=true]') ? 1 : text.closest('[data-testid=tab-bar]') ? 1.3 : 2;
      const scale = Math.min(cap, 1 + growth / parseFloat(fontSize));
      text.dataset.large = String(index);
      return `[data-large="${index}"] { font-size: calc(${fontSize} * ${scale}); line-height: calc(${lineHeight} * ${scale}) }`;
    });
    const large = new CSSStyleSheet();
    large.replaceSync(['html { font-size: 200% }', ...rules].join('\n'));
    document.adoptedStyleSheets = [large];
    return large;
  }, TEXT_GROWTH);
  const result = await act();
  await sheet.evaluate((large) => large.replaceSync(''));
  return result;
}

/** Switches the open screen's language, as choosing it in another tab does. */
async function switchLanguage(page: Page, language: string): Promise<void> {
  await page.evaluate((code) => {
    localStorage.setItem('language', code);
    dispatchEvent(new StorageEvent('storage', { key: 'language' }));
  }, language);
  await page.waitForSelector(`html[lang=${language}]`, { state: 'attached' });
}

async function inBengali<T>(page: Page, act: () => Promise<T>): Promise<T> {
  // The server's own pages take their language from the link that opened them.
  if (page.url().includes('/api/')) return act();
  await switchLanguage(page, 'bn');
  const result = await act();
  await switchLanguage(page, 'en');
  return result;
}

/** Saves `<path>-wide.png`, and `<path>-variants.png`: a small phone, large text and Bengali side by side. */
export async function saveVariants(page: Page, path: string): Promise<void> {
  const usual = page.viewportSize();
  const pictures = [
    await picture(page, 320, 568),
    await inLargeText(page, () => picture(page, 390, 844)),
    await inBengali(page, () => picture(page, 360, 740)),
  ];
  await sharp(pictures, { join: { across: pictures.length, shim: 8, background: '#888888' } }).toFile(
    `${path}-variants.png`,
  );
  await page.setViewportSize({ width: 1280, height: 800 });
  await settle(page, 6);
  await page.screenshot({ path: `${path}-wide.png` });
  if (usual) await page.setViewportSize(usual);
  await settle(page, 3);
}
