import type { Page } from '@playwright/test';
import { button, expect, test, text } from './support/app';
import {
  carry,
  editAgain,
  editFromHome,
  editorReady,
  expectRows,
  field,
  group,
  handles,
  inSheet,
  pointerOf,
  save,
} from './support/editor';
import { smallHome } from './support/seeds';
import { saved } from './support/session';

const [FILL, SOAK, WIPE] = [
  'Fill it with descaler, as the label says',
  'Leave it to soak',
  'Wipe the spout and the lid',
];
const kettleRows = (...own: string[]) => ['locked', 'locked', ...own, 'locked', 'locked'];
const lockedSteps = (page: Page) => button(page, /^Locked safety step/);
const reminder = (page: Page) => page.getByRole('heading', { name: 'Before you start' });

for (const kind of ['mouse', 'touch'] as const) {
  test(`acceptance check 4: Locked step (${kind})`, async ({ open }) => {
    const page = await open({ seed: smallHome, hasTouch: kind === 'touch' });
    const pointer = await pointerOf(page, kind);
    const centreSteps = () =>
      group(page, 'Your steps').evaluate((steps) => steps.scrollIntoView({ block: 'center' }));
    await editFromHome(page, 'Descale kettle');
    const words = await lockedSteps(page).allInnerTexts();

    for (const name of ['Safety first', 'Finish safely']) {
      const locked = group(page, name);
      await expect(locked.getByTestId('lock')).toHaveCount(2);
      await expect(locked.getByRole('textbox').or(locked.getByTestId('drag-handle'))).toHaveCount(0);
      await expect(locked.getByRole('button')).toHaveText([/Why\?$/, /Why\?$/]);
    }

    await test.step('a step dragged past the locked ones stops at the edge of its group', async () => {
      await centreSteps();
      await carry(pointer, handles(page).nth(2), lockedSteps(page).first());
      await expectRows(page, kettleRows(WIPE, FILL, SOAK));
      await pointer.up();
      await expect(field(page, 'Step 1')).toHaveValue(WIPE);

      await centreSteps();
      await carry(pointer, handles(page).nth(1), lockedSteps(page).last());
      await expectRows(page, kettleRows(WIPE, SOAK, FILL));
      await pointer.up();
      await expect(field(page, 'Step 3')).toHaveValue(FILL);
    });

    await test.step('a locked step does not follow a drag', async () => {
      await centreSteps();
      await carry(pointer, lockedSteps(page).nth(1), handles(page).last());
      await expectRows(page, kettleRows(WIPE, SOAK, FILL));
      await pointer.up();
    });

    await test.step('tapping it only explains, and keys do nothing to it', async () => {
      await lockedSteps(page).first().click();
      await expect(page.getByRole('dialog')).toContainText('Water on live parts can give a shock');
      await expect(page.getByRole('dialog').getByRole('button')).toHaveText(['Close']);
      await inSheet(page, 'Close').click();
      for (const key of ['x', 'Backspace', 'Delete']) await lockedSteps(page).first().press(key);
    });

    await save(page);
    await page.reload();
    await editAgain(page);
    await expectRows(page, kettleRows(WIPE, SOAK, FILL));
    expect(await lockedSteps(page).allInnerTexts()).toEqual(words);
  });
}

test('acceptance check 5: Reset steps', async ({ open }) => {
  const page = await open({ seed: smallHome });
  await editFromHome(page, 'Descale kettle');
  const words = await lockedSteps(page).allInnerTexts();
  await field(page, 'Step 2').fill('Soak overnight');
  await button(page, 'Options for step 1').click();
  await inSheet(page, 'Delete').click();
  await button(page, 'Add step').click();
  await field(page, 'Step 3').fill('Make tea');
  await save(page);

  await editAgain(page);
  await button(page, 'Reset steps').click();
  await expect(group(page, 'Will go')).toHaveText(/Soak overnight.*Make tea$/);
  await expect(group(page, 'Will come back')).toHaveText(new RegExp(`${FILL}.*${SOAK}$`));
  await inSheet(page, 'Cancel').click();
  await expectRows(page, kettleRows('Soak overnight', WIPE, 'Make tea'));

  await button(page, 'Reset steps').click();
  await inSheet(page, 'Reset steps').click();
  await expectRows(page, kettleRows(FILL, SOAK, WIPE));
  await page.reload();
  await expectRows(page, kettleRows(FILL, SOAK, WIPE));
  expect(await lockedSteps(page).allInnerTexts()).toEqual(words);
});

