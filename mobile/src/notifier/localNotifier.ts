import type { Translate } from '../locales/types';
import type { Board } from '../storage/board';
import type { AssignmentEvent } from '../sync/model';
import type { Alerts, Notifier } from './notifier';

type Listener = (event: AssignmentEvent) => void;

const stayQuiet = (): false => false;

/** Raises its events from what sync brings in. There is no push service, so nothing arrives while the app is closed. */
export class LocalNotifier implements Notifier {
  private readonly listeners = new Set<Listener>();

  constructor(
    private readonly board: Board,
    private readonly alerts: Alerts,
    private readonly translator: () => Translate,
  ) {}

  async requestPermission(): Promise<boolean> {
    // Android shows no prompt until the app has a channel.
    await this.register();
    return this.alerts.ask().catch(stayQuiet);
  }

  async register(): Promise<void> {
    this.onAssignmentEvent(this.announce);
    await this.alerts.prepare(this.translator()('assignments.title')).catch(stayQuiet);
  }

  onAssignmentEvent(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  raise(event: AssignmentEvent): void {
    for (const listener of this.listeners) listener(event);
  }

  private readonly announce = ({ assignment, byMember }: AssignmentEvent): void => {
    const { tasks, docs } = this.board.state;
    const task = tasks.get(assignment.taskId)?.name;
    const name = docs.household?.members.find(({ id }) => id === byMember)?.displayName;
    // The server also closes the assignments of someone who has gone, which is not an answer from anyone.
    const answered = assignment.status !== 'rejected' || byMember === assignment.toMember;
    if (!task || !name || !answered) return;
    const text = this.translator()(`assignments.alert.${assignment.status}`, { name, task });
    this.alerts.show({ id: assignment.id, text }).catch(stayQuiet);
  };
}
