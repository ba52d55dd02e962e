import { lines } from '@hcs/core/session/lines/en';
import type { Page } from '@playwright/test';
import { button, expect, goToTab, test, text } from './support/app';
import { smallHome } from './support/seeds';
import { enterSession, kitchenOf, LONG_STEPS, saved, settled, withFocusMode } from './support/session';

const FOUR_STEPS = ['Empty it', 'Scrub it', 'Rinse it', 'Dry it'];
const THREE_TASKS = {
  seed: kitchenOf({ name: 'Sink', steps: FOUR_STEPS }, { name: 'Hob' }, { name: 'Bin' }),
  prepare: withFocusMode,
};
const MOPPING = {
  seed: kitchenOf({ name: 'Mop', hazards: ['bucket'], steps: ['Mop it'] }, { name: 'Bin' }),
  prepare: withFocusMode,
};

const title = (page: Page) => page.getByRole('heading', { level: 1 });
const status = (page: Page) => page.getByRole('status');
const step = (page: Page, name: string) => page.getByRole('checkbox', { name });
const ticked = (page: Page) => page.getByRole('checkbox', { checked: true });

test('acceptance check 7: Focus Mode', async ({ open }) => {
  const page = await open({ seed: smallHome });
  await goToTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Focus Mode' }).click();
  await goToTab(page, 'Home');
  await enterSession(page, 'Start · 3 tasks');

  await expect(text(page, 'Task 1 of 3')).toBeVisible();
  await expect(text(page, /Wipe counters|Descale kettle|Clean the toilet/)).toHaveText(['Wipe counters']);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await page.getByRole('checkbox').first().click();
  await expect(status(page)).toHaveText(`${lines.firstStep[0]}1 of 3 steps`);
});

test('ticking moves nothing, unticking gets no praise, and a step ticked again is counted once', async ({
  open,
}) => {
  const page = await open(THREE_TASKS);
  await enterSession(page);
  const places = () =>
    Promise.all([step(page, 'Dry it'), status(page), button(page, 'Done')].map((one) => one.boundingBox()));
  const before = await places();
  expect(before[0]!.height).toBeGreaterThanOrEqual(56);

  await step(page, 'Scrub it').click();
  await step(page, 'Scrub it').click();
  await expect(status(page)).toHaveText('Step unticked.0 of 4 steps');
  await step(page, 'Scrub it').click();
  await expect(status(page)).toHaveText('Ticked again.1 of 4 steps');
  await expect(step(page, 'Rinse it')).toHaveAttribute('aria-current', 'step');
  await step(page, 'Empty it').click();
  await expect(status(page)).toHaveText(`${lines.halfway[0]}2 of 4 steps`);
  expect(await places()).toEqual(before);
});

test('killed with 2 of 4 steps ticked, it resumes from Home by way of the reminder', async ({ open }) => {
  const first = await open(THREE_TASKS);
  await enterSession(first);
  await step(first, 'Empty it').click();
  await step(first, 'Rinse it').click();
  await saved(first);
  const page = await first.context().newPage();
  await first.close();

  await page.goto('/');
  await expect(page.getByRole('group', { name: 'Session paused' })).toContainText(
    '2 steps ticked · 3 tasks left',
  );
  await button(page, 'Resume').click();
  await expect(title(page)).toHaveText('Before you start');
  await button(page, 'Got it').click();
  await expect(ticked(page)).toHaveText([/Empty it/, /Rinse it/]);
});

test('a reload and the forward button both lead to the reminder, and then to the same place', async ({
  open,
}) => {
  const page = await open(THREE_TASKS);
  await enterSession(page);
  await button(page, 'Done').click();
  await step(page, 'Wipe it').click();
  await page.goBack();
  await expect(button(page, 'Resume')).toBeVisible();

  for (const arrive of [() => page.goForward(), () => page.reload()]) {
    await arrive();
    await expect(title(page)).toHaveText('Before you start');
    await button(page, 'Got it').click();
    await expect(title(page)).toHaveText('Hob');
    await expect(ticked(page)).toHaveText([/Wipe it/]);
    await saved(page);
  }
});

test('Undo from the next task, and from the ending, brings the task back with its ticks', async ({
  open,
}) => {
  const page = await open(THREE_TASKS);
  await enterSession(page);
  await step(page, 'Empty it').click();
  await button(page, 'Done').click();
  await expect(title(page)).toHaveText('Hob');
  await button(page, 'Undo last task').click();
  await expect(ticked(page)).toHaveText([/Empty it/]);

  for (const name of ['Sink', 'Hob', 'Bin']) {
    await expect(title(page)).toHaveText(name);
    await button(page, 'Done').click();
  }
  await expect(title(page)).toHaveText(lines.sessionDone[0]);
  await button(page, 'Undo last task').click();
  await expect(title(page)).toHaveText('Bin');
  await button(page, 'Close').click();
  await expect(button(page, 'Start · 1 task')).toBeVisible();
});

test('a double tap on Got it, Done or Skip does one thing', async ({ open }) => {
  const page = await open(THREE_TASKS);
  await button(page, /^Start/).click();
  for (const [name, next] of [
    ['Got it', 'Sink'],
    ['Done', 'Hob'],
    ['Skip', 'Bin'],
    ['Done', 'Back to the skipped task?'],
  ]) {
    await button(page, name).dblclick();
    await expect(title(page)).toHaveText(next);
    await settled(page);
    await expect(title(page)).toHaveText(next);
  }
});

