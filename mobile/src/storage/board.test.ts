import { TestDevice } from '../../test/device';
import { markDoneOn } from '../actions/completions';
import { addRooms, deleteRoom, renameRoom } from '../actions/rooms';
import { reasonOfFailedWrite } from './failures';

let device;
beforeEach(async () => {
  device = await TestDevice.open();
});

const rows = (query) => device.database.prepare(query).pluck().all();
const reasonOf = (write) => write.then(() => null, reasonOfFailedWrite);

async function sharedRoom() {
  const household = { id: crypto.randomUUID(), ownerHasPlus: true, members: [] };
  await device.board.write((draft) => draft.setDoc('household', household));
  return (await addRooms(device.board, [{ name: 'Hall', kind: 'custom', shared: true }]))[0];
}

test('a write that is refused halfway saves nothing, and the next one works', async () => {
  const room = await device.addRoom();
  expect(await reasonOf(device.addTask(room, { steps: ['Fine', 'x'.repeat(201)] }))).toBe('invalid');
  expect(rows('SELECT type FROM records')).toEqual(['room']);
  await device.addTask(room);
  expect(device.board.state.tasks.size).toBe(1);
});

test('full storage is reported as such, and leaves nothing half written', async () => {
  const room = await device.addRoom();
  device.database.pragma(`max_page_count = ${device.database.pragma('page_count', { simple: true }) + 1}`);
  const steps = Array.from({ length: 100 }, () => 'x'.repeat(200));
  expect(await reasonOf(device.addTask(room, { steps }))).toBe('storageFull');
  expect(device.board.state.tasks.size).toBe(0);
  expect(rows('SELECT type FROM records')).toEqual(['room']);

  device.database.pragma('max_page_count = 100000');
  expect(await reasonOf(device.addTask(room, { steps }))).toBeNull();
});

test('a shared write and its queue entry are saved together, wherever the app is killed', async () => {
  const room = await sharedRoom();
  const outcomes = new Set();
  for (let statements = 0; statements < 8; statements++) {
    device.killAfter(statements);
    outcomes.add(await reasonOf(device.addTask(room)));
    await device.restart();
    expect(rows('SELECT id FROM outbox ORDER BY id')).toEqual(rows('SELECT id FROM records ORDER BY id'));
    expect(rows("SELECT id FROM records WHERE type = 'step'")).toHaveLength(
      2 * device.board.state.tasks.size,
    );
  }
  expect(outcomes).toEqual(new Set([null, 'unknown']));
});

test('nothing private is queued', async () => {
  await sharedRoom();
  await device.cleanedDaysAgo(await device.addTask(await device.addRoom()), 0);
  expect(rows('SELECT type FROM outbox')).toEqual(['room']);
});

test('an edit under a deleted room is refused', async () => {
  const room = await sharedRoom();
  const task = await device.addTask(room);
  await deleteRoom(device.board, room);
  expect(await reasonOf(markDoneOn(device.board, task, '2026-06-01'))).toBe('gone');
  expect(await reasonOf(device.addTask(room))).toBe('gone');
});

test('the free plan holds below the screens', async () => {
  const [room] = await Promise.all(['A', 'B', 'C'].map((name) => device.addRoom(name)));
  expect(await reasonOf(device.addRoom('D'))).toBe('roomLimit');
  expect(await reasonOf(device.addTask(room, { frequency: 'custom', customDays: 3 }))).toBe('customInterval');

  await device.setPlus(true);
  device.setTime('2026-06-02T09:00');
  const fourth = await device.addRoom('D');
  await device.setPlus(false);
  expect(await reasonOf(renameRoom(device.board, fourth, 'E'))).toBe('readOnlyRoom');
  expect(await reasonOf(device.addTask(fourth))).toBe('readOnlyRoom');
  expect(await reasonOf(deleteRoom(device.board, fourth))).toBeNull();
});

test("users' text stays text", async () => {
  const name = `'); DROP TABLE records; -- "\\ 🧽`;
  const room = await device.addRoom(name);
  await device.restart();
  expect(device.board.state.rooms.get(room).name).toBe(name);
});

test('a database from a newer version is refused and left as it is', async () => {
  await device.addRoom();
  device.database.pragma('user_version = 999');
  const before = device.database.serialize();
  await expect(device.restart()).rejects.toMatchObject({ reason: 'newerFormat' });
  expect(device.database.serialize().equals(before)).toBe(true);
});

test('erasing leaves no trace in the file, and gives a new install id', async () => {
  await device.addRoom('Secret annexe');
  const { memberId } = device.board.state.docs;
  await device.board.erase();
  expect(device.database.serialize().includes('Secret annexe')).toBe(false);
  await device.restart();
  expect(device.board.state.rooms.size).toBe(0);
  expect(device.board.state.docs.memberId).not.toBe(memberId);
});
