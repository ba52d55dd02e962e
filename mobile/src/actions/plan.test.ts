import { FULL_DAY, HOUR } from '@hcs/core/plan/entitlement';
import { streakOf } from '@hcs/core/planner/streak';
import { Phone } from '../../test/billing/phone';
import { markDoneOn } from './completions';
import { dismissPlanNotice, keepRooms } from './planNotice';
import { renameRoom } from './rooms';
import { endVacation, startVacation } from './vacation';

/** On 1 March: a cancelled trial, five rooms whose tasks repeat every 4 days, and a vacation. One task is done. */
async function awayOnPlus() {
  const phone = await Phone.open();
  await phone.plan.buy('monthly');
  await phone.store.send({ type: 'cancel', purchaseId: '1' });
  const taskIds = await phone.furnish(4);
  await markDoneOn(phone.board, taskIds[0]!, '2027-03-01');
  await startVacation(phone.board, 'everyone');
  return { phone, taskIds };
}

const readOnlyNames = (phone: Phone) =>
  phone.board.state.overview.rooms.filter((room) => room.readOnly).map(({ room }) => room.name);

/** Everything that an ending or a lapse changes, less the random ids. */
function picture(phone: Phone) {
  const { docs, shifts, overview } = phone.board.state;
  const { plan, vacation, pastVacations, planNotice } = docs;
  const due = overview.rooms.map(({ tasks }) => tasks[0]?.dueAt);
  return {
    plan,
    away: vacation !== null,
    pastVacations,
    notice: planNotice ?? null,
    shifts: shifts.size,
    due,
  };
}

describe('a lapse while the app was closed', () => {
  async function lapsed() {
    const away = await awayOnPlus();
    away.phone.wait(9 * FULL_DAY);
    await away.phone.launch();
    await away.phone.plan.refresh();
    return away;
  }

  it('ends the vacation with its shift, keeps three rooms editable and falls back to a built-in frequency', async () => {
    const { phone, taskIds } = await lapsed();
    const range = { from: '2027-03-01', to: '2027-03-10' };
    expect(phone.board.state.docs).toMatchObject({
      vacation: null,
      pastVacations: [range],
      planNotice: { kind: 'lapsed', reason: 'expired', vacation: range },
    });
    expect(readOnlyNames(phone)).toEqual(['Four', 'Five']);
    expect(phone.device.planned(taskIds[0]!)).toMatchObject({
      interval: 7,
      dueAt: '2027-03-17',
      task: { customDays: 4 },
    });
  });

  it('happens once', async () => {
    const { phone } = await lapsed();
    await dismissPlanNotice(phone.board);
    const before = picture(phone);
    await phone.launch();
    await Promise.all([phone.plan.refresh(), phone.plan.refresh(), phone.plan.restore()]);
    expect(picture(phone)).toEqual(before);
  });

  it('closes the gates in the write path', async () => {
    const { phone, taskIds } = await lapsed();
    const [first, last] = [taskIds[0]!, taskIds[4]!].map((id) => phone.device.planned(id).room.id);
    await expect(phone.device.addRoom()).rejects.toMatchObject({ reason: 'roomLimit' });
    await expect(startVacation(phone.board, 'everyone')).rejects.toMatchObject({ reason: 'vacation' });
    await expect(phone.device.addTask(first!, { frequency: 'custom', customDays: 3 })).rejects.toMatchObject({
      reason: 'customInterval',
    });
    await expect(renameRoom(phone.board, last!, 'Attic')).rejects.toMatchObject({ reason: 'readOnlyRoom' });
  });

  it('lets the user keep a different three, and gives everything back with Plus', async () => {
    const { phone, taskIds } = await lapsed();
    await keepRooms(
      phone.board,
      taskIds.slice(2).map((id) => phone.device.planned(id).room.id),
    );
    expect(readOnlyNames(phone)).toEqual(['One', 'Two']);
    await phone.plan.buy('lifetime');
    expect(readOnlyNames(phone)).toEqual([]);
    expect(phone.device.planned(taskIds[0]!)).toMatchObject({ interval: 4, dueAt: '2027-03-14' });
  });
});

it('tells a relative why Plus arrived, and brings Plus back after all data is reset', async () => {
  const phone = await Phone.open();
  await phone.plan.buy('yearly');
  expect(phone.board.state.docs.planNotice).toBeNull();
  await phone.store.send({ type: 'signIn', account: 'Sam' });
  phone.wait(HOUR);
  await phone.board.erase();
  await phone.plan.refresh();
  expect(phone.board.state.docs).toMatchObject({ plan: { plus: true }, planNotice: { kind: 'shared' } });
});

it('starts and ends a vacation once on a double tap, and keeps the streak over it', async () => {
  const { phone } = await awayOnPlus();
  phone.wait(5 * FULL_DAY);
  await startVacation(phone.board, 'everyone');
  expect(await Promise.all([endVacation(phone.board), endVacation(phone.board)])).toEqual([
    { from: '2027-03-01', to: '2027-03-06' },
    null,
  ]);
  expect(
    streakOf(['2027-02-27', '2027-02-28'], phone.board.state.docs.pastVacations, '2027-03-07').current,
  ).toBe(2);
});

it.each<[string, (phone: Phone) => Promise<unknown>]>([
  ['the end of a vacation', (phone) => endVacation(phone.board)],
  ['a lapse', (phone) => phone.plan.refresh()],
])('survives being closed at every point of %s', async (_, run) => {
  const ready = async () => {
    const { phone } = await awayOnPlus();
    phone.wait(9 * FULL_DAY);
    return phone;
  };
  const undisturbed = await ready();
  const before = picture(undisturbed);
  await run(undisturbed);
  const after = picture(undisturbed);
  expect(after).not.toEqual(before);

  let kills = 0;
  for (let finished = false; !finished; kills++) {
    const phone = await ready();
    phone.device.killAfter(kills);
    finished = await run(phone).then(
      () => true,
      () => false,
    );
    await phone.launch();
    expect(picture(phone)).toEqual(finished ? after : before);
    await run(phone);
    expect(picture(phone)).toEqual(after);
  }
  expect(kills).toBeGreaterThan(4);
});
