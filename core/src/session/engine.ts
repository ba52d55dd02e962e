import { activeAt } from './clock';
import type { Cue, LineTurns, Moment, RunningSession, SessionView } from './model';
import { afterSaying, momentOfTick, nextCue } from './moments';
import {
  changeView,
  completeTask,
  dismissNotes,
  reopenTask,
  returnToSkipped,
  skipTask,
  toggleStep,
} from './moves';
import { ticksOf } from './progress';
import type { Work } from './work';

/** Everything that a user can do inside a session, in either view. */
export type Move =
  | { kind: 'toggle'; work: Work; stepId: string }
  | { kind: 'done'; work: Work; completionId: string }
  | { kind: 'undo'; taskId: string }
  | { kind: 'skip'; taskId: string }
  | { kind: 'returnToSkipped' }
  | { kind: 'view'; view: SessionView }
  | { kind: 'dismiss' };

/** What to say about the last move. Only a `cue` is praise; the rest is plain fact. */
export type Remark =
  | { kind: 'ticked'; taskId: string; cue: Cue | null }
  | { kind: 'tickedAgain' | 'unticked'; taskId: string }
  | { kind: 'done'; cue: Cue | null }
  | { kind: 'undone' | 'skipped' };

export interface Outcome {
  session: RunningSession;
  lineTurns: LineTurns;
  remark: Remark | null;
}

function moved(session: RunningSession, move: Move): RunningSession {
  switch (move.kind) {
    case 'toggle':
      return toggleStep(session, move.work, move.stepId);
    case 'done':
      return completeTask(session, move.work, move.completionId);
    case 'undo':
      return reopenTask(session, move.taskId);
    case 'skip':
      return skipTask(session, move.taskId);
    case 'returnToSkipped':
      return returnToSkipped(session);
    case 'view':
      return changeView(session, move.view);
    case 'dismiss':
      return dismissNotes(session);
  }
}

/** Null when the move does not apply, such as the second of two taps on Done. */
export function play(before: RunningSession, lineTurns: LineTurns, move: Move, now: Date): Outcome | null {
  const changed = moved(before, move);
  if (changed === before) return null;
  const session = activeAt(changed, now);

  const plainly = (remark: Remark | null): Outcome => ({ session, lineTurns, remark });
  const withLine = (moment: Moment, remark: Extract<Remark, { cue: unknown }>): Outcome => {
    const next = nextCue(lineTurns, moment);
    return {
      session: afterSaying(session, moment),
      lineTurns: next.lineTurns,
      remark: { ...remark, cue: next.cue },
    };
  };
  // A line is used up only where it will be read: in Focus Mode, with a task on screen.
  const onScreen = session.view === 'focus' ? session.currentId : null;

  switch (move.kind) {
    case 'toggle': {
      const taskId = move.work.planned.task.id;
      const { ticked, takenBack } = ticksOf(before, taskId);
      if (ticked.includes(move.stepId)) return plainly({ kind: 'unticked', taskId });
      if (takenBack.includes(move.stepId)) return plainly({ kind: 'tickedAgain', taskId });
      const remark = { kind: 'ticked', taskId, cue: null } as const;
      if (onScreen !== taskId) return { ...plainly(remark), session: { ...session, welcome: null } };
      return withLine(momentOfTick(session, move.work, move.stepId), remark);
    }
    case 'done': {
      const remark = { kind: 'done', cue: null } as const;
      return onScreen === null ? plainly(remark) : withLine('taskDone', remark);
    }
    case 'undo':
      return plainly({ kind: 'undone' });
    case 'skip':
      return plainly({ kind: 'skipped' });
    default:
      return plainly(null);
  }
}
