import { button, expect, goBack, goToTab, test } from './support/app';
import { inSheet } from './support/editor';
import { buyPlus, openSetting } from './support/plus';
import { smallHome } from './support/seeds';

test('the focus starts at a pushed screen’s heading, and returns to what opened it', async ({ open }) => {
  const page = await open({ seed: smallHome });
  await button(page, 'Wipe counters').press('Enter');
  await expect(page.getByRole('heading', { name: 'Wipe counters' })).toBeFocused();
  await button(page, 'Done earlier').press('Enter');
  await inSheet(page, 'Cancel').press('Escape');
  await expect(button(page, 'Done earlier')).toBeFocused();
  await button(page, /^Edit$/).press('Enter');
  await expect(page.getByRole('heading', { name: 'Edit task' })).toBeFocused();
  await expect(page).toHaveURL(/edit/);
  await page.goBack();
  await expect(button(page, /^Edit$/)).toBeFocused();
  await button(page, /^Back$/).press('Enter');
  await expect(button(page, 'Wipe counters')).toBeFocused();
});

test('the browser’s buttons retrace the tabs, and leave no sheet behind', async ({ open }) => {
  const page = await open({ seed: smallHome });
  const tab = page.getByRole('tab', { selected: true });
  for (const name of ['Rooms', 'Settings']) {
    await goToTab(page, name);
    await expect(page).toHaveURL(`/app/${name.toLowerCase()}`);
  }
  await button(page, 'Language').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(tab).toHaveAccessibleName('Rooms');
  await page.goForward();
  await expect(tab).toHaveAccessibleName('Settings');
});

test('a toast’s time does not start again on the next screen', async ({ open }) => {
  const page = await open({ seed: smallHome });
  await button(page, 'Wipe counters').click();
  await button(page, 'Done earlier').click();
  await inSheet(page, 'Yesterday').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.clock.fastForward(4000);
  await goBack(page);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await page.clock.fastForward(4000);
  await expect(page.getByRole('alert')).toBeHidden({ timeout: 2000 });
});

test('a toast covers nothing in a sheet', async ({ open }) => {
  const page = await open({ seed: smallHome, reducedMotion: 'reduce' });
  await openSetting(page, 'Start Vacation Mode');
  await buyPlus(page);
  const sheet = page.getByRole('dialog');
  const toast = (await sheet.getByRole('alert').boundingBox())!;
  expect(toast.y + toast.height).toBeLessThan((await sheet.getByRole('heading').boundingBox())!.y);
});
