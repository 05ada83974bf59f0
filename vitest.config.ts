import { defineConfig } from 'vitest/config';
import { QUICK_WASM } from './apps/server/testing/quick-wasm.ts';

const OUTSIDE = '**/*.outside.test.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    execArgv: QUICK_WASM,
    isolate: false,
    projects: [
      {
        extends: true,
        test: {
          name: 'domain',
          include: ['packages/*/src/**/*.test.ts'],
          exclude: [OUTSIDE],
          setupFiles: ['packages/domain/testing/seed.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/{src,testing}/**/*.test.ts', 'apps/*/scripts/**/*.test.ts'],
          exclude: [OUTSIDE],
          setupFiles: ['packages/domain/testing/seed.ts'],
        },
      },
      {
        extends: true,
        test: { name: 'system', testTimeout: 300_000, include: ['apps/server/system/**/*.test.ts'] },
      },
      { extends: true, test: { name: 'outside', include: [`{packages,apps}/*/src/${OUTSIDE}`] } },
    ],
  },
});
