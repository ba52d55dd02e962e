import { reconcilePlan } from '../../src/actions/plan';
import { createLocalStore } from '../../src/billing/local/localStore';
import type { LocalStore } from '../../src/billing/local/localStore';
import { createPlanService } from '../../src/billing/planService';
import type { PlanService } from '../../src/billing/planService';
import { TestDevice } from '../device';
import { createBench } from './bench';

/** The real board on SQLite under the real plan service and the local store. */
export class Phone {
  store!: LocalStore;
  plan!: PlanService;
  private readonly storage = createBench().storage;

  private constructor(readonly device: TestDevice) {}

  static async open(at = '2027-03-01T09:00') {
    const phone = new Phone(await TestDevice.open(at));
    await phone.launch();
    return phone;
  }

  get board() {
    return this.device.board;
  }

  /** Opens the app afresh. It has not asked the store anything yet. */
  async launch() {
    await this.device.restart();
    const { board, storage } = this;
    this.store = createLocalStore({ storage, now: board.now, openManagement: () => undefined });
    this.plan = createPlanService({
      billing: this.store.billing,
      storage,
      now: board.now,
      reconcile: (status) => reconcilePlan(board, status),
    });
  }

  wait(span: number) {
    this.device.setTime(new Date(this.device.now.getTime() + span).toISOString());
  }

  /** Five rooms, each with one task that repeats every `customDays`. Returns the task ids. */
  async furnish(customDays: number) {
    const taskIds: string[] = [];
    for (const name of ['One', 'Two', 'Three', 'Four', 'Five']) {
      taskIds.push(
        await this.device.addTask(await this.device.addRoom(name), { frequency: 'custom', customDays }),
      );
      this.wait(1);
    }
    return taskIds;
  }
}