test('acceptance check 6: Safety reminder', async ({ open }) => {
  const page = await open({ seed: smallHome });
  await button(page, /^Start/).click();

  await expect(reminder(page)).toBeVisible();
  for (const words of [
    'Let fresh air in',
    'Never mix cleaning products',
    'Keep children and pets away',
    'Take care with electricity',
    'This is general guidance',
    'There may be bleach in “Clean the toilet”, and an acid in “Descale kettle”',
  ]) {
    await expect(text(page, words)).toBeVisible();
  }
  await expect(page.getByRole('checkbox')).toHaveCount(0);

  await button(page, 'Got it').click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await expect(reminder(page)).toHaveCount(0);
});

test("the reminder also comes from Task Detail, on resuming, after a reload and by the browser's forward button", async ({
  open,
}) => {
  const page = await open({ seed: smallHome });
  const passReminder = async () => {
    await expect(reminder(page)).toBeVisible();
    await expect(page.getByRole('checkbox')).toHaveCount(0);
    await button(page, 'Got it').click();
    await expect(page.getByRole('checkbox').first()).toBeVisible();
  };

  await button(page, 'Wipe counters').click();
  await expect(group(page, 'Your steps')).toBeVisible();
  await button(page, /^Start/).click();
  await passReminder();
  await page.getByRole('checkbox').first().click();
  await expect(page.getByRole('checkbox').first()).toBeChecked();
  await saved(page);

  await page.goBack();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await page.goForward();
  await passReminder();
  await page.reload();
  await passReminder();

  await page.goto('/');
  await button(page, 'Resume').click();
  await passReminder();
});

test("a user's own task is offered safety steps, which lock once it is saved", async ({ open }) => {
  let roomId = '';
  const page = await open({ seed: async (device) => (roomId = await device.addRoom()) });
  const suggestions = group(page, 'Suggested safety steps');
  await page.goto(`/app/rooms/${roomId}/edit`);
  await editorReady(page);

  await field(page, 'Name').fill('Bleach the grout');
  await expect(suggestions).toContainText('Bleach');
  await field(page, 'Name').fill('Water the plants');
  await expect(suggestions).toHaveCount(0);
  await field(page, 'Name').fill('Bleach the grout');
  await suggestions.getByRole('button', { name: 'Bleach' }).click();
  await expect(page.getByRole('dialog')).toContainText('Never mix it with vinegar');
  await expect(page.getByRole('dialog')).toContainText(
    'Once you save, these safety steps stay with the task',
  );
  await inSheet(page, 'Add to task').click();

  await button(page, 'Add step').click();
  await field(page, 'Step 1').fill('Fetch the stepladder');
  await suggestions.getByRole('button', { name: 'Ladder' }).click();
  await inSheet(page, 'Add to task').click();
  await expect(button(page, 'Stay off the top step')).toBeVisible();
  await button(page, 'Remove Ladder').click();
  await button(page, 'Hide suggestions').click();
  await expect(suggestions).toHaveCount(0);
  await save(page);

  await editFromHome(page, 'Bleach the grout');
  await expectRows(page, ['locked', 'locked', 'Fetch the stepladder', 'locked', 'locked']);
  await expect(group(page, 'This task involves').getByRole('button')).toHaveCount(2);
  await button(page, 'Bleach, locked').click();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText(['Close']);
});

test("locked steps are in the reader's language, and an unknown hazard asks for an update", async ({
  open,
}) => {
  const page = await open({
    locale: 'de',
    seed: async (device) =>
      device.addTask(await device.addRoom(), { name: 'Lasers', hazards: ['appliance', 'laser'] }),
  });
  await button(page, 'Lasers').click();
  await expect(group(page, 'Sicherheit zuerst').getByRole('button')).toHaveText([
    /Aktualisiere die App/,
    /Stecker ziehen/,
    /Etikett lesen/,
    /Kinder und Haustiere fernhalten/,
  ]);
});
