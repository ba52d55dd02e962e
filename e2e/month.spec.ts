import type { Page } from '@playwright/test';
import { button, expect, goBack, goToTab, test, text, travelTo } from './support/app';
import { editFromHome, field, inSheet, save } from './support/editor';
import { createHousehold, EMPTY_HOME, joinHousehold, ownersHome } from './support/household';
import { buyPlus, openSetting } from './support/plus';
import { smallHome } from './support/seeds';
import { enterSession, settled } from './support/session';

// Each month starts on Wednesday 10 June. The dates, scores and streaks are worked out apart from the app's rules.

const wakeOn = (page: Page, day: string) => travelTo(page, `2026-${day}T10:00:00Z`);

async function expectScores(page: Page, scores: number[]) {
  await goToTab(page, 'Rooms');
  await expect(page.getByRole('img', { name: /^Score/ })).toHaveText(scores.map(String));
  await goToTab(page, 'Home');
}

async function expectStreaks(page: Page, current: number, best: number) {
  await goToTab(page, 'History');
  await expect(page.getByRole('group', { name: `Current streak: ${current} day` })).toBeVisible();
  await expect(page.getByRole('group', { name: `Best streak: ${best} day` })).toBeVisible();
  await goToTab(page, 'Home');
}

/** Completes tasks without safety steps in the open checklist, and ends the session. */
async function finishWith(page: Page, tasks: string[]) {
  for (const name of tasks)
    await page.getByRole('group', { name }).getByRole('button', { name: 'Done' }).click();
  await button(page, 'Finish').click();
  await button(page, 'Back to Home').click();
}

async function clean(page: Page, task: string) {
  await button(page, task).click();
  await enterSession(page);
  await finishWith(page, [task]);
}

async function expectFound(page: Page, task: string, facts: string) {
  await field(page, 'Search tasks and rooms').fill(task);
  await expect(button(page, task)).toContainText(facts);
  await button(page, 'Clear search').click();
}

