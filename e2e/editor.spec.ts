import type { TestDevice } from '../mobile/test/device';
import { button, expect, test, text } from './support/app';
import {
  carry,
  editAgain,
  editFromHome,
  editorReady,
  expectRows,
  field,
  handles,
  inSheet,
  pointerOf,
  save,
} from './support/editor';

const withSteps =
  (...steps: string[]) =>
  async (device: TestDevice) =>
    device.addTask(await device.addRoom(), { name: 'Dust the shelf', steps });

test('each limit is explained beside its field, and nothing is saved until all are met', async ({ open }) => {
  const page = await open({ seed: withSteps('One') });
  const name = `${'a'.repeat(59)}👨‍👩‍👧`;
  await editFromHome(page, 'Dust the shelf');
  await field(page, 'Name').fill(`a${name}`);
  await expect(field(page, 'Name')).toHaveAccessibleDescription('Use at most 60 characters.');
  await field(page, 'Minutes').fill('241');
  await field(page, 'Step 1').fill('');
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toBeFocused();
  await expect(field(page, 'Minutes')).toHaveAccessibleDescription('Enter a number from 1 to 240.');
  await expect(field(page, 'Step 1')).toHaveAccessibleDescription('Fill this in.');

  await field(page, 'Name').fill(`  ${name} `);
  await field(page, 'Minutes').fill(' 240');
  await field(page, 'Step 1').fill('<b>One</b>');
  await save(page);
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(text(page, '<b>One</b>')).toBeVisible();
});

test('steps can be written, reworded and moved with the keyboard alone', async ({ open }) => {
  const page = await open({ seed: withSteps() });
  await editFromHome(page, 'Dust the shelf');
  await button(page, 'Add step').press('Enter');
  for (const [index, words] of ['One', 'Two', 'Three'].entries()) {
    await expect(field(page, `Step ${index + 1}`)).toBeFocused();
    await expect(field(page, `Step ${index + 1}`)).toBeInViewport();
    await page.keyboard.type(`${words}\n`);
  }
  await field(page, 'Step 2').press('Home');
  await page.keyboard.type('Part ');

  await button(page, 'Options for step 1').press('Enter');
  await expect(inSheet(page, 'Move up')).toBeDisabled();
  await inSheet(page, 'Move down').press('Enter');
  await button(page, 'Options for step 3').press('Enter');
  await inSheet(page, 'Move up').press('Enter');
  await save(page);
  await editAgain(page);
  await expectRows(page, ['Part Two', 'Three', 'One']);
});

test('a step of many lines can be dragged past a short one at either end', async ({ open }) => {
  const [upper, lower] = ['Upper', 'Lower'].map(
    (shelf) => `${shelf} shelf: ${'wipe both sides well, '.repeat(5)}dry`,
  );
  const page = await open({ seed: withSteps('First', upper, lower, 'Last') });
  const mouse = await pointerOf(page, 'mouse');
  await editFromHome(page, 'Dust the shelf');
  await button(page, 'Delete task').scrollIntoViewIfNeeded();

  await carry(mouse, handles(page).nth(1), page.getByRole('heading', { name: 'Your steps' }));
  await mouse.up();
  await expect(field(page, 'Step 1')).toHaveValue(upper);
  await carry(mouse, handles(page).nth(2), button(page, 'Add step'));
  await mouse.up();
  await expect(field(page, 'Step 4')).toHaveValue(lower);
});

test('the form scrolls while a step is held at its edge', async ({ open }) => {
  const steps = Array.from({ length: 20 }, (_, index) => `Shelf ${index}`);
  const page = await open({ seed: withSteps(...steps), hasTouch: true });
  const finger = await pointerOf(page, 'touch');
  await editFromHome(page, 'Dust the shelf');
  await handles(page)
    .first()
    .evaluate((handle) => handle.scrollIntoView({ block: 'center' }));
  await carry(finger, handles(page).first(), 835);
  await expectRows(page, [...steps.slice(1), steps[0]]);
  await finger.up();
  await expect(field(page, 'Step 20')).toHaveValue(steps[0]);
});

