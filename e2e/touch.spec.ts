import type { Locator, Page } from '@playwright/test';
import { button, expect, test, text } from './support/app';
import { pointerOf } from './support/editor';
import { smallHome } from './support/seeds';
import { enterSession, kitchenOf, LONG_STEPS, saved, settled, withFocusMode } from './support/session';

const LONG_TASK = {
  seed: kitchenOf({ name: 'Larder', steps: LONG_STEPS }, { name: 'Hob' }, { name: 'Bin' }),
  prepare: withFocusMode,
  hasTouch: true,
  isMobile: true,
};

const shelf = (page: Page, number: number) => page.getByRole('checkbox', { name: `Shelf ${number}:` });
const ticked = (page: Page) => page.getByRole('checkbox', { checked: true });

async function middleOf(target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  return [x + width / 2, y + height / 2] as const;
}

test('a finger ticks a step once, whether it is steady or wobbles', async ({ open }) => {
  const page = await open(LONG_TASK);
  await enterSession(page);
  const finger = await pointerOf(page, 'touch');

  for (const [number, wobble] of [
    [1, 0],
    [2, 10],
  ]) {
    const [x, y] = await middleOf(shelf(page, number));
    await finger.down(x, y);
    await finger.move(x + wobble, y);
    await finger.up();
    await expect(page.getByRole('status')).toContainText(`${number} of 30 steps`);
    await saved(page);
  }
  await expect(ticked(page)).toHaveCount(2);
});

test('a finger that scrolls or slides away ticks nothing', async ({ open }) => {
  const page = await open(LONG_TASK);
  await enterSession(page);
  const finger = await pointerOf(page, 'touch');
  const [x, y] = await middleOf(shelf(page, 3));

  for (const [across, up] of [
    [100, 0],
    [0, 120],
  ]) {
    await finger.down(x, y);
    for (const part of [0.3, 0.6, 1]) await finger.move(x - across * part, y - up * part);
    await finger.up();
  }
  await expect.poll(async () => (await middleOf(shelf(page, 3)))[1]).toBeLessThan(y - 50);
  await expect(page.getByRole('status')).toContainText('0 of 30 steps');
});

test('a tap does not reach what comes to lie under the finger, nor does a second one', async ({ open }) => {
  const page = await open(LONG_TASK);
  await button(page, /^Start/).tap();
  await button(page, 'Got it').tap();
  await saved(page);
  await settled(page);
  await expect(text(page, 'Task 1 of 3')).toBeVisible();

  const done = await middleOf(button(page, 'Done'));
  await Promise.all([page.touchscreen.tap(...done), page.touchscreen.tap(...done)]);
  await settled(page);
  await expect(text(page, 'Task 2 of 3')).toBeVisible();
});

test('a task that is reached by finger takes the focus without a ring around its name', async ({ open }) => {
  const page = await open(LONG_TASK);
  await button(page, /^Start/).tap();
  await button(page, 'Got it').tap();
  await expect(page.locator(':focus')).toHaveText('Larder');
  await expect(page.locator(':focus')).toHaveCSS('outline', /solid 0px/);
});

test('a tap on a search result takes the focus out of the field', async ({ open }) => {
  const page = await open({ seed: smallHome, hasTouch: true, isMobile: true });
  const search = page.getByRole('textbox', { name: 'Search tasks and rooms' });
  await search.fill('kettle');
  await button(page, /Descale kettle/).tap();
  await button(page, 'Back').tap();
  await expect(search).toBeVisible();
  await expect(search).not.toBeFocused();
});