test('a month alone on the free plan', async ({ open }) => {
  const page = await open();
  for (const name of ['Kitchen', 'Bathroom', 'Bedroom']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Continue').click();
  await button(page, 'Add the basics').click();
  await button(page, 'Go to Home').click();
  await expect(button(page, /^Start/)).toContainText('11 tasks, 118 min');
  await button(page, /^5 min$/).click();
  await enterSession(page);
  await finishWith(page, [
    'Make the bed',
    'Wipe counters',
    'Take out the rubbish',
    'Wipe the basin',
    'Change the towels',
  ]);
  await button(page, 'Show all tasks').click();

  // Kitchen: two tasks fine, a monthly and a weekly one a day late, so (200 + 96.7 + 85.7) / 4.
  await wakeOn(page, '06-11');
  await expect(text(page, '1-day streak')).toBeVisible();
  await expectScores(page, [95, 92, 90]);
  await clean(page, 'Make the bed');
  await wakeOn(page, '06-12');
  await clean(page, 'Wipe counters');
  await wakeOn(page, '06-13');
  await expectStreaks(page, 3, 3);
  await wakeOn(page, '06-14');
  await expectStreaks(page, 0, 3);

  // Kitchen: the counters and the floor count 0, the kettle is 11 of 30 days late and the rubbish 4 of 7.
  await wakeOn(page, '06-21');
  await expectScores(page, [26, 21, 0]);
  await button(page, 'Descale kettle').click();
  await button(page, 'Done earlier').click();
  await inSheet(page, 'Yesterday').click();
  await expect(text(page, 'Mon 20 Jul')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('“Descale kettle” is marked as done.');
  await goBack(page);
  await expectScores(page, [35, 21, 0]);
  await expectStreaks(page, 0, 3);

  await wakeOn(page, '07-10');
  await goToTab(page, 'Rooms');
  await button(page, 'Add room').click();
  await expect(text(page, 'Add every room in your home')).toBeVisible();
  await button(page, 'Close').click();
  await goToTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Focus Mode' }).click();
  await goToTab(page, 'Home');
  await expect(button(page, 'Take out the rubbish')).toContainText('23 days overdue');
  await button(page, 'Take out the rubbish').click();
  await enterSession(page);
  await page.getByRole('checkbox').first().click();
  await button(page, /^Done/).click();
  await button(page, 'Back to Home').click();

  await expect(page).toHaveURL('/');
  await page.reload();
  await expectFound(page, 'rubbish', 'Due Fri 17 Jul');
  await expectScores(page, [50, 0, 0]);
  await expectStreaks(page, 1, 3);
});

test('a buyer’s month, with a vacation and a lapse in the middle of a session', async ({ open }) => {
  const page = await open({
    seed: async (device) => {
      await smallHome(device);
      device.setTime('2026-06-10T10:00:01Z');
      await device.addRoom('Hall');
    },
  });
  await travelTo(page, '2026-06-10T10:01:00Z');
  await clean(page, 'Wipe counters');
  await goToTab(page, 'Rooms');
  await button(page, 'Add room').click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await buyPlus(page);
  await field(page, 'Room name').fill('Study');
  await inSheet(page, 'Save').click();
  await button(page, 'Add task').click();
  await field(page, 'Name').fill('Clear the desk');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('textbox', { name: /every/i }).fill('4');
  await save(page);
  await goBack(page);
  await goToTab(page, 'Home');
  await wakeOn(page, '06-11');
  await clean(page, 'Clear the desk');

  // Away from 12 to 19 June, which moves every date by 7 days. The trial turns into a subscription meanwhile.
  await wakeOn(page, '06-12');
  await expectScores(page, [25, 71, 100, 100]);
  await openSetting(page, 'Start Vacation Mode');
  await inSheet(page, 'Start').click();
  await expect(button(page, 'End Vacation Mode')).toBeVisible();
  await wakeOn(page, '06-19');
  await expectScores(page, [25, 71, 100, 100]);
  await button(page, 'End Vacation Mode').click();
  await expect(text(page, 'Paused dates moved 7 days later.')).toBeVisible();
  await expect(button(page, /min/)).toHaveText([/kettle/, /toilet/, /counters/]);
  await button(page, 'Go to Home').click();
  await expectFound(page, 'kettle', 'Due tomorrow');
  await expectFound(page, 'desk', 'Due Mon 22 Jun');
  await wakeOn(page, '06-20');
  await expectStreaks(page, 2, 2);

  await openSetting(page, 'Your plan');
  await expect(text(page, 'Renews on 17 July 2026.')).toBeVisible();
  await button(page, 'Manage subscription').click();
  await page.getByRole('radio', { name: 'Sam' }).click();
  await expect(button(page, 'Plus, shared by your family')).toBeVisible();
  await page.getByRole('radio', { name: 'Alex' }).click();
  await button(page, 'Stop renewing').click();
  await goBack(page);
  await expect(text(page, 'It runs until 17 July 2026')).toBeVisible();
  await goBack(page);
  await goToTab(page, 'Home');

  await travelTo(page, '2026-07-17T09:50:00Z');
  await expect(button(page, 'Clear the desk')).toContainText('25 days overdue');
  await button(page, 'Clear the desk').click();
  await enterSession(page);
  await page.clock.fastForward('30:00');
  await settled(page);
  await finishWith(page, ['Clear the desk']);
  await expect(text(page, '1 room is read-only.')).toBeVisible();
  // Four days lie halfway between daily and weekly, and the longer one wins.
  await expectFound(page, 'desk', 'Due Fri 24 Jul');
  await expectStreaks(page, 1, 2);

  await goToTab(page, 'Rooms');
  await button(page, 'Study').click();
  await expect(button(page, 'Add task')).toBeHidden();
  await button(page, 'Choose rooms').click();
  for (const name of ['Hall', 'Study']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Keep these three').click();
  await expect(button(page, 'Add task')).toBeVisible();
  await goBack(page);
  await button(page, 'Add room').click();
  await button(page, /^Subscribe for/).click();
  await inSheet(page, 'Cancel').click();
  await goToTab(page, 'Home');
  await expectFound(page, 'desk', 'Due Tue 21 Jul');
});

test('a flatmate joins, takes on work, edits alongside the owner and leaves within a month', async ({
  open,
  server,
}) => {
  const ana = await open(ownersHome());
  const ben = await open(EMPTY_HOME);
  const bothWakeOn = async (day: string) => {
    server.setClock(new Date(`2026-${day}T10:00:00Z`));
    for (const page of [ana, ben]) await wakeOn(page, day);
  };
  await bothWakeOn('06-10');
  await joinHousehold(ben, 'Ben', await createHousehold(ana, 'Ana', ['Kitchen', 'Bathroom']));
  // The kettle is 13 of 30 days late.
  for (const page of [ana, ben]) await expectScores(page, [78, 100]);

  await bothWakeOn('06-11');
  await button(ana, 'Wipe counters').click();
  await button(ana, /^Assign/).click();
  await inSheet(ana, 'Ben').click();
  await goBack(ana);
  await goToTab(ben, 'Household, 1 new');
  await button(ben, 'Assignments').click();
  await button(ben, 'Accept').click();
  await expect(button(ana, 'Wipe counters')).toContainText('With Ben');
  await goBack(ben);
  await goToTab(ben, 'Home');
  await clean(ben, 'Wipe counters');
  await expectFound(ana, 'counters', 'Due tomorrow · Done by Ben');
  await expectStreaks(ana, 0, 0);
  await expectStreaks(ben, 1, 1);

  await bothWakeOn('06-24');
  for (const page of [ana, ben]) await editFromHome(page, 'Wipe counters');
  await field(ana, 'Name').fill('Wipe the worktops');
  await field(ben, 'Minutes').fill('8');
  await ben.getByRole('radio', { name: 'Weekly', exact: true }).click();
  await save(ana);
  await save(ben);
  for (const page of [ana, ben]) {
    await goBack(page);
    await expect(button(page, 'Wipe the worktops')).toContainText(/8 min.*6 days overdue/);
    // 6 of 7 and 27 of 30 days late.
    await expectScores(page, [12, 0]);
  }

  await bothWakeOn('07-10');
  await goToTab(ben, 'Household');
  await button(ben, 'Leave household').click();
  await inSheet(ben, 'Leave').click();
  await goToTab(ana, 'Household');
  await expect(ana.getByRole('heading', { name: 'Members · 1 of 5' })).toBeVisible();
  await goToTab(ben, 'Home');
  await expect(button(ben, 'Kitchen')).not.toContainText('Shared');
  await clean(ben, 'Wipe the worktops');
  await expectFound(ben, 'worktops', 'Due Fri 17 Jul');
  await expectScores(ben, [50, 0]);
  await expectStreaks(ben, 1, 1);
  await expectScores(ana, [0, 0]);
  await expectStreaks(ana, 0, 0);
  await button(ana, 'Wipe the worktops').click();
  await expect(text(ana, 'Thu 11 Jun · A former member')).toBeVisible();
});
