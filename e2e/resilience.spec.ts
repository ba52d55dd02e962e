import { appendFileSync, cpSync, readFileSync, writeFileSync } from 'node:fs';
import { startStandIn } from '../backend/test/standIn';
import { button, expect, goToTab, test, text, WEB_DIR } from './support/app';
import { installDatabase } from './support/deviceFile';
import { smallHome } from './support/seeds';

const precached = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');

test('with no network the app reloads, opens any screen and changes language', async ({ open, server }) => {
  const page = await open({ seed: smallHome, serviceWorkers: 'allow' });
  await precached(page);
  await page.context().setOffline(true);
  server.setFailure('unreachable');
  await button(page, 'Descale kettle').click();
  await page.reload();
  await button(page, 'Edit').click();
  await expect(page.getByRole('textbox', { name: 'Step 1' })).toBeVisible();
  await page.goto('/app/settings');
  await button(page, 'Language').click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

test('a new build replaces the cached one', async ({ browser }, info) => {
  const webDir = info.outputPath('web');
  cpSync(WEB_DIR, webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const server = await startStandIn({ webDir });
  const page = await browser.newPage();
  await page.goto(server.url);
  await precached(page);

  appendFileSync(`${webDir}/index.html`, '<meta name="build" content="second">');
  const worker = readFileSync(`${webDir}/sw.js`, 'utf8');
  writeFileSync(`${webDir}/sw.js`, worker.replace(/(url:"index.html",revision:")/, '$1second'));
  await page.reload();
  await expect(page.locator('meta[name=build]')).toHaveCount(0);
  await button(page, 'Reload').click();
  await expect(page.locator('meta[name=build]')).toHaveCount(1);
  await page.close();
  await server.close();
});

test('a second tab says why it waits, and takes over when the first closes', async ({ open }) => {
  const first = await open({ seed: smallHome });
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(text(second, 'Open in another tab')).toBeVisible();
  await first.close();
  await expect(button(second, 'Descale kettle')).toBeVisible();
});

test('a database that will not open is reported, and never wiped or shown as empty', async ({
  open,
  server,
}) => {
  const page = await open({
    prepare: (context) => installDatabase(context, server.url, Buffer.alloc(8192, 'damaged')),
  });
  await expect(text(page, 'Your data could not be opened')).toBeVisible();
  await Promise.all([page.waitForEvent('load'), button(page, 'Try again').click()]);
  await expect(text(page, 'Your data could not be opened')).toBeVisible();
});

test('with storage full a save says so and keeps what was typed', async ({ open, server }) => {
  const page = await open({ seed: smallHome });
  const devtools = await page.context().newCDPSession(page);
  await goToTab(page, 'Rooms');
  await button(page, 'Add room').click();
  await page.getByLabel('Room name').fill('Attic');
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('storage');
  await expect(page.getByLabel('Room name')).toHaveValue('Attic');

  await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Attic' })).toBeVisible();
  await page.goto('/app/rooms');
  await expect(button(page, 'Attic')).toHaveCount(1);
});

test('the address of something deleted says so', async ({ open }) => {
  const page = await open({ seed: smallHome });
  await page.goto('/app/tasks/nothing');
  await expect(text(page, 'This is no longer here')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Descale kettle')).toBeVisible();
});
