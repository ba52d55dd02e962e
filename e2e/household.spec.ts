import type { Page } from '@playwright/test';
import { Device } from '../backend/test/device';
import { aCompletion, aRoom, aTask } from '../backend/test/records';
import { button, expect, goBack, goToTab, test, text } from './support/app';
import type { OpenOptions } from './support/app';
import {
  createHousehold,
  EMPTY_HOME,
  fillInJoin,
  goOffline,
  INSTALLED,
  housemate,
  joinHousehold,
  ownersHome,
  shownCode,
} from './support/household';
import { buyPlus, withPlus } from './support/plus';
import { enterSession } from './support/session';

const BANNER = 'Offline, changes will sync';

type Open = (options?: OpenOptions) => Promise<Page>;

/** Ana shares her kitchen and keeps her bathroom private. Ben is on the free plan. Both end on Home. */
async function anaAndBen(open: Open, forBoth: OpenOptions = {}) {
  const prepare: OpenOptions['prepare'] = (context) =>
    Promise.all([withPlus(context), forBoth.prepare?.(context)]);
  const ana = await open({ ...ownersHome(), ...forBoth, prepare });
  const ben = await open({ ...EMPTY_HOME, ...forBoth });
  const code = await createHousehold(ana, 'Ana', ['Kitchen']);
  await joinHousehold(ben, 'Ben', code);
  for (const page of [ana, ben]) await goToTab(page, 'Home');
  await expect(button(ben, 'Wipe counters')).toBeVisible();
  return { ana, ben, code };
}

async function wipeCounters(page: Page) {
  await button(page, 'Wipe counters').click();
  await enterSession(page);
  await button(page, /^Done/).click();
}

async function openKitchen(page: Page) {
  await goToTab(page, 'Rooms');
  await button(page, 'Kitchen').click();
}

async function assignCounters(page: Page, name: string) {
  await button(page, 'Wipe counters').click();
  await button(page, /^Assign/).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

const confirm = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name }).click();

test('acceptance check 9: full household', async ({ open, server }) => {
  const owner = await open(ownersHome());
  const code = await createHousehold(owner, 'Ana', []);
  for (const name of ['Ben', 'Cem', 'Dee', 'Eli']) await housemate(server.url, name, code);
  await expect(owner.getByRole('heading', { name: 'Members · 5 of 5' })).toBeVisible();

  const sixth = await open(EMPTY_HOME);
  await fillInJoin(sixth, 'Flo', code);
  await button(sixth, 'Join').click();
  await expect(sixth.getByRole('alert')).toHaveText('Household is full (5)');
});

test('acceptance check 10: live update', async ({ open }) => {
  const { ana, ben } = await anaAndBen(open);
  await openKitchen(ben);
  // With polling cut off, only the socket can bring it.
  await ben.route('**/changes?*', (route) => route.abort());
  await wipeCounters(ana);
  await expect(button(ben, 'Wipe counters')).toContainText('Done by Ana');
});

test('acceptance check 11: offline queue', async ({ open }) => {
  const { ana, ben } = await anaAndBen(open, INSTALLED);
  await openKitchen(ben);
  await goOffline(ana);
  await wipeCounters(ana);
  await expect(text(ana, BANNER)).toBeVisible();
  await expect(button(ben, 'Wipe counters')).toContainText('Due today');

  await ana.context().setOffline(false);
  await expect(button(ben, 'Wipe counters')).toContainText('Done by Ana');
  await expect(text(ana, BANNER)).toBeHidden();
});

test('when every call times out the tasks stay, the banner shows and the queue outlives a restart', async ({
  open,
  server,
}) => {
  const { ana, ben } = await anaAndBen(open);
  await openKitchen(ben);
  server.setFailure('hang');
  await wipeCounters(ana);
  await expect(text(ana, BANNER)).toBeVisible({ timeout: 40_000 });
  await ana.goto('/');
  await expect(button(ana, 'Descale kettle')).toBeVisible();

  server.setFailure(null);
  await Promise.all([ana.reload(), ben.reload()]);
  await expect(button(ben, 'Wipe counters')).toContainText('Done by Ana');
});

test('without the socket a change arrives by polling', async ({ open, server }) => {
  server.setLive(false);
  const { ana, ben } = await anaAndBen(open);
  await openKitchen(ben);
  await wipeCounters(ana);
  await expect(button(ben, 'Wipe counters')).toContainText('Done by Ana', { timeout: 30_000 });
  await expect(text(ben, BANNER)).toBeHidden();
});

