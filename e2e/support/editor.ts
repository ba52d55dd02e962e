import type { Locator, Page } from '@playwright/test';
import { button, expect } from './app';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const inSheet = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name });
export const handles = (page: Page) => page.getByTestId('drag-handle');

/** The steps are drawn a frame after the fields. */
export async function editorReady(page: Page) {
  await expect(button(page, 'Add step')).toBeEnabled();
}

export async function editFromHome(page: Page, task: string) {
  await button(page, task).click();
  await editAgain(page);
}

export async function editAgain(page: Page) {
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await editorReady(page);
}

export async function save(page: Page) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(field(page, 'Minutes')).toHaveCount(0);
  // The address follows a moment later, and a reload before then would open the editor again.
  await expect(page).not.toHaveURL(/\/edit/);
}

/** Every row of the three groups as the eye meets them, top to bottom. A locked one is just "locked". */
export function expectRows(page: Page, rows: string[]) {
  const shown = page
    .getByRole('button', { name: /^Locked safety step/ })
    .or(page.getByRole('textbox', { name: /^Step/ }));
  const read = () =>
    shown.evaluateAll((elements) =>
      elements
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((element) => (element instanceof HTMLTextAreaElement ? element.value : 'locked')),
    );
  return expect.poll(read).toEqual(rows);
}

interface Pointer {
  down: (x: number, y: number) => Promise<unknown>;
  move: (x: number, y: number) => Promise<unknown>;
  up: () => Promise<unknown>;
}

export async function pointerOf(page: Page, kind: 'mouse' | 'touch'): Promise<Pointer> {
  if (kind === 'mouse') {
    const { mouse } = page;
    return {
      down: (x, y) => mouse.move(x, y).then(() => mouse.down()),
      move: (x, y) => mouse.move(x, y),
      up: () => mouse.up(),
    };
  }
  const devtools = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove') => (x: number, y: number) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  return {
    down: touch('touchStart'),
    move: touch('touchMove'),
    up: () => devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

/** Presses on `from` and moves to the height of `to`, a frame at a time. The caller lets go. */
export async function carry(pointer: Pointer, from: Locator, to: Locator | number) {
  // The list takes no touch until it has measured its rows and placed them itself.
  await expect(
    group(from.page(), 'Your steps').locator('[style*="position: absolute"]').first(),
  ).toBeAttached();
  // Waits until the row has stopped moving.
  await from.hover({ trial: true });
  const start = (await from.boundingBox())!;
  const [x, y] = [start.x + 22, start.y + start.height / 2];
  const end = typeof to === 'number' ? { y: to, height: 0 } : (await to.boundingBox())!;
  await pointer.down(x, y);
  for (let frame = 1; frame <= 20; frame++) {
    await pointer.move(x, y + ((end.y + end.height / 2 - y) * frame) / 20);
    await from.page().evaluate(() => new Promise(requestAnimationFrame));
  }
}
