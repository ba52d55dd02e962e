import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';

// Test data is made in this process and read in the browser, so both keep the same time.
process.env.TZ = 'UTC';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000 },
  // Tests share the app's code, whose import() calls Node cannot follow into TypeScript.
  '@playwright/test': { babelPlugins: [[require.resolve('babel-plugin-dynamic-import-node')]] },
});
