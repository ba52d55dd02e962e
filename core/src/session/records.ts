import { dayOf } from '../planner/days';
import type { Completion, Session, SessionTask, Unstamped } from '../records/model';
import type { RunningSession } from './model';
import { stepsTickedIn } from './progress';

/** The record as it stands. It is written with every Done as well as at the end, so a killed app loses no streak. */
export function sessionRecordOf(session: RunningSession, memberId: string): Unstamped<Session> {
  return {
    type: 'session',
    id: session.id,
    memberId,
    day: session.day,
    startedAt: session.startedAt,
    endedAt: session.lastActiveAt > session.startedAt ? session.lastActiveAt : session.startedAt,
    activeSeconds: Math.round(session.activeMs / 1000),
    stepsTicked: stepsTickedIn(session),
    tasks: [...session.done],
  };
}

export function completionOf(
  session: RunningSession,
  entry: SessionTask,
  memberId: string,
  now: Date,
): Unstamped<Completion> {
  return {
    type: 'completion',
    id: entry.completionId,
    taskId: entry.taskId,
    day: dayOf(now),
    recordedAt: now.toISOString(),
    memberId,
    sessionId: session.id,
  };
}
