import { WebSocket } from 'ws';
import { createStore } from 'zustand/vanilla';
import {
  forUploads,
  Member,
  NO_NETWORK,
  PLAIN_NETWORK,
  serverForEachTest,
  sharedKitchen,
} from '../../test/members';
import { markDoneOn } from '../actions/completions';
import { liveSockets } from '../api/liveSocket';
import type { OpenLive } from '../api/liveSocket';
import { BANNER_DELAY_MS, POLL_MS, SyncLoop } from './loop';
import { ONLINE } from './status';

const loops: SyncLoop[] = [];
afterEach(async () => {
  await Promise.all(loops.splice(0).map((loop) => loop.stop()));
  jest.useRealTimers();
});
const server = serverForEachTest();

// Only the app's timers stand still. The server and the sockets run for real.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: [
      'Date',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
    ],
  });
});

async function until(holds: () => unknown) {
  const deadline = Date.now() + 30_000;
  while (!holds()) {
    if (Date.now() > deadline) throw new Error(`Never held: ${holds}`);
    await new Promise(setImmediate);
  }
}

function run(member: Member) {
  const status = createStore(() => ONLINE);
  const socket = { state: 'closed', losses: 0 };
  const faults: unknown[] = [];
  const openLive: OpenLive = (householdId, token, { onFrame, onLost }) =>
    liveSockets(server.url, WebSocket as never)(householdId, token, {
      onFrame: (frame) => (onFrame(frame), (socket.state = 'open')),
      onLost: () => (onLost(), (socket.state = 'closed'), socket.losses++),
    });
  const loop = new SyncLoop(member.board, member.syncer, {
    openLive,
    status,
    onFault: (fault) => faults.push(fault),
  });
  loops.push(loop);
  loop.setConnected(true);
  return { loop, status, socket, faults };
}

test('a completion reaches the other member over the socket, with no timer and no poll', async () => {
  const { ana, ben, taskId } = await sharedKitchen(server.url);
  run(ana);
  const { socket } = run(ben);
  await until(() => socket.state === 'open');
  ben.network = NO_NETWORK;
  await markDoneOn(ana.board, taskId, '2026-06-01');
  await until(() => ben.device.planned(taskId).lastDone);
  expect(ben.device.planned(taskId).dueAt).toBe('2026-06-08');
});

test('without a socket it polls every 10 seconds and is not offline, and stops polling once the socket is back', async () => {
  const { ana, ben, taskId } = await sharedKitchen(server.url);
  server.setLive(false);
  const { socket, status, loop } = run(ben);
  await until(() => socket.losses === 1);
  await markDoneOn(ana.board, taskId, '2026-06-01');
  await ana.sync();
  await jest.advanceTimersByTimeAsync(POLL_MS - 1);
  expect(ben.device.planned(taskId).lastDone).toBeNull();
  server.setLive(true);
  await jest.advanceTimersByTimeAsync(1);
  await until(() => ben.device.planned(taskId).lastDone && socket.state === 'open');

  await loop.drainBriefly();
  const calls = ben.calls.length;
  await jest.advanceTimersByTimeAsync(2 * POLL_MS);
  expect([ben.calls.length, status.getState()]).toEqual([calls, ONLINE]);
});

test('a socket that has gone silent is replaced', async () => {
  const { ben } = await sharedKitchen(server.url);
  const { socket } = run(ben);
  await until(() => socket.state === 'open');
  await jest.advanceTimersByTimeAsync(51_000);
  await until(() => socket.state === 'open');
  expect(socket.losses).toBe(1);
});

test('failures back off whatever the user does meanwhile, and reconnecting retries at once', async () => {
  const { ben, taskId } = await sharedKitchen(server.url);
  ben.network = NO_NETWORK;
  const before = ben.calls.length;
  const { loop, status } = run(ben);
  await until(() => status.getState().offline);
  await jest.advanceTimersByTimeAsync(BANNER_DELAY_MS - 1);
  expect(status.getState().stayedOffline).toBe(false);
  for (let day = 10; day < 30; day++) {
    await markDoneOn(ben.board, taskId, `2026-05-${day}`);
    await jest.advanceTimersByTimeAsync(3000);
  }
  expect(ben.calls.length - before).toBeGreaterThanOrEqual(6);
  expect(ben.calls.length - before).toBeLessThanOrEqual(9);
  expect([status.getState().stayedOffline, ben.queued]).toEqual([true, 20]);

  ben.network = PLAIN_NETWORK;
  loop.setConnected(true);
  expect(status.getState()).toEqual(ONLINE);
  await until(() => ben.queued === 0);
});

test('it waits for as long as a rate limit asks', async () => {
  const { ben, taskId } = await sharedKitchen(server.url);
  await markDoneOn(ben.board, taskId, '2026-06-01');
  ben.network = forUploads(async () => ({ status: 429, body: '', retryAfterSeconds: 40 }));
  const { status } = run(ben);
  await until(() => status.getState().offline);
  ben.network = PLAIN_NETWORK;
  const calls = ben.calls.length;
  await jest.advanceTimersByTimeAsync(39_999);
  expect(ben.calls).toHaveLength(calls);
  await jest.advanceTimersByTimeAsync(1);
  await until(() => ben.queued === 0 && !status.getState().offline);
});

test('a member who is removed finds out within a second', async () => {
  const { ana, ben } = await sharedKitchen(server.url);
  const { socket } = run(ben);
  await until(() => socket.state === 'open');
  await ana.syncer.removeMember(ben.id);
  await until(() => socket.state === 'closed');
  await jest.advanceTimersByTimeAsync(1000);
  await until(() => !ben.docs.household);
  expect(ben.docs.departure!.reason).toBe('removed');
});

test('a full disk is reported once, and what could not be stored is fetched again', async () => {
  const { ana, ben, roomId } = await sharedKitchen(server.url);
  const { socket, faults } = run(ben);
  await until(() => socket.state === 'open');
  const { database } = ben.device;
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
  const taskId = await ana.device.addTask(roomId, {
    steps: Array.from({ length: 90 }, (_, n) => `Step ${n}`),
  });
  await ana.sync();
  await until(() => faults.length > 0);
  expect([String(faults), ben.board.state.tasks.size]).toEqual([expect.stringMatching(/disk is full$/), 1]);

  database.pragma('max_page_count = 100000');
  await jest.advanceTimersByTimeAsync(1000);
  await until(() => ben.board.state.tasks.has(taskId));
});

test('a reset sends the last work, then deletes the member before the data is erased', async () => {
  const { ana, ben, taskId } = await sharedKitchen(server.url);
  const old = await ben.onServer();
  await markDoneOn(ben.board, taskId, '2026-06-01');
  await run(ben).loop.retire();
  expect((await old.call('GET', '/members/me')).status).toBe(401);
  await ana.sync();
  expect([ana.docs.household!.memberIds, ana.rows('completion').length]).toEqual([[ana.id], 1]);
});
