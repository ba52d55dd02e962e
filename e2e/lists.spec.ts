import type { BrowserContext, Page } from '@playwright/test';
import type { TestDevice } from '../mobile/test/device';
import { button, expect, goBack, goToTab, test, travelTo } from './support/app';
import { inSheet } from './support/editor';
import { doneDaysAgo } from './support/seeds';
import { enterSession, kitchenOf, settled } from './support/session';

const NUMBERS = Array.from({ length: 90 }, (_, index) => 100 + index);
const isQuick = (number: number) => number >= 130 || number % 5 === 0;

/** Three rooms of thirty tasks, in rows of two heights. */
async function crowdedHome(device: TestDevice) {
  for (const [index, name] of ['Kitchen', 'Larder', 'Cellar'].entries()) {
    const room = await device.addRoom(name);
    device.now = new Date(device.now.getTime() + 1000);
    for (const number of NUMBERS.slice(30 * index, 30 * index + 30)) {
      await device.addTask(room, {
        name: `Job ${number}${number % 3 === 0 ? ', with a name that needs a second line' : ''}`,
        minutes: isQuick(number) ? 5 : 30,
      });
    }
  }
}

const CROWDED = {
  seed: crowdedHome,
  // After a scroll Chromium can go two seconds without calling itself idle. This one never does.
  prepare: (context: BrowserContext) =>
    context.addInitScript(() => void (window.requestIdleCallback = () => 0)),
};

/** The jobs with any part in the window, top to bottom. */
const jobsInView = (page: Page) =>
  button(page, /^Job/).evaluateAll((rows) =>
    rows
      .filter(
        (row) => row.getBoundingClientRect().bottom > 0 && row.getBoundingClientRect().top < innerHeight,
      )
      .map((row) => Number(row.textContent.slice(4, 7))),
  );

/** Scrolls as a reader would, most of a window at a time, and expects each job in its turn with no gap. */
async function readThrough(page: Page, jobs: number[], direction: 1 | -1) {
  const inTurn = (list: number[]) => (direction === 1 ? list : [...list].reverse());
  let ahead = inTurn(jobs);
  await page.mouse.move(195, 400);
  while (ahead.length > 0) {
    const [next] = ahead;
    await expect.poll(() => jobsInView(page), { timeout: 5000 }).toContain(next);
    const shown = inTurn(await jobsInView(page));
    const fresh = shown.slice(shown.indexOf(next));
    expect(fresh).toEqual(ahead.slice(0, fresh.length));
    ahead = ahead.slice(fresh.length);
    await page.mouse.wheel(0, 300 * direction);
  }
}

async function readDownAndUp(page: Page, jobs: number[]) {
  await readThrough(page, jobs, 1);
  await readThrough(page, jobs, -1);
}

test('a long Home can be read from end to end, before and after a change of filter', async ({ open }) => {
  const page = await open(CROWDED);
  await readDownAndUp(page, NUMBERS);
  await button(page, /^5 min$/).click();
  await readDownAndUp(page, NUMBERS.filter(isQuick));
  await button(page, /^5 min$/).click();
  await readDownAndUp(page, NUMBERS);
});

test('a long room can be read from end to end after its tasks change places', async ({ open }) => {
  const page = await open(CROWDED);
  await button(page, 'Kitchen').click();
  await readDownAndUp(page, NUMBERS.slice(0, 30));
  await button(page, 'Job 100').click();
  await button(page, 'Done earlier').click();
  await inSheet(page, 'Yesterday').click();
  await goBack(page);
  await readDownAndUp(page, [...NUMBERS.slice(1, 30), 100]);
});

test('a list that fills while it is covered draws no more than a screenful', async ({ open }) => {
  const page = await open({
    seed: async (device) => {
      await crowdedHome(device);
      for (const taskId of device.board.state.tasks.keys()) await doneDaysAgo(device, taskId, 0);
    },
  });
  await goToTab(page, 'Settings');
  await travelTo(page, '2026-06-17T10:00:00Z');
  await expect(page.getByText('Job 100')).toBeAttached();
  for (let batch = 0; batch < 10; batch++) await page.clock.runFor(100);
  expect(await page.getByText(/^Job/).count()).toBeLessThan(10);

  await goToTab(page, 'Home');
  await readThrough(page, NUMBERS, 1);
});

test('as a checklist folds its done tasks, those that move up into the window are drawn', async ({
  open,
}) => {
  const jobs = NUMBERS.slice(0, 10);
  const page = await open({ seed: kitchenOf(...jobs.map((number) => ({ name: `Job ${number}` }))) });
  const card = (number: number) => page.getByRole('group', { name: `Job ${number}` });
  await enterSession(page);
  for (const number of jobs.slice(0, -2)) {
    await card(number).getByRole('button', { name: 'Done' }).click();
    await settled(page);
    await expect(card(number + 2)).toBeVisible();
  }
});

for (const [place, job] of [
  ['in the first screenful', 101],
  ['below it', 108],
] as const) {
  test(`a row ${place} stays its task’s when a new day puts another above it`, async ({ open }) => {
    const page = await open({
      seed: async (device) => {
        await doneDaysAgo(device, await device.addTask(await device.addRoom('Hall'), { name: 'Sweep' }), 6);
        device.now = new Date(device.now.getTime() + 1000);
        const room = await device.addRoom('Kitchen');
        for (const number of NUMBERS.slice(0, 12)) await device.addTask(room, { name: `Job ${number}` });
      },
    });
    await button(page, `Job ${job}`).focus();
    await travelTo(page, '2026-06-11T10:00:00Z');
    await expect(button(page, 'Sweep')).toBeAttached();
    await expect(button(page, 'Job 105')).toContainText('1 day overdue');
    await expect(button(page, `Job ${job}`)).toBeFocused();
  });
}
