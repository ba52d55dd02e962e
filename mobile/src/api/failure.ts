import type { ErrorCode } from '@hcs/core/sync/errors';
import type { ErrorReply } from '@hcs/core/sync/protocol';

/** `unreachable` covers a timeout, a cut connection and any reply that is not the server's own. */
export type FailureCode = ErrorCode | 'unreachable';

interface Details extends Pick<ErrorReply, 'refused' | 'seq'> {
  retryAfterMs?: number;
}

export class ApiFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: Details = {},
  ) {
    super(`The call failed: ${code}`);
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiFailure {
  return error instanceof ApiFailure && codes.includes(error.code);
}

/** Whether the server is out of reach or out of order, so that the call may or may not have been carried out. */
export function isOutage(error: unknown): boolean {
  return failedWith(error, 'unreachable', 'timeout', 'serverError', 'unavailable');
}
