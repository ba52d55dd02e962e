import register from '@babel/register';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';
import babelForNode from './scripts/babelForNode.cjs';

// Test data is made in this process and read in the browser, so both keep the same time.
process.env.TZ = 'UTC';

// Tests run the app's own code, whose import() calls Playwright's loader cannot follow into TypeScript.
const APP_CODE = ['core', 'mobile', 'backend'].map((workspace) => `${__dirname}/${workspace}/**/*`);
register({ ...babelForNode, extensions: ['.ts'], only: APP_CODE });

export default defineConfig({
  build: { external: APP_CODE },
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000 },
});