test('nothing of a private room is sent until it is shared, and no other host is called', async ({
  open,
  server,
}) => {
  const sent: string[] = [];
  const hosts = new Set<string>();
  const { ana, ben } = await anaAndBen(open, {
    prepare: async (context) =>
      context.on('request', (request) => {
        sent.push(request.postData() ?? '');
        hosts.add(new URL(request.url()).origin);
      }),
  });
  await expect(button(ben, 'Kitchen')).toContainText('Shared');
  await expect(ben.getByRole('img', { name: /^Score/ })).toHaveText(
    await button(ana, 'Kitchen').getByRole('img').innerText(),
  );
  expect(sent.join()).toContain('Wipe counters');
  expect(sent.join()).not.toMatch(/bathroom|toilet/i);

  await button(ana, 'Bathroom').click();
  await button(ana, 'Share with the household').click();
  await confirm(ana, 'Share');
  await expect(button(ben, 'Clean the toilet')).toBeVisible();
  expect([...hosts]).toEqual([server.url]);
});

test('a code is taken however it is typed or pasted, and the old one stops working', async ({ open }) => {
  const ana = await open({ ...ownersHome(), permissions: ['clipboard-read', 'clipboard-write'] });
  const clipboard = () => ana.evaluate(() => navigator.clipboard.readText());
  const oldCode = await createHousehold(ana, 'Ana', []);
  await button(ana, 'Copy').click();
  await expect.poll(clipboard).toBe(oldCode.replace(' ', ''));
  await button(ana, 'Regenerate code').click();
  await confirm(ana, 'Regenerate');
  await expect.poll(() => shownCode(ana)).not.toBe(oldCode);
  await button(ana, /Share$/).click();
  await expect.poll(clipboard).toContain('Join my household');

  const ben = await open(EMPTY_HOME);
  const field = ben.getByRole('textbox', { name: 'Invite code' });
  await fillInJoin(ben, ' ', '');
  await field.pressSequentially('a0-1 b');
  await expect(field).toHaveValue('AOIB');
  await button(ben, 'Join').click();
  await expect(ben.getByRole('alert')).toHaveText(['Fill this in.', 'Enter all 8 characters.']);
  await ben.getByRole('textbox', { name: 'Your name' }).fill('Ben');
  await field.fill(oldCode.toLowerCase());
  await button(ben, 'Join').click();
  await expect(ben.getByRole('alert')).toHaveText('Code not found');
  await field.fill(await clipboard());
  await button(ben, 'Join').click();
  await expect(text(ana, 'Ben')).toBeVisible();
});

test('Create asks for Plus, and both Create and Join wait for a connection', async ({ open }) => {
  const page = await open({ ...EMPTY_HOME, ...INSTALLED });
  await goToTab(page, 'Household');
  await expect(button(page, 'Create')).toBeEnabled();
  await goOffline(page);
  for (const name of ['Create', 'Join']) await expect(button(page, name)).toBeDisabled();
  await expect(text(page, 'Create and Join need a connection')).toBeVisible();
  await page.clock.runFor(5000);
  await expect(text(page, BANNER)).toBeHidden();
  await page.context().setOffline(false);
  await button(page, 'Create').click();
  await buyPlus(page);
  await expect(page.getByRole('heading', { name: 'Create a household' })).toBeVisible();
});

