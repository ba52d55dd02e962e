import type { Assignment } from '@hcs/core/records/model';
import { byKey, serverForEachTest, sharedKitchen, syncAll } from '../../test/members';
import type { Member } from '../../test/members';
import { answerAssignment, assignTask, withdrawAssignment } from '../actions/assignments';
import { markDoneOn } from '../actions/completions';
import { leaveHousehold } from '../actions/sharing';
import { englishWording } from '../locales/wording';
import { LocalNotifier } from '../notifier/localNotifier';
import type { Alerts } from '../notifier/notifier';

const server = serverForEachTest();

const openId = ({ board }: Member) => [...board.state.openAssignments.keys()][0]!;
const held = (member: Member) => Object.values(byKey(member.rows('assignment'))) as Assignment[];

async function alertsFor({ board, events }: Member) {
  const shown: string[] = [];
  const alerts = { prepare: async () => {}, show: async ({ text }) => void shown.push(text) } as Alerts;
  const notifier = new LocalNotifier(board, alerts, () => englishWording.t);
  await notifier.register();
  await notifier.register();
  for (const event of events) notifier.raise(event);
  return shown;
}

async function assignedToBen() {
  const home = await sharedKitchen(server.url);
  await assignTask(home.ana.board, home.taskId, home.ben.id);
  await syncAll(home.ana, home.ben);
  return home;
}

test('each side hears once of what the other did, and never of its own doing', async () => {
  const { ana, ben, taskId } = await assignedToBen();
  await answerAssignment(ben.board, openId(ben), 'accepted');
  await syncAll(ben, ana);
  await markDoneOn(ben.board, taskId, '2026-06-01');
  await syncAll(ben, ana);
  expect(await alertsFor(ben)).toEqual(['Ana asks you to do “Dust the shelf”']);
  expect(await alertsFor(ana)).toEqual(['Ben accepted “Dust the shelf”', 'Ben did “Dust the shelf”']);
  expect([held(ben)[0]!.status, ana.docs.unseenOutcomes!.length]).toEqual(['done', 1]);
});

test('a rejection and a new assignment made offline arrive together', async () => {
  const { ana, ben, taskId } = await assignedToBen();
  await answerAssignment(ben.board, openId(ben), 'rejected');
  await assignTask(ben.board, taskId, ana.id);
  await syncAll(ben, ana);
  expect(
    held(ana)
      .map(({ status }) => status)
      .sort(),
  ).toEqual(['pending', 'rejected']);
  expect(ben.refusals).toEqual([]);
});

test('of two assignments made offline the first to arrive stands, and the other member is told', async () => {
  const { ana, ben, taskId } = await sharedKitchen(server.url);
  await assignTask(ana.board, taskId, ben.id);
  await assignTask(ben.board, taskId, ben.id);
  await syncAll(ana, ben);
  expect([held(ben), ben.refusals]).toEqual([held(ana), ['alreadyAssigned']]);
  expect(held(ben)).toMatchObject([{ fromMember: ana.id, status: 'pending' }]);
});

test('accepting what was withdrawn meanwhile leaves nothing', async () => {
  const { ana, ben } = await assignedToBen();
  await withdrawAssignment(ana.board, openId(ana));
  await answerAssignment(ben.board, openId(ben), 'accepted');
  await syncAll(ana, ben);
  expect([held(ana), held(ben), ben.queued]).toEqual([[], [], 0]);
});

test('assigning to someone who has left is taken back', async () => {
  const { ana, ben, taskId } = await sharedKitchen(server.url);
  await assignTask(ana.board, taskId, ben.id);
  await leaveHousehold(ben.board);
  await syncAll(ben, ana);
  expect([held(ana), ana.refusals]).toEqual([[], ['recipientNotMember']]);
});

test('a device that has no notifications stays silent', async () => {
  const { ben } = await assignedToBen();
  const fail = () => Promise.reject(new Error('Not supported'));
  const alerts = { prepare: fail, ask: fail, show: jest.fn(fail), onOpen: () => () => {} };
  const notifier = new LocalNotifier(ben.board, alerts, () => englishWording.t);
  expect(await notifier.requestPermission()).toBe(false);
  notifier.raise(ben.events[0]!);
  expect(alerts.show).toHaveBeenCalledTimes(1);
});
