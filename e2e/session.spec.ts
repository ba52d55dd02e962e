import type { Page } from '@playwright/test';
import { button, expect, goToTab, test, text, travelTo } from './support/app';
import { smallHome } from './support/seeds';
import { enterSession, kitchenOf, saved, settled } from './support/session';

const task = (page: Page, name: string) => page.getByRole('group', { name });
const done = (page: Page, name: string) => task(page, name).getByRole('button', { name: 'Done' });
const TWO_TASKS = kitchenOf({ name: 'Sink' }, { name: 'Hob' });

test('a checklist session shows every task, and ends with figures, scores, the streak and a History entry', async ({
  open,
}) => {
  const page = await open({ seed: smallHome });
  await enterSession(page);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Wipe counters',
    'Descale kettle',
    'Clean the toilet',
  ]);
  await expect(task(page, 'Clean the toilet')).toContainText('must not meet');
  await expect(task(page, 'Descale kettle')).not.toContainText('must not meet');

  await task(page, 'Descale kettle').getByRole('checkbox', { name: 'Leave it to soak' }).click();
  await done(page, 'Descale kettle').click();
  await expect(page.getByRole('dialog').getByRole('checkbox', { name: /^Locked safety step/ })).toHaveCount(
    4,
  );
  await button(page, 'Done anyway').click();
  await expect(page.getByRole('status')).toHaveText('1 of 3 tasks done');
  await page.clock.fastForward('12:00');
  await button(page, 'Finish').click();

  await expect(page.getByRole('main').filter({ visible: true })).toContainText(
    /1\s*task done\s*1\s*step\s*12\s*minutes/,
  );
  await expect(page.getByRole('img', { name: 'Kitchen: score 78 before, 100 now' })).toBeVisible();
  await expect(text(page, '1-day streak')).toBeVisible();
  await button(page, 'Back to Home').click();
  await expect(button(page, 'Start · 2 tasks')).toBeVisible();
  await expect(button(page, 'Resume')).toBeHidden();
  await goToTab(page, 'History');
  await expect(text(page, 'Descale kettle')).toBeVisible();
});

test('a double tap on Done in the checklist completes one task, and Undo brings it back', async ({
  open,
}) => {
  const page = await open({ seed: TWO_TASKS });
  await enterSession(page);
  await done(page, 'Sink').dblclick();
  await settled(page);
  await expect(page.getByRole('status')).toHaveText('1 of 2 tasks done');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(done(page, 'Sink')).toBeVisible();
});

test('Finish with every step ticked offers the Done that was forgotten', async ({ open }) => {
  const page = await open({ seed: kitchenOf({ name: 'Sink', steps: ['Scrub it'] }) });
  await enterSession(page);
  await page.getByRole('checkbox').click();
  await button(page, 'Finish').click();
  await button(page, 'Count it as done').click();
  await button(page, 'Back to Home').click();
  await expect(text(page, 'All caught up')).toBeVisible();
});

test('the checklist draws only what is near the screen', async ({ open }) => {
  const chores = Array.from({ length: 300 }, (_, index) => ({ name: `Chore ${index}`, minutes: 5 }));
  const page = await open({ seed: kitchenOf(...chores) });
  await enterSession(page);
  await page.getByRole('button', { name: 'Done' }).first().click();
  await expect(page.getByRole('status')).toHaveText('1 of 300 tasks done');
  expect(await page.getByRole('group').count()).toBeLessThan(30);
});

test('the work can be trimmed, cut to just one, or fitted to the minutes', async ({ open }) => {
  const page = await open({ seed: smallHome });
  await button(page, 'Choose tasks').click();
  const chosen = page.getByRole('checkbox', { checked: true });
  await button(page, 'Just one').click();
  await expect(chosen).toHaveText([/Descale kettle/]);
  await chosen.click();
  await expect(button(page, /^Start/)).toBeDisabled();
  await button(page, /^5 min in all/).click();
  await expect(chosen).toHaveText([/Wipe counters/]);
  await page.getByRole('checkbox', { name: 'Clean the toilet' }).click();
  await enterSession(page, 'Start · 2 tasks, 15 min');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Wipe counters', 'Clean the toilet']);
});

test('with an energy chip on, choosing opens on a set that fits it in total', async ({ open }) => {
  const page = await open({ seed: smallHome });
  await button(page, /^15 min$/).click();
  await button(page, 'Choose tasks').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Descale kettle/]);
});

test('a session abandoned overnight is closed and kept, with its streak', async ({ open }) => {
  const page = await open({ seed: TWO_TASKS });
  await enterSession(page);
  await done(page, 'Sink').click();
  await button(page, 'Close').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await travelTo(page, '2026-06-11T08:00:00Z');
  await expect(button(page, 'Resume')).toBeHidden();
  await expect(text(page, '1-day streak')).toBeVisible();
});

test('a paused session can be finished from Home', async ({ open }) => {
  const page = await open({ seed: TWO_TASKS });
  await enterSession(page);
  await button(page, 'Close').click();
  await button(page, 'Finish').click();
  await expect(text(page, 'Session saved to History.')).toBeVisible();
  await expect(button(page, 'Resume')).toBeHidden();
});

test('finishing from Home after a kill shows what was left unsafe', async ({ open }) => {
  const page = await open({ seed: kitchenOf({ name: 'Mop', hazards: ['bucket'] }) });
  await enterSession(page);
  await page.getByRole('checkbox', { name: 'Clear it' }).click();
  await saved(page);
  await page.goto('/');
  await button(page, 'Finish').click();
  await expect(page.getByRole('dialog')).toContainText('Empty the bucket');
  await button(page, 'Finish anyway').click();
  await expect(button(page, 'Resume')).toBeHidden();
});

test('a task undone on Task Detail is to do again when the session resumes', async ({ open }) => {
  const page = await open({ seed: TWO_TASKS });
  await enterSession(page);
  await done(page, 'Sink').click();
  await saved(page);
  await button(page, 'Close').click();
  await page.getByLabel('Search tasks and rooms').fill('sink');
  await button(page, 'Sink').click();
  await button(page, 'Undo last completion').click();
  await expect(button(page, 'Undo last completion')).toBeHidden();
  await button(page, /^Back$/).click();
  await page.getByLabel('Search tasks and rooms').fill('');
  await expect(text(page, '2 tasks left')).toBeVisible();
  await enterSession(page, 'Resume');
  await done(page, 'Sink').click();
  await expect(page.getByRole('status')).toHaveText('1 of 2 tasks done');
});
