import { FULL_DAY, HOUR } from '@hcs/core/plan/entitlement';
import { hasPlus } from '@hcs/core/plan/status';
import { createBench } from '../../test/billing/bench';
import { STORE_TIMEOUT, createPlanService } from './planService';

function setUp() {
  const bench = createBench();
  const store = bench.openStore();
  const told: boolean[] = [];
  const reconcile = jest.fn(async (status) => void told.push(hasPlus(status)));
  const launch = () => createPlanService({ ...bench, billing: store.billing, reconcile });
  return { bench, store, told, reconcile, launch, app: launch() };
}

afterEach(() => jest.useRealTimers());

it('buys once on a double tap', async () => {
  const { app, store } = setUp();
  expect(await Promise.all([app.buy('yearly'), app.buy('monthly')])).toEqual(['bought', 'covered']);
  expect(store.snapshot.getState()?.state.purchases).toHaveLength(1);
});

it('sells nothing to a relative whose coverage arrived unnoticed', async () => {
  const { app, bench, store } = setUp();
  await app.buy('yearly');
  await store.send({ type: 'signIn', account: 'Sam' });
  await app.refresh();
  bench.wait(HOUR);
  expect(await app.buy('lifetime')).toBe('covered');
});

it('leaves the board alone until the store has answered once', async () => {
  const { app, store, told } = setUp();
  await store.send({ type: 'switchStore', name: 'outage', on: true });
  await app.refresh();
  expect(told).toEqual([]);
  expect(app.state.getState()).toMatchObject({ reachable: false, products: null });
});

it('shows the remembered plan while the store hangs, then gives up without a lapse', async () => {
  const { app, store, told, launch } = setUp();
  await app.buy('lifetime');
  jest.useFakeTimers();
  jest.spyOn(store.billing, 'getEntitlement').mockReturnValue(new Promise(() => undefined));
  const next = launch();
  const refreshed = next.refresh();
  await jest.advanceTimersByTimeAsync(1);
  expect(next.state.getState()).toMatchObject({ status: { ownProduct: 'lifetime' }, reachable: null });
  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT);
  await refreshed;
  expect(next.state.getState().reachable).toBe(false);
  expect(told.at(-1)).toBe(true);
});

it('asks again when an expiry passes, and not before', async () => {
  const { app, bench, store } = setUp();
  await app.buy('monthly');
  const asked = jest.spyOn(store.billing, 'getEntitlement');
  bench.wait(7 * FULL_DAY - 1);
  await app.refreshIfDue();
  expect(asked).not.toHaveBeenCalled();
  bench.wait(1);
  await app.refreshIfDue();
  expect(app.state.getState().status?.standing.kind).toBe('subscribed');
});

it('remembers a pending purchase across a launch', async () => {
  const { app, store, launch } = setUp();
  await store.send({ type: 'signIn', account: 'Mia' });
  await app.buy('yearly');
  const next = launch();
  await next.refresh();
  expect(next.state.getState().status?.pending).toBe('yearly');
  await next.stopWaiting();
  expect(next.state.getState().status?.pending).toBeNull();
});

it('tries again when the board could not be saved', async () => {
  const { app, reconcile, told } = setUp();
  await app.refresh();
  reconcile.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('disk is full'));
  await expect(app.buy('lifetime')).rejects.toThrow('disk is full');
  await app.refreshIfDue();
  expect(told.at(-1)).toBe(true);
});

it.each(['{"answer":', '[]', 'null'])('starts afresh when what it remembered reads %s', async (damaged) => {
  const { app, bench, store } = setUp();
  await store.billing.purchase('lifetime');
  await bench.storage.setItem('billing.lastAnswer', damaged);
  await app.refresh();
  expect(app.state.getState().status?.ownProduct).toBe('lifetime');
});
