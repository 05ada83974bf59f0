import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../apps/server/testing/server';
import type { OpenAs } from './fixtures';
import { saveVariants, settle } from './variants';

interface TourTools {
  server: TestServer;
  openAs: OpenAs;
  /** A signed-out visitor's page. */
  page: Page;
  /** Checks the screen that `page` shows now. Wait for its content first. */
  look(page: Page, name: string): Promise<void>;
}

/** A walk through one feature's screens, with the data that they need. */
export type Tour = (tools: TourTools) => Promise<void>;

async function seriousFindings(axe: AxeBuilder): Promise<string[]> {
  // The legacy mode runs in the page itself, and spares a second page for each screen.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
}

/** Runs axe on the screen in both themes and, with SCREENSHOTS set to a folder, saves pictures of it. */
export async function inspectScreen(page: Page, name: string): Promise<void> {
  for (const theme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme: theme });
    await settle(page);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}-${theme}.png`) });
    const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
    // Only colours differ between the themes.
    const findings = await seriousFindings(theme === 'dark' ? axe : axe.withRules('color-contrast'));
    expect.soft(findings, `${name}, ${theme}`).toEqual([]);
  }
  if (process.env.SCREENSHOTS) await saveVariants(page, join(process.env.SCREENSHOTS, name));
}
