import type { PlannedTask } from '@hcs/core/planner/overview';
import type { Cue, LineBook, RunningSession } from '@hcs/core/session/model';
import { lineFor } from '@hcs/core/session/moments';
import { placeOf, ticksOf } from '@hcs/core/session/progress';
import { useShallow } from 'zustand/react/shallow';
import type { LiveSession } from '../../actions/session/runner';
import { useLive } from '../../context/SessionContext';
import type { Translate } from '../../locales/types';

type Seen = Pick<LiveSession, 'session' | 'shelf' | 'remark'>;

/** All that the words depend on, so that they are worked out once for each move. */
export function useSeen(): Seen {
  return useLive(useShallow(({ session, shelf, remark }) => ({ session, shelf, remark })));
}

export function tasksDoneWords({ done, queue }: RunningSession, t: Translate): string {
  return t('session.taskCount', { done: done.length, count: queue.length });
}

/** "Task 2 of 3". */
export function placeWords(session: RunningSession, t: Translate): string {
  return t('session.place', {
    place: placeOf(session, session.currentId ?? ''),
    total: session.queue.length,
  });
}

/** After a tick, that task's steps; after anything else, the session's tasks. */
export function countWords({ session, shelf, remark }: Seen, t: Translate): string {
  // The next task's "0 of 3 steps" would read as if the skipped one had lost its ticks.
  if (remark?.kind === 'skipped') return placeWords(session, t);
  const inFocus = session.view === 'focus' && remark?.kind !== 'done' ? session.currentId : null;
  const taskId = inFocus ?? (remark && 'taskId' in remark ? remark.taskId : null);
  const count = (taskId && shelf.work.get(taskId)?.steps.length) || 0;
  return taskId && count > 0
    ? t('session.stepCount', { ticked: ticksOf(session, taskId).ticked.length, count })
    : tasksDoneWords(session, t);
}

export function praiseOf({ remark }: Pick<Seen, 'remark'>): Cue | null {
  return remark && 'cue' in remark ? remark.cue : null;
}

/** The encouragement that the last move earned, or else a plain word on where things stand. */
export function lineWords({ session, shelf, remark }: Seen, lines: LineBook, t: Translate): string {
  const praise = praiseOf({ remark });
  if (praise) return lineFor(lines, praise);
  const taskId = session.currentId ?? '';
  const aboutThisTask = remark && (!('taskId' in remark) || remark.taskId === taskId);
  if (aboutThisTask && remark.kind !== 'ticked' && remark.kind !== 'done')
    return t(`session.say.${remark.kind}`);
  const stepsLeft = (shelf.work.get(taskId)?.steps.length ?? 0) - ticksOf(session, taskId).ticked.length;
  return t(stepsLeft > 0 ? 'session.say.ready' : 'session.say.tapDone');
}

/** "Kitchen · 15 min". */
export function whereAndHowLong({ room, task }: PlannedTask, t: Translate): string {
  return `${room.name} · ${t('common.minutes', { count: task.minutes })}`;
}
