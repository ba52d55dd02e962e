import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { startStandIn } from '../../backend/test/standIn';
import { finishOnboarding } from '../../mobile/src/actions/onboarding';
import { TestDevice } from '../../mobile/test/device';
import { installDatabase } from './deviceFile';

export { expect };

/** Every test starts on this Wednesday morning, and its clock runs on from there. */
export const START = '2026-06-10T10:00:00Z';

export const WEB_DIR = join(__dirname, '../../dist/web');

export interface OpenOptions extends BrowserContextOptions {
  /** Fills the device's database through the real write path. Without it the app is a fresh install. */
  seed?: (device: TestDevice) => Promise<unknown>;
  /** The browser's text size: 2 is 200%. */
  textScale?: number;
  /** Runs before the app first loads. */
  prepare?: (context: BrowserContext) => Promise<unknown>;
}

interface Fixtures {
  /** The real routes over a database of this test's own. */
  server: Awaited<ReturnType<typeof startStandIn>>;
  /** Each call is a separate device. */
  open: (options?: OpenOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const server = await startStandIn({ webDir: WEB_DIR });
    await provide(server);
    await server.close();
  },

  open: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaught: Error[] = [];

    await provide(async ({ seed, textScale = 1, prepare, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'UTC',
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => uncaught.push(error.error()));

      if (seed) {
        const device = await TestDevice.open(START);
        await finishOnboarding(device.board);
        await seed(device);
        await installDatabase(context, server.url, device.database.serialize());
      }
      await context.clock.install({ time: START });
      await prepare?.(context);

      const page = await context.newPage();
      if (textScale !== 1) {
        const devtools = await context.newCDPSession(page);
        await devtools.send('Page.enable');
        await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
      }
      await page.goto('/');
      await expect(page.getByRole('heading').first()).toBeVisible();
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaught).toEqual([]);
  },
});

export function goBack(page: Page, name = 'Back') {
  return page.getByRole('button', { name, exact: true }).click();
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

/** Screens under the current one stay in the page, hidden. */
export function text(page: Page, words: string | RegExp) {
  return page.getByText(words).filter({ visible: true });
}

export function goToTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Moves the device's clock, and brings the app back to the foreground as a user would. */
export async function travelTo(page: Page, time: string) {
  await page.clock.setSystemTime(time);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