test('leaving with edits asks first, by the back button of the app or the browser', async ({ open }) => {
  const page = await open({ seed: withSteps('One') });
  await editFromHome(page, 'Dust the shelf');
  await button(page, 'Back').click();
  await editAgain(page);

  await field(page, 'Step 1').fill('Changed');
  await page.evaluate(() => history.back());
  await inSheet(page, 'Keep editing').click();
  await expect(field(page, 'Step 1')).toHaveValue('Changed');
  await expect(page).toHaveURL(/\/edit\//);

  await button(page, 'Back').click();
  await inSheet(page, 'Discard').click();
  await editAgain(page);
  await expectRows(page, ['One']);
});

test('a save that fails says so and keeps what was typed', async ({ open }) => {
  const page = await open({
    seed: async (device) => {
      await withSteps('One')(device);
      device.database.exec(`CREATE TRIGGER full_disk BEFORE INSERT ON records WHEN new.body LIKE '%Too much%'
        BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
    },
  });
  await editFromHome(page, 'Dust the shelf');
  await field(page, 'Name').fill('Dust everything');
  await field(page, 'Step 1').fill('Too much');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('nothing changed');
  await expect(field(page, 'Step 1')).toHaveValue('Too much');

  await field(page, 'Step 1').fill('Less');
  await save(page);
  await expect(page.getByRole('heading', { name: 'Dust everything' })).toBeVisible();
});

test('a reset keeps the other unsaved edits', async ({ open }) => {
  const page = await open({ seed: withSteps('One') });
  await editFromHome(page, 'Dust the shelf');
  await field(page, 'Name').fill('Dust everything');
  await field(page, 'Step 1').fill('Changed');
  await button(page, 'Reset steps').click();
  await inSheet(page, 'Reset steps').click();
  await expectRows(page, ['One']);
  await save(page);
  await editAgain(page);
  await expect(field(page, 'Name')).toHaveValue('Dust everything');
  await expectRows(page, ['One']);
});

test('Save tapped twice makes one task', async ({ open }) => {
  let roomId = '';
  const page = await open({ seed: async (device) => (roomId = await device.addRoom()) });
  await page.goto(`/app/rooms/${roomId}/edit`);
  await editorReady(page);
  await field(page, 'Name').fill('Fold towels');
  await button(page, 'Save').dblclick();
  await expect(button(page, 'Fold towels')).toHaveCount(1);
  await page.reload();
  await expect(button(page, 'Fold towels')).toHaveCount(1);
});

test('deleting asks, then leaves the pages of the task', async ({ open }) => {
  const page = await open({ seed: withSteps('One') });
  await editFromHome(page, 'Dust the shelf');
  await field(page, 'Name').fill('Unsaved');
  await button(page, 'Delete task').click();
  await inSheet(page, 'Delete').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(button(page, 'Dust the shelf')).toHaveCount(0);
});

test('a custom interval opens the Paywall, and after a purchase carries on with what was typed', async ({
  open,
}) => {
  const page = await open({ seed: withSteps('One') });
  await editFromHome(page, 'Dust the shelf');
  await field(page, 'Name').fill('Dust everything');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await button(page, 'Close').click();
  await expect(page.getByRole('radio', { name: 'Weekly' })).toBeChecked();

  await page.getByRole('radio', { name: 'Custom' }).click();
  await button(page, 'Start 7-day free trial').click();
  await field(page, 'Repeat every').fill('53');
  await page.getByRole('radio', { name: 'Weeks', exact: true }).click();
  await button(page, 'Save').click();
  await expect(field(page, 'Repeat every')).toHaveAccessibleDescription('Enter a number from 1 to 52.');
  await field(page, 'Repeat every').fill('6');
  await save(page);
  await expect(page.getByRole('heading', { name: 'Dust everything' })).toBeVisible();
  await expect(text(page, 'Every 6 weeks')).toBeVisible();
});
