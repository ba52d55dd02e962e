import type { BrowserContext, Page } from '@playwright/test';
import type { NewTask } from '../../mobile/src/actions/newTasks';
import type { TestDevice } from '../../mobile/test/device';
import { button, expect } from './app';

/** For `open({ prepare })`: as if the switch in Settings had been turned on. */
export function withFocusMode(context: BrowserContext) {
  return context.addInitScript(() => {
    if (location.host) localStorage.preferences ??= JSON.stringify({ focusMode: true });
  });
}

/** A kitchen whose tasks, each a minute longer than the last, are taken in the order given. */
export function kitchenOf(...tasks: Partial<NewTask>[]) {
  return async (device: TestDevice) => {
    const room = await device.addRoom();
    for (const [index, fields] of tasks.entries())
      await device.addTask(room, { minutes: index + 1, ...fields });
  };
}

export const LONG_STEPS = Array.from(
  { length: 30 },
  (_, index) =>
    `Shelf ${index + 1}: take everything off, wipe the board on both sides and put back only what is in date`,
);

/** A session ignores its buttons for a moment after the page changes, so that a double tap does one thing. */
export function settled(page: Page) {
  return expect(page.getByTestId('settling')).toHaveCount(0);
}

export function saved(page: Page) {
  return expect(page.getByTestId('session-saved')).toBeVisible();
}

/** Goes from Home or Task Detail, through the Safety Reminder, into the session. */
export async function enterSession(page: Page, by: string | RegExp = /^Start/, confirm = 'Got it') {
  await button(page, by).click();
  await button(page, confirm).click();
  await saved(page);
  await settled(page);
}
