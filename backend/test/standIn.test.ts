import { aHome, temporaryServers } from './harness';
import { LiveSocket } from './liveSocket';
import { aCompletion } from './records';

const start = temporaryServers();
let server, ana, ben, done;
const send = () => ana.call('POST', '/sync', { changes: [done] }).catch(() => 'cut');

beforeEach(async () => {
  server = await start({});
  const home = await aHome(server.url);
  ({ ana, ben } = home);
  done = aCompletion(home.task);
});

test.each([
  ['serverError', expect.objectContaining({ status: 503 }), false],
  ['captivePortal', expect.objectContaining({ status: 200, body: expect.stringContaining('<h1>') }), false],
  ['unreachable', 'cut', false],
  ['replyLost', 'cut', true],
])('%s', async (failure, outcome, saved) => {
  server.setFailure(failure);
  expect(await send()).toEqual(outcome);
  server.setFailure(null);
  expect((await ben.copyOf(done)) !== undefined).toBe(saved);
});

test.each([
  ['a hung call', () => server.setFailure('hang')],
  ['a delayed call', () => server.setDelay(3_600_000)],
])('%s gets no answer', async (_, slow) => {
  slow();
  await expect(fetch(`${server.url}/health`, { signal: AbortSignal.timeout(200) })).rejects.toThrow(
    'timeout',
  );
});

test('sockets can be cut while calls go through', async () => {
  const live = await LiveSocket.open(ben);
  server.setLive(false);
  expect((await live.closed).code).toBe(1006);
  await expect(LiveSocket.open(ben)).rejects.toThrow();
  expect(await send()).toMatchObject({ status: 200 });
  server.setLive(true);
  expect((await LiveSocket.open(ben)).frames).toMatchObject([{ type: 'ready' }]);
});
