import type { TestDevice } from '../mobile/test/device';
import { button, expect, goToTab, test, text, travelTo } from './support/app';
import { buyPlus, openSetting, storeAfter } from './support/plus';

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

for (const [checkout, message] of [
  ['cancelled', 'Purchase cancelled.'],
  ['fails', 'The purchase failed'],
] as const) {
  test(`a purchase that ends as "${checkout}" says so and leaves the free tier`, async ({ open }) => {
    const page = await open({ seed: threeRooms, prepare: storeAfter({ type: 'setCheckout', checkout }) });
    await openSetting(page, 'Add room', 'Rooms');
    await button(page, 'Start 7-day free trial').click();
    await expect(text(page, message)).toBeVisible();
    await button(page, 'Close').click();
    await openSetting(page, 'Your plan Free plan');
  });
}

test('no family or trial is promised where the store offers none', async ({ open }) => {
  const prepare = storeAfter(
    'monthly',
    { type: 'expire', purchaseId: '1' },
    { type: 'switchStore', name: 'familySharing', on: false },
  );
  const page = await open({ seed: threeRooms, prepare });
  await page.goto('/app/plus');
  await expect(button(page, 'Subscribe for $19.99')).toBeVisible();
  await expect(text(page, /family|days free|trial/i)).toHaveCount(0);
});

test('Lifetime over a subscription warns before and after', async ({ open }) => {
  const page = await open({ seed: threeRooms, prepare: storeAfter('monthly') });
  await openSetting(page, 'Your plan');
  await button(page, 'Switch to Lifetime').click();
  await expect(text(page, 'Buying Lifetime does not end your subscription.')).toBeVisible();
  await button(page, 'Buy for $39.99').click();
  await expect(text(page, 'Your subscription still renews')).toBeVisible();
  await button(page, 'Manage subscription').click();
  await button(page, 'Stop renewing').click();
  await button(page, 'Plus, for life').click();
  await expect(page.getByRole('heading', { name: 'Plus, for life' })).toBeVisible();
  await expect(text(page, 'Your subscription still renews')).toBeHidden();
});

test('an outage keeps Plus until 16 days past the expiry', async ({ open }) => {
  const page = await open({ seed: threeRooms, prepare: storeAfter('monthly') });
  await openSetting(page, 'Test store');
  await expect(button(page, 'Plus, free trial')).toBeVisible();
  await page.getByRole('switch', { name: 'Outage' }).click();
  await button(page, 'The store cannot be reached').click();
  await travelTo(page, '2026-07-03T09:00:00Z');
  await page.reload();
  await expect(text(page, 'Plus stays on until 3 July 2026.')).toBeVisible();
  await travelTo(page, '2026-07-03T11:00:00Z');
  await expect(text(page, 'out of reach for too long')).toBeVisible();
});

test('resetting all data keeps the purchase', async ({ open }) => {
  const page = await open({ seed: threeRooms, prepare: storeAfter('lifetime') });
  await openSetting(page, 'Reset all data');
  await button(page, 'Erase everything').click();
  for (const name of ['Kitchen', 'Bathroom', 'Bedroom', 'Outdoor'])
    await page.getByRole('checkbox', { name }).check();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(4);
});

test('buying for a custom interval returns to the editor with what was typed', async ({ open }) => {
  let roomId = '';
  const page = await open({ seed: async (device) => (roomId = await device.addRoom()) });
  await page.goto(`/app/rooms/${roomId}/add`);
  await button(page, 'Write your own task').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Water the ferns');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await expect(page.getByRole('heading', { name: 'Repeat tasks on your own rhythm' })).toBeVisible();
  await buyPlus(page);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Water the ferns');
  await expect(page.getByRole('radio', { name: 'Custom' })).toBeChecked();
});