test('a join whose reply is lost completes by itself', async ({ open, server }) => {
  const { code } = await (await Device.register(server.url)).create();
  const page = await open(EMPTY_HOME);
  await page.route('**/households/join', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await fillInJoin(page, 'Ben', code);
  await button(page, 'Join').click();
  await expect(page.getByRole('heading', { name: 'Members · 2 of 5' })).toBeVisible();
});

test('reloading while history is being stored reopens, and carries on', async ({ open, server }) => {
  const ana = await Device.register(server.url);
  const { code } = await ana.create();
  const room = aRoom();
  const task = aTask(room);
  await ana.upload([room, task, ...Array.from({ length: 10_000 }, () => aCompletion(task))]);
  const page = await open(EMPTY_HOME);
  const first = page.waitForResponse(/part=history/, { timeout: 60_000 });
  await joinHousehold(page, 'Ben', code);
  await first;
  for (const delay of [50, 200, 400]) {
    // The pause only picks the moment of the reload. Any moment must pass.
    await page.waitForTimeout(delay);
    await page.reload();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Household');
  }
  await expect(text(page, 'Bringing in')).toBeHidden({ timeout: 90_000 });
  await goToTab(page, 'Home');
  await expect(button(page, 'Wipe the counters')).toContainText('2 days overdue');
});

/** Stands in for the browser's notifications, and notes each prompt and each notification. */
function notifications(answer: string): OpenOptions {
  return {
    prepare: (context) =>
      context.addInitScript((permission) => {
        const heard: string[] = [];
        class Recorded {
          static permission = 'default';
          static requestPermission = async () => (heard.push('asked'), (Recorded.permission = permission));
          constructor(title: string) {
            heard.push(title);
          }
        }
        Object.assign(window, { heard, Notification: Recorded });
      }, answer),
  };
}
const heardBy = (page: Page) => page.evaluate('heard');

test('an assignment is accepted and done, with a notification where permitted', async ({ open }) => {
  const { ana, ben } = await anaAndBen(open, notifications('granted'));
  await assignCounters(ana, 'Ben');
  await goToTab(ben, 'Household, 1 new');
  await button(ben, 'Assignments').click();
  await button(ben, 'Accept').click();
  await expect(ana.getByRole('group', { name: 'Ben' })).toContainText('Accepted');
  await wipeCounters(ben);
  await expect(button(ana, /^Assign/)).toBeVisible();
  await goBack(ana);
  await goToTab(ana, 'Household, 1 new');
  await button(ana, 'Assignments').click();
  await expect(ana.getByRole('group', { name: 'Wipe counters' })).toContainText('Done');
  await goBack(ana);
  await expect(ana.getByRole('tab', { name: 'Household', exact: true })).toBeVisible();

  expect(await heardBy(ben)).toEqual(['asked', 'Ana asks you to do “Wipe counters”']);
  expect(await heardBy(ana)).toEqual(['asked', 'Ben accepted “Wipe counters”', 'Ben did “Wipe counters”']);
});

test('an assignment is rejected offline, with only a badge where notifications are denied', async ({
  open,
}) => {
  const { ana, ben } = await anaAndBen(open, { ...notifications('denied'), ...INSTALLED });
  await assignCounters(ana, 'Ben');
  await expect(button(ben, 'Wipe counters')).toContainText('Offered to you');
  await goToTab(ben, 'Household, 1 new');
  await button(ben, 'Assignments').click();
  await goOffline(ben);
  await button(ben, 'Reject').click();
  await expect(ben.getByRole('group', { name: 'Wipe counters' })).toContainText('Rejected');
  await ben.context().setOffline(false);
  await goBack(ana);
  await goToTab(ana, 'Household, 1 new');
  expect([await heardBy(ana), await heardBy(ben)]).toEqual([['asked'], ['asked']]);
});

test('a member removed in the middle of a session finishes it, and keeps a private copy', async ({
  open,
}) => {
  const { ana, ben, code } = await anaAndBen(open);
  await button(ben, 'Wipe counters').click();
  await enterSession(ben);
  await ben.getByRole('checkbox').first().click();
  await goToTab(ana, 'Household');
  await button(ana, 'Remove Ben').click();
  await confirm(ana, 'Remove');
  await expect.poll(() => shownCode(ana)).not.toBe(code);

  await expect(text(ben, 'You are no longer in the household')).toBeVisible();
  await button(ben, 'Dismiss').click();
  await expect(ben.getByRole('checkbox').first()).toBeChecked();
  await button(ben, /^Done/).click();
  await button(ben, 'Finish').click();
  await button(ben, 'Back to Home').click();
  await goToTab(ben, 'Household');
  await button(ben, 'Dismiss').click();
  await expect(text(ben, 'You are no longer in the household')).toBeHidden();
  await goToTab(ben, 'Home');
  await expect(text(ben, '1-day streak')).toBeVisible();
  await expect(button(ben, 'Kitchen')).not.toContainText('Shared');
});

test('the owner leaves and keeps the rooms, and the other member takes over', async ({ open }) => {
  const { ana, ben } = await anaAndBen(open);
  for (const page of [ana, ben]) await goToTab(page, 'Household');
  await button(ana, 'Leave household').click();
  await expect(text(ana, 'Ben will become the owner.')).toBeVisible();
  await confirm(ana, 'Leave');
  await expect(button(ben, 'Regenerate code')).toBeVisible();
  await expect(text(ben, 'Without Plus nobody new can join')).toBeVisible();
  await goToTab(ana, 'Home');
  await expect(button(ana, 'Wipe counters')).toBeVisible();
  await expect(button(ana, 'Kitchen')).not.toContainText('Shared');
});

test('Reset all data works offline, and leaves the household once there is a connection', async ({
  open,
}) => {
  const { ana, ben } = await anaAndBen(open);
  await goToTab(ana, 'Household');
  await goToTab(ben, 'Settings');
  await button(ben, 'Reset all data').click();
  await ben.route(/\/(members|households|sync)\b/, (route) => route.abort());
  await confirm(ben, 'Erase everything');
  await expect(ben.getByRole('heading', { name: 'Which rooms do you look after?' })).toBeVisible();
  await expect(text(ana, 'Members · 2 of 5')).toBeVisible();
  await ben.unrouteAll();
  await ben.reload();
  await expect(text(ana, 'Members · 1 of 5')).toBeVisible();
});
