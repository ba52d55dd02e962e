import { button, expect, goBack, goToTab, test, text, travelTo } from './support/app';
import { doneDaysAgo, smallHome } from './support/seeds';

const search = (page) => page.getByRole('textbox', { name: 'Search tasks and rooms' });
const score = (page) => page.getByRole('img', { name: /^Score/ });

test('acceptance check 2: weekly due date', async ({ open }) => {
  const page = await open({
    seed: async (device) =>
      doneDaysAgo(device, await device.addTask(await device.addRoom(), { frequency: 'weekly' }), 10),
  });
  await expect(button(page, 'Dust the shelf')).toContainText('3 days overdue');
  await expect(score(page)).toHaveText('57');
  await goToTab(page, 'Rooms');
  await expect(score(button(page, '1 overdue'))).toHaveText('57');
});

test('acceptance check 3: energy filter', async ({ open }) => {
  const page = await open({
    seed: async (device) => {
      const room = await device.addRoom();
      await device.addTask(room, { name: 'Quick one', minutes: 5 });
      await device.addTask(room, { name: 'Long one', minutes: 30 });
    },
  });
  await button(page, /^5 min$/).click();
  await expect(button(page, 'Long one')).toBeHidden();
  await expect(button(page, 'Quick one')).toBeVisible();
  await expect(text(page, '1 longer task is hidden by the filter')).toBeVisible();
  await button(page, /^5 min$/).click();
  await expect(button(page, 'Long one')).toBeVisible();
});

test('acceptance check 12: search', async ({ open }) => {
  const page = await open({
    seed: async (device) => doneDaysAgo(device, (await smallHome(device)).kettle, 1),
  });
  await expect(button(page, 'Descale kettle')).toBeHidden();
  await button(page, /^5 min$/).click();
  await search(page).pressSequentially('kettle');
  await expect(button(page, 'Descale kettle')).toContainText('Due Thu 9 Jul');
  await expect(button(page, 'Wipe counters')).toBeHidden();
});

test('a new user picks rooms and tasks, cleans, and finds it all after a restart', async ({ open }) => {
  const page = await open();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  for (const name of ['Kitchen', 'Bathroom', 'Bedroom']) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('checkbox', { name: 'Outdoor' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Bedroom' }).press('Space');
  await button(page, 'Continue').click();

  await expect(page.getByRole('checkbox', { name: 'Descale kettle' })).not.toBeChecked();
  await button(page, 'Add the basics').dblclick();
  await expect(page.getByRole('checkbox', { name: 'Descale kettle' })).toBeChecked();
  await button(page, 'Go to Home').click();
  await expect(button(page, 'Descale kettle')).toHaveCount(1);

  await button(page, 'Wipe counters').click();
  await button(page, 'Start').click();
  await button(page, 'Got it').click();
  await button(page, /^Done/).click();
  await button(page, 'Finish').click();
  await expect(text(page, '1-day streak')).toBeVisible();

  await page.goto('/');
  await expect(text(page, '1-day streak')).toBeVisible();
  await expect(button(page, 'Descale kettle')).toBeVisible();
  await expect(button(page, 'Wipe counters')).toBeHidden();
  await goToTab(page, 'Rooms');
  await expect(score(page)).toHaveCount(2);
  await goToTab(page, 'History');
  await expect(text(page, 'Wipe counters · Kitchen')).toBeVisible();
});

test('a filter that hides everything says so, and "All caught up" means that nothing is due', async ({
  open,
}) => {
  const page = await open({ seed: async (device) => device.addTask(await device.addRoom()) });
  await button(page, /^5 min$/).click();
  await expect(text(page, 'Nothing fits in 5 minutes')).toBeVisible();
  await button(page, 'Show all tasks').click();
  await button(page, 'Dust the shelf').click();
  await button(page, 'Done earlier').click();
  await button(page, 'Yesterday').click();
  await expect(text(page, 'Tue 16 Jun')).toBeVisible();
  await goBack(page);
  await expect(text(page, 'All caught up')).toBeVisible();

  await travelTo(page, '2026-06-15T23:59:30Z');
  await expect(text(page, 'Next: Dust the shelf · Due tomorrow')).toBeVisible();
  await page.clock.fastForward(40_000);
  await expect(button(page, 'Dust the shelf')).toContainText('Due today');
});

test('Undo on Task Detail takes back one completion, even on a double tap', async ({ open }) => {
  const page = await open({
    seed: async (device) => device.cleanedDaysAgo((await smallHome(device)).kettle, 0),
  });
  await expect(text(page, '1-day streak')).toBeVisible();
  await search(page).fill('kettle');
  await button(page, 'Descale kettle').click();
  await button(page, 'Undo last completion').dblclick();
  await expect(text(page, '13 days overdue')).toBeVisible();
  await goBack(page);
  await expect(text(page, '0-day streak')).toBeVisible();
});

test('rooms are added, renamed and deleted', async ({ open }) => {
  const page = await open({ seed: async () => {} });
  await expect(text(page, 'Add your first room')).toBeVisible();
  await button(page, 'Add room').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Bathroom' }).click();
  await button(page, 'Save').click();
  await page.getByRole('checkbox', { name: 'Clean the toilet' }).click();
  await button(page, /^Done$/).click();
  await expect(button(page, 'Clean the toilet')).toContainText('Due today');

  await button(page, 'Rename room').click();
  await page.getByLabel('Room name').fill('🛁'.repeat(41));
  await expect(sheet.getByRole('alert')).toHaveText('Use at most 40 characters.');
  await page.getByLabel('Room name').fill('  <b>Upstairs</b> 🛁 ');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: '<b>Upstairs</b> 🛁', exact: true })).toBeVisible();

  await button(page, 'Delete room').click();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Delete room')).toBeFocused();
  await page.keyboard.press('Enter');
  await button(page, /^Delete$/).click();
  await expect(text(page, 'Add your first room')).toBeVisible();
});

test('the language follows the device, changes at once, and is remembered', async ({ open }) => {
  const loaded: string[] = [];
  const page = await open({
    seed: smallHome,
    locale: 'fr-CA',
    prepare: async (context) => context.on('request', (request) => loaded.push(request.url())),
  });
  await goToTab(page, 'Réglages');
  await button(page, 'Langue').click();
  expect(loaded.filter((url) => /assets\/(es|de|tr)-/.test(url))).toEqual([]);
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
});

test('Reset all data returns to a fresh install', async ({ open }) => {
  const page = await open({ seed: smallHome });
  await goToTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Focus Mode', checked: false }).click();
  await button(page, 'Reset all data').click();
  await button(page, 'Erase everything').click();
  await button(page, 'Skip for now').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await page.reload();
  await expect(text(page, 'Add your first room')).toBeVisible();
  await goToTab(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Focus Mode' })).not.toBeChecked();
});
