import type { BrowserContext, Page } from '@playwright/test';
import type { ProductId } from '@hcs/core/plan/entitlement';
import { addRooms } from '../../mobile/src/actions/rooms';
import type { StoreCommand } from '../../mobile/src/billing/local/commands';
import { createLocalStore } from '../../mobile/src/billing/local/localStore';
import type { TestDevice } from '../../mobile/test/device';
import { START, button, expect, goToTab } from './app';
import { doneDaysAgo } from './seeds';

/** Starts the trial on the Paywall that is open, or opening, and waits for it to step aside. */
export async function buyPlus(page: Page) {
  await button(page, 'Start 7-day free trial').click();
  await expect(page.getByRole('radiogroup', { name: 'Plans' })).toBeHidden();
}

export async function openSetting(page: Page, name: string | RegExp, tab = 'Settings') {
  await goToTab(page, tab);
  await button(page, name).click();
}

/** For `prepare`: the store's history before the app first opens. A product id is a purchase of it. */
export function storeAfter(...events: (StoreCommand | ProductId)[]) {
  return async (context: BrowserContext) => {
    const items = new Map<string, string>();
    const store = createLocalStore({
      storage: { getItem: async () => null, setItem: async (key, value) => void items.set(key, value) },
      now: () => new Date(START),
      openManagement: () => undefined,
    });
    for (const event of events)
      await (typeof event === 'string' ? store.billing.purchase(event) : store.send(event));
    await context.addInitScript(
      (entries) => {
        if (location.protocol === 'about:') return;
        for (const [key, value] of entries) if (!localStorage.getItem(key)) localStorage.setItem(key, value);
      },
      [...items],
    );
  };
}

/** For `prepare`. A seed's `setPlus` needs it too, or the app finds no purchase and Plus lapses. */
export const withPlus = storeAfter('lifetime');

/** A seed that needs Plus: five rooms, each with a task that repeats every 4 days and is overdue. */
export async function bigHome(device: TestDevice) {
  await device.setPlus(true);
  const names = ['Kitchen', 'Bathroom', 'Bedroom', 'Study', 'Attic'];
  const roomIds = await addRooms(
    device.board,
    names.map((name) => ({ name, kind: 'custom' })),
  );
  for (const [index, roomId] of roomIds.entries()) {
    const name = `Sweep the ${names[index].toLowerCase()}`;
    await doneDaysAgo(
      device,
      await device.addTask(roomId, { name, frequency: 'custom', customDays: 4 }),
      20 - index,
    );
  }
}
