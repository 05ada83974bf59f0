import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from './support/fixtures';
import { inspectScreen, type Tour } from './support/tour';

for (const file of readdirSync(new URL('screens', import.meta.url))) {
  const feature = basename(file, '.ts');
  test(`The screens of ${feature} have no serious axe findings in either theme`, async ({
    server,
    openAs,
    page,
  }) => {
    test.slow();
    if (process.env.SCREENSHOTS) test.setTimeout(0);
    const { tour }: { tour: Tour } = await import(`./screens/${file}`);
    await tour({ server, openAs, page, look: (shown, name) => inspectScreen(shown, `${feature}-${name}`) });
  });
}
