import type { PlanRefusal } from '@hcs/core/plan/access';
import type { SafetyRefusal } from '@hcs/core/safety/guard';

export type RefusalReason =
  SafetyRefusal | PlanRefusal | 'invalid' | 'gone' | 'tooManyTasks' | 'futureDay' | 'notYourCompletion';

/** A write that a rule turned down. Nothing of its transaction was saved. */
export class WriteRefused extends Error {
  constructor(
    readonly reason: RefusalReason,
    options?: ErrorOptions,
  ) {
    super(`Write refused: ${reason}`, options);
  }
}

export class OpenFailure extends Error {
  constructor(readonly reason: 'insecureAddress' | 'newerFormat') {
    super(`Cannot open the database: ${reason}`);
  }
}

export function reasonOfFailedWrite(error: unknown): RefusalReason | 'storageFull' | 'unknown' {
  if (error instanceof WriteRefused) return error.reason;
  // A browser that has run out of quota reaches SQLite as an I/O error.
  return /disk is full|disk I\/O error|quota|no space/i.test(String(error)) ? 'storageFull' : 'unknown';
}
