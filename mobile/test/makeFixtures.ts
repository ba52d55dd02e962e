// Writes two databases in the current format, with what each must read back as: `npx tsx mobile/test/makeFixtures.ts`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { planStatus } from '@hcs/core/plan/status';
import { startStandIn } from '../../backend/test/standIn';
import { answerAssignment, assignTask } from '../src/actions/assignments';
import { markDoneOn } from '../src/actions/completions';
import { finishOnboarding } from '../src/actions/onboarding';
import { reconcilePlan } from '../src/actions/plan';
import { keepRooms } from '../src/actions/planNotice';
import { renameRoom } from '../src/actions/rooms';
import { startSession } from '../src/actions/session/opening';
import { leaveHousehold } from '../src/actions/sharing';
import { deleteTask } from '../src/actions/taskEdits';
import { endVacation, startVacation } from '../src/actions/vacation';
import { contentsOf, FIXTURE_DAY } from './contents';
import { NO_NETWORK, sharedKitchen, syncAll } from './members';
import type { Member } from './members';
import { markDone, tick } from './sessions';

async function save(member: Member, name: string) {
  const { database } = member.device;
  const path = join(__dirname, 'fixtures', `${database.pragma('user_version', { simple: true })}-${name}`);
  const contents = await contentsOf(member.board, member.rows());
  // Phones hold every format that was ever released, so a fixture is never replaced.
  writeFileSync(`${path}.sqlite.gz`, gzipSync(database.serialize()), { flag: 'wx' });
  writeFileSync(`${path}.json`, JSON.stringify(contents, null, 2), { flag: 'wx' });
}

async function makeFixtures(url: string) {
  const { ana, ben, roomId, taskId } = await sharedKitchen(url, '2026-06-01T12:00Z');
  const { board, device } = ana;
  await finishOnboarding(board);
  const mop = await device.addTask(roomId, { name: 'Mop', hazards: ['bucket'], steps: ['Sweep', 'Mop'] });
  const doomed = await device.addTask(roomId, { name: 'Polish', steps: [] });
  const study = await device.addRoom('Çalışma odası 🧹');
  const plants = await device.addTask(study, {
    name: 'Plants',
    frequency: 'custom',
    customDays: 3,
    steps: [],
  });
  await keepRooms(board, [study]);
  await markDoneOn(board, plants, '2026-06-01');
  await assignTask(board, mop, ben.id);
  await syncAll(ana, ben);
  await answerAssignment(ben.board, [...ben.board.state.openAssignments.keys()][0]!, 'accepted');

  device.setTime('2026-06-03T12:00Z');
  await startVacation(board, 'everyone');
  device.setTime('2026-06-08T12:00Z');
  await endVacation(board);
  await syncAll(ben, ana);

  ana.network = NO_NETWORK;
  device.setTime(`${FIXTURE_DAY}T12:00Z`);
  await renameRoom(board, roomId, 'Kitchenette');
  await renameRoom(board, roomId, 'Küche');
  await deleteTask(board, doomed);
  const runner = (await startSession(board, [taskId, mop], 'focus'))!;
  tick(runner, taskId, 0);
  markDone(runner, taskId);
  tick(runner, mop, 0);
  await runner.leave();
  await startVacation(board, 'onlyMe');
  await save(ana, 'household');

  // What a member of a household cannot hold: a departure, a join with no answer yet, and a lapse.
  await leaveHousehold(board);
  ana.network = (call, send) => (call.path === '/households/join' ? NO_NETWORK(call, send) : send(call));
  await ana.syncer.join('ABCDEFGH', 'Ana').catch(() => undefined);
  await reconcilePlan(board, planStatus(null, null, device.now));
  await save(ana, 'left');
}

// A session saves after each frame, and here there are none.
globalThis.requestAnimationFrame = () => 0;
void startStandIn().then((server) => makeFixtures(server.url).finally(server.close));