test('Skip keeps the ticks and the due date, and skipped tasks are offered once', async ({ open }) => {
  const page = await open(THREE_TASKS);
  await enterSession(page);
  await step(page, 'Dry it').click();
  await button(page, 'Skip').click();
  await expect(status(page)).toHaveText('Skipped. That one can wait.Task 2 of 3');
  for (const name of ['Done', 'Done', 'Have another go']) await button(page, name).click();
  await expect(ticked(page)).toHaveText([/Dry it/]);
  await button(page, 'Skip').click();
  await expect(title(page)).toHaveText(lines.sessionStopped[0]);
  await button(page, 'Back to Home').click();
  await expect(button(page, 'Sink')).toContainText('Due today');
});

test('a change of view loses no tick', async ({ open }) => {
  const page = await open(THREE_TASKS);
  await enterSession(page);
  await step(page, 'Scrub it').click();
  await button(page, 'Show as a checklist').click();
  await page.getByRole('group', { name: 'Hob' }).getByRole('checkbox', { name: 'Wipe it' }).click();
  await expect(ticked(page)).toHaveText([/Scrub it/, /Wipe it/]);
  await button(page, 'Show in Focus Mode').click();
  await expect(title(page)).toHaveText('Hob');
  await expect(ticked(page)).toHaveText([/Wipe it/]);
});

test('a whole session by keyboard', async ({ open }) => {
  const page = await open(MOPPING);
  const press = async (name: string | RegExp) => {
    const target = button(page, name);
    await expect(target).toBeEnabled();
    await settled(page);
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await target.evaluate((element) => element === document.activeElement)).toBe(true);
    }).toPass({ intervals: [0] });
    await page.keyboard.press('Enter');
  };

  await press(/^Start/);
  await press('Got it');
  await expect(title(page)).toHaveText('Mop');
  for (const key of ['Tab', 'Space', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(ticked(page)).toHaveCount(2);
  await press(/^Done$/);
  await press('Done anyway');
  await expect(title(page)).toHaveText('Bin');
  await page.keyboard.press('Tab');
  await expect(step(page, 'Clear it')).toBeFocused();
  await press(/^Done$/);
  await press('Back to Home');
  await expect(text(page, 'All caught up')).toBeVisible();
});

test('with 30 long steps at 200% text, the next step and Done stay in view', async ({ open }) => {
  const page = await open({
    seed: kitchenOf({ name: 'Pantry', steps: LONG_STEPS }),
    prepare: withFocusMode,
    textScale: 2,
    reducedMotion: 'reduce',
  });
  await enterSession(page);
  await expect(title(page)).toBeInViewport();
  for (const words of LONG_STEPS) {
    await expect(step(page, words)).toBeInViewport({ ratio: 0.8 });
    await step(page, words).dispatchEvent('click');
    await expect(button(page, 'Done')).toBeInViewport({ ratio: 1 });
  }
  await expect(status(page)).toContainText('30 of 30 steps');
});

test('leaving a task after work began shows how to finish it safely, by Skip, Close or the back button', async ({
  open,
}) => {
  const page = await open(MOPPING);
  await enterSession(page);
  await step(page, 'Mop it').click();
  const prompt = page.getByRole('dialog');

  for (const leave of [
    () => button(page, 'Skip').dblclick(),
    () => button(page, 'Close').click(),
    () => page.goBack(),
  ]) {
    await leave();
    await settled(page);
    await expect(prompt.getByRole('checkbox', { checked: false })).toHaveText([/bucket/i]);
    await button(page, 'Back to task').click();
    await expect(prompt).toBeHidden();
    await expect(page).toHaveURL(/session$/);
  }

  await button(page, 'Close').click();
  await button(page, 'Close anyway').click();
  await enterSession(page, 'Resume');
  await button(page, 'Skip').click();
  await prompt.getByRole('checkbox').click();
  await prompt.getByRole('button', { name: /^Skip$/ }).click();
  await expect(title(page)).toHaveText('Bin');
});

test('tasks edited and deleted during a pause are met with a plain note', async ({ open }) => {
  const page = await open(THREE_TASKS);
  await enterSession(page);
  await step(page, 'Empty it').click();
  await button(page, 'Close').click();

  await button(page, 'Hob').click();
  await button(page, 'Edit').click();
  await button(page, 'Delete task').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(text(page, 'Hob')).toHaveCount(0);
  await page.goto('/');
  await button(page, 'Sink').click();
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Step 1' }).fill('Drain it');
  await button(page, 'Save').click();
  await expect(title(page)).toHaveText('Sink');
  await button(page, /^Back$/).click();

  await enterSession(page, 'Resume');
  await expect(page.getByRole('alert')).toHaveText(/“Hob” was deleted.*This task was edited/);
  await expect(text(page, 'Task 1 of 2')).toBeVisible();
  await expect(ticked(page)).toHaveText([/Drain it/]);
  await button(page, 'Dismiss').click();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('the display is kept awake while there is work on screen, and a tick can be felt', async ({ open }) => {
  const page = await open(THREE_TASKS);
  // Headless Chromium has neither a display nor a motor.
  await page.evaluate(() => {
    const note = (event: string) =>
      Boolean((document.body.dataset.felt = `${document.body.dataset.felt ?? ''}${event} `));
    navigator.vibrate = () => note('tap');
    navigator.wakeLock.request = async () => (
      note('awake'),
      { release: async () => void note('asleep') } as WakeLockSentinel
    );
  });
  await enterSession(page);
  await step(page, 'Empty it').click();
  await step(page, 'Empty it').click();
  await button(page, 'Finish').click();
  await expect(page.locator('body')).toHaveAttribute('data-felt', 'awake tap asleep ');
});
