import type { Page } from '@playwright/test';
import { button, expect, goToTab, test, text, travelTo } from './support/app';
import { createHousehold, joinHousehold } from './support/household';
import { bigHome, openSetting, storeAfter, withPlus } from './support/plus';
import { doneDaysAgo } from './support/seeds';

async function goAway(page: Page, who?: string) {
  await goToTab(page, 'Settings');
  await expect(button(page, /Your plan Plus/)).toBeVisible();
  await button(page, 'Start Vacation Mode').click();
  if (who) await page.getByRole('radio', { name: who }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Start' }).click();
  await goToTab(page, 'Home');
  await expect(text(page, 'Vacation Mode is on')).toBeVisible();
}

test('acceptance check 8: Vacation shift', async ({ open }) => {
  const page = await open({
    prepare: withPlus,
    seed: async (device) => doneDaysAgo(device, await device.addTask(await device.addRoom()), 6),
  });
  await expect(text(page, 'Dust the shelf · Due tomorrow')).toBeVisible();
  await goAway(page);
  await travelTo(page, '2026-06-15T10:00:00Z');
  await openSetting(page, 'End Vacation Mode');
  await expect(text(page, 'Paused dates moved 5 days later.')).toBeVisible();
  await button(page, 'Go to Home').click();

  // It was due on 11 June, and tomorrow is now the 16th.
  await expect(text(page, 'Dust the shelf · Due tomorrow')).toBeVisible();
  await expect(text(page, 'Vacation Mode is on')).toBeHidden();
  await travelTo(page, '2026-06-16T10:00:00Z');
  await expect(button(page, /Dust the shelf.*Due today/)).toBeVisible();
});

test('nothing is overdue while away, and the catch-up plan spreads what was', async ({ open }) => {
  const page = await open({ seed: bigHome, prepare: withPlus });
  await goAway(page);
  await expect(text(page, /overdue/)).toHaveCount(0);
  await travelTo(page, '2026-06-15T10:00:00Z');
  await button(page, 'End Vacation Mode').click();
  await expect(page.getByRole('heading', { name: /June/ })).toHaveText([
    'Tuesday 16 June',
    'Wednesday 17 June',
    'Thursday 18 June',
  ]);
  await expect(button(page, /Sweep/)).toHaveText([/bathroom/, /kitchen/, /bedroom/, /study/, /attic/]);
});

test('an expiry while the app is open ends the vacation with its shift', async ({ open }) => {
  const page = await open({
    seed: bigHome,
    prepare: storeAfter('monthly', { type: 'cancel', purchaseId: '1' }),
  });
  await goAway(page);
  await page.clock.fastForward(7 * 24 * 3_600_000);
  await expect(text(page, 'Vacation Mode has ended. Paused dates moved 7 days later.')).toBeVisible();
  await expect(text(page, 'Vacation Mode is on')).toBeHidden();
});

test('in a household, only "Everyone" moves a housemate’s shared tasks', async ({ open }) => {
  const owner = await open({ seed: bigHome, prepare: withPlus });
  const housemate = await open({ seed: async () => {} });
  await joinHousehold(housemate, 'Sam', await createHousehold(owner, 'Alex', ['Kitchen']));
  await goToTab(housemate, 'Home');
  await expect(button(housemate, /Sweep the kitchen.*16 days overdue/)).toBeVisible();

  await goAway(owner, 'Only me');
  await expect(button(owner, /Sweep the kitchen.*16 days overdue/)).toBeVisible();
  await expect(button(owner, /Sweep the bathroom.*Paused/)).toBeVisible();
  await button(owner, 'End Vacation Mode').click();
  await expect(button(owner, /Sweep/)).toHaveText([/bathroom/, /bedroom/, /study/, /attic/]);
  await button(owner, 'Go to Home').click();

  await goAway(owner, 'Everyone');
  await button(owner, 'End Vacation Mode').click();
  await expect(text(housemate, 'Sweep the kitchen · Due tomorrow')).toBeVisible();
});
