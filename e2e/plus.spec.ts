import type { TestDevice } from '../mobile/test/device';
import { button, expect, goToTab, test, text } from './support/app';
import { buyPlus } from './support/plus';

async function threeRooms(device: TestDevice) {
  for (const name of ['Kitchen', 'Bathroom', 'Bedroom']) await device.addRoom(name);
}

test('acceptance check 1: Free room limit', async ({ open }) => {
  const page = await open();
  for (const name of ['Kitchen', 'Bathroom', 'Bedroom']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Continue').click();
  await button(page, 'Go to Home').click();
  await goToTab(page, 'Rooms');
  await button(page, 'Add room').click();

  await expect(page.getByRole('heading', { name: 'Add every room in your home' })).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([
    /Monthly.*7 days free.*\$2\.99/,
    /Yearly.*7 days free.*\$19\.99/,
    /Lifetime.*Pay once.*\$39\.99/,
  ]);
  await expect(text(page, '7 days free, then $19.99 a year until you cancel.')).toBeVisible();
  await expect(text(page, 'Test store: no money is charged.')).toBeVisible();
});

test('a purchase returns to the fourth room, and outlives a reload', async ({ open }) => {
  const page = await open({ seed: threeRooms });
  await goToTab(page, 'Rooms');
  await button(page, 'Add room').click();
  await buyPlus(page);
  await page.getByLabel('Room name').fill('Attic');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Attic' })).toBeVisible();

  await page.goto('/app/plan');
  await expect(text(page, 'Free until 17 June 2026.')).toBeVisible();
});
