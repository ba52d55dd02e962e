import type { Language } from '@hcs/core/languages';
import type { Page } from '@playwright/test';
import { Device } from '../../backend/test/device';
import type { Translate } from '../../mobile/src/locales/types';
import { englishWording } from '../../mobile/src/locales/wording';
import { button, expect, goToTab, text } from './app';
import type { OpenOptions } from './app';
import { withPlus } from './plus';
import { smallHome } from './seeds';

const CODE = /^[A-Z2-9]{4} [A-Z2-9]{4}$/;

export const shownCode = (page: Page) => text(page, CODE).innerText();

/** Needs Plus. Returns the invite code as it is shown. */
export async function createHousehold(
  page: Page,
  name: string,
  rooms: string[],
  t: Translate = englishWording.t,
) {
  await goToTab(page, t('tabs.Household'));
  await button(page, t('household.intro.create')).click();
  await page.getByRole('textbox', { name: t('household.yourName') }).fill(name);
  for (const room of rooms) await page.getByRole('checkbox', { name: room }).click();
  await button(page, t('household.intro.create')).click();
  return shownCode(page);
}

/** Fills in the Join screen, and stops short of the button. */
export async function fillInJoin(page: Page, name: string, code: string, t: Translate = englishWording.t) {
  await goToTab(page, t('tabs.Household'));
  await button(page, t('household.intro.join')).click();
  await page.getByRole('textbox', { name: t('household.yourName') }).fill(name);
  await page.getByRole('textbox', { name: t('household.code.title') }).fill(code);
}

export async function joinHousehold(page: Page, name: string, code: string, t: Translate = englishWording.t) {
  await fillInJoin(page, name, code, t);
  await button(page, t('household.intro.join')).click();
  await expect(button(page, t('household.leave.action'))).toBeVisible();
}

/** A member without a browser. */
export async function housemate(url: string, name: string, code: string) {
  const device = await Device.register(url);
  await device.join(code, name);
  return device;
}

/** The small home, on a device that has Plus. */
export function ownersHome(language?: Language): OpenOptions {
  return {
    prepare: withPlus,
    seed: async (device) => {
      await smallHome(device, language);
      await device.setPlus(true);
    },
  };
}

export const EMPTY_HOME: OpenOptions = { seed: async () => {} };

/** For `open`, on a device that will `goOffline`. */
export const INSTALLED: OpenOptions = { serviceWorkers: 'allow' };

/** Airplane mode, once the browser holds the whole app as a phone would. */
export async function goOffline(page: Page) {
  const state = () => page.evaluate(() => navigator.serviceWorker.controller?.state);
  await expect.poll(state, { timeout: 60_000 }).toBe('activated');
  await page.context().setOffline(true);
}
