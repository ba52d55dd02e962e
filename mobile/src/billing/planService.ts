import { oneAtATime } from '@hcs/core/oneAtATime';
import { accessEnd, liveGrants } from '@hcs/core/plan/entitlement';
import type { ProductId, StoreAnswer } from '@hcs/core/plan/entitlement';
import { hasPlus, mayBuy, planStatus, stillPending } from '@hcs/core/plan/status';
import type { PendingPurchase, PlanStatus } from '@hcs/core/plan/status';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { waitAtMost } from '../waitAtMost';
import type { Billing, KeyValueStorage, Product, PurchaseFailure } from './billing';

const LAST_ANSWER_KEY = 'billing.lastAnswer';
export const STORE_TIMEOUT = 15_000;

/** What outlives the app, so that a launch with no connection knows as much as the last one did. */
interface Memory {
  answer: StoreAnswer | null;
  pending: PendingPurchase | null;
}

export interface PlanState {
  /** Null until the remembered answer has been read. */
  status: PlanStatus | null;
  /** Null until the store has listed them. Kept through an outage. */
  products: Product[] | null;
  /** Whether the last call got through. Null before the first has ended. */
  reachable: boolean | null;
  answeredAt: string | null;
}

/** `covered`: the user turned out to have Plus already, so nothing was bought. */
export type BuyOutcome = 'bought' | 'covered' | 'pending' | 'cancelled' | PurchaseFailure;
export type RestoreOutcome = 'own' | 'family' | 'nothing' | 'unreachable';

export interface PlanService {
  state: StoreApi<PlanState>;
  /** Asks the store again and brings the board in line with what it says. */
  refresh(): Promise<void>;
  /** Refreshes only if time alone may have changed the answer, so it is cheap to call often. */
  refreshIfDue(): Promise<void>;
  buy(productId: ProductId): Promise<BuyOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Forgets a request for approval, of whose refusal no store would tell. */
  stopWaiting(): Promise<void>;
}

interface PlanServiceOptions {
  billing: Billing;
  storage: KeyValueStorage;
  now(): Date;
  /** Called after every answer, changed or not, so it must do nothing when the board already agrees. */
  reconcile(status: PlanStatus): Promise<void>;
}

/** A damaged copy counts as none, since the store's next answer replaces it. */
function memoryFrom(saved: string | null): Memory {
  const blank = { answer: null, pending: null };
  try {
    return { ...blank, ...(JSON.parse(saved ?? '{}') as Partial<Memory>) };
  } catch {
    return blank;
  }
}

/** Null if the call fails or hangs. */
function answerTo<T>(call: Promise<T>): Promise<T | null> {
  return waitAtMost(STORE_TIMEOUT, call).catch(() => null);
}

export function createPlanService({ billing, storage, now, reconcile }: PlanServiceOptions): PlanService {
  const state = createStore<PlanState>(() => ({
    status: null,
    products: null,
    reachable: null,
    answeredAt: null,
  }));
  // In turn, so that a slow, older answer can never replace a newer one.
  const inTurn = oneAtATime();
  let memory: Memory | undefined;
  let dueAt = 0;

  async function recall(): Promise<Memory> {
    if (memory) return memory;
    return memoryFrom(await storage.getItem(LAST_ANSWER_KEY));
  }

  /** Saves first and reconciles second: if the app closes in between, the next launch finishes the job. */
  async function adopt(fresh: StoreAnswer | null, request?: PendingPurchase): Promise<PlanStatus> {
    dueAt = 0;
    const before = await recall();
    const answer = fresh ? { grants: fresh.grants, answeredAt: fresh.answeredAt } : before.answer;
    const next = { answer, pending: stillPending(request ?? before.pending, answer, now()) };
    await storage.setItem(LAST_ANSWER_KEY, JSON.stringify(next));
    memory = next;

    const status = planStatus(answer, next.pending, now());
    // A store that has never answered has not said that there is no Plus.
    if (answer) await reconcile(status);
    state.setState({ status, reachable: fresh !== null, answeredAt: answer?.answeredAt ?? null });
    if (fresh && !next.pending) dueAt = Math.min(...liveGrants(fresh, now()).map(accessEnd));
    return status;
  }

  async function ask(): Promise<PlanStatus> {
    if (!memory) {
      const { answer, pending } = await recall();
      state.setState({ status: planStatus(answer, pending, now()), answeredAt: answer?.answeredAt ?? null });
    }
    const [answer, products] = await Promise.all([
      answerTo(billing.getEntitlement()),
      answerTo(billing.getProducts()),
    ]);
    if (products) state.setState({ products });
    return adopt(answer);
  }

  async function buy(productId: ProductId): Promise<BuyOutcome> {
    // A relative's purchase may have arrived since the Paywall opened, or this may be a second tap.
    if (!mayBuy(await ask(), productId)) return 'covered';
    if (!state.getState().reachable) return 'unreachable';
    const result = await billing.purchase(productId);
    if (result.outcome === 'failed') return result.reason;
    if (result.outcome === 'bought') await adopt(result.entitlement);
    if (result.outcome === 'pending')
      await adopt((await recall()).answer, { productId, askedAt: now().toISOString() });
    return result.outcome;
  }

  async function restore(): Promise<RestoreOutcome> {
    // No timeout: the user may be typing a password.
    const answer = await billing.restore().catch(() => null);
    const status = await adopt(answer);
    if (!answer) return 'unreachable';
    if (!hasPlus(status)) return 'nothing';
    return status.ownProduct ? 'own' : 'family';
  }

  return {
    state,
    refresh: () => inTurn(async () => void (await ask())),
    refreshIfDue: () => inTurn(async () => void (now().getTime() >= dueAt && (await ask()))),
    buy: (productId) => inTurn(() => buy(productId)),
    restore: () => inTurn(restore),
    stopWaiting: () =>
      inTurn(async () => {
        memory = { ...(await recall()), pending: null };
        await ask();
      }),
  };
}
