import type { PlannedTask } from '../planner/overview';
import type { Cue, LineBook, LineTurns, Moment, RunningSession } from './model';
import { ticksOf, unfinishedTasks } from './progress';
import type { Work } from './work';

/** Late by a whole interval, but by at least a week; a month is long for any task. */
function isLongOverdue({ overdueDays, interval }: PlannedTask): boolean {
  return overdueDays >= Math.min(Math.max(interval, 7), 30);
}

/** The moment of a step that has just been ticked for the first time. The first rule that holds wins. */
export function momentOfTick(session: RunningSession, work: Work, stepId: string): Moment {
  const count = ticksOf(session, work.planned.task.id).ticked.length;
  const total = work.steps.length;
  const locked = work.steps.some(({ id, group }) => id === stepId && group !== 'own');

  if (count === total) return 'allTicked';
  if (session.welcome) return session.welcome;
  if (count === 1) {
    // Said once a session: on every task of a long backlog it would start to sound like a reproach.
    if (isLongOverdue(work.planned) && !session.overdueMentioned) return 'longOverdue';
    return locked ? 'safeStart' : 'firstStep';
  }
  if (count === total - 1) return 'oneLeft';
  if (count * 2 === total) return 'halfway';
  if (locked && session.lastMoment !== 'safety') return 'safety';
  // On a shorter list, marking the half would leave no room for any other line.
  if (total >= 7 && count * 2 === total + 1) return 'pastHalf';
  return 'middle';
}

export function momentOfEnding(session: RunningSession): Moment {
  if (session.done.length === 0) return 'sessionRested';
  return unfinishedTasks(session).length === 0 ? 'sessionDone' : 'sessionStopped';
}

export function afterSaying(session: RunningSession, moment: Moment): RunningSession {
  const overdueMentioned = session.overdueMentioned || moment === 'longOverdue';
  return { ...session, lastMoment: moment, welcome: null, overdueMentioned };
}

/** Lines are taken in turn, which puts every other line of the moment between two uses of the same one. */
export function nextCue(lineTurns: LineTurns, moment: Moment): { cue: Cue; lineTurns: LineTurns } {
  const turn = lineTurns[moment] ?? 0;
  return { cue: { moment, turn }, lineTurns: { ...lineTurns, [moment]: turn + 1 } };
}

export function lineFor(book: LineBook, { moment, turn }: Cue): string {
  return book[moment][turn % book[moment].length] ?? '';
}
