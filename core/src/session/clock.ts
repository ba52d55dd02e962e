import { dayOf } from '../planner/days';
import { LIMITS } from '../records/limits';
import type { RunningSession } from './model';

const MINUTE = 60_000;
const ABANDONED_AFTER = 6 * 60 * MINUTE;
const SHORTEST_BREAK = 5 * MINUTE;

/** Never negative, even if the device's clock was set back. */
function idleMs(session: RunningSession, now: Date): number {
  return Math.max(0, now.getTime() - Date.parse(session.lastActiveAt));
}

/** The user did something on screen, so the time since the last thing counts, up to the longest that a task can be. */
export function activeAt(session: RunningSession, now: Date): RunningSession {
  const activeMs = session.activeMs + Math.min(idleMs(session, now), LIMITS.minutes * MINUTE);
  return { ...session, activeMs, lastActiveAt: now.toISOString() };
}

/** The session is back on screen. The time away does not count, whether it was closed, hidden or killed. */
export function resumedAt(session: RunningSession, now: Date): RunningSession {
  const workBegan = Object.keys(session.ticks).length > 0 || session.done.length > 0;
  const afterBreak = workBegan && idleMs(session, now) >= SHORTEST_BREAK;
  return { ...session, lastActiveAt: now.toISOString(), welcome: afterBreak ? 'resumed' : session.welcome };
}

/** Idle for over six hours and into a later day: nobody is coming back to this one. */
export function isAbandoned(session: RunningSession, now: Date): boolean {
  return idleMs(session, now) > ABANDONED_AFTER && dayOf(now) > dayOf(new Date(session.lastActiveAt));
}
