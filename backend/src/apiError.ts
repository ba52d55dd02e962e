import { LIMITS } from '@hcs/core/records/limits';
import { ERROR_STATUS } from '@hcs/core/sync/errors';
import type { ErrorCode } from '@hcs/core/sync/errors';
import type { ErrorReply } from '@hcs/core/sync/protocol';
import type { z } from 'zod';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  lockedStep: 'Safety steps are locked and cannot be changed',
  templateChanged: "A task's template cannot be changed",
  parentChanged: 'A record cannot be moved to another room or task',
  notAuthor: 'Only the member who made this can change it',
  notRecipient: 'Only the member who was asked can accept or reject an assignment',
  invalidRecord: 'This is not a valid record',
  parentMissing: 'The room or task that this belongs to is not on the board',
  recipientNotMember: 'That person is not in the household',
  alreadyAssigned: 'This task is already assigned',
  boardFull: 'The board is full. Delete tasks that you no longer need',
  invalidRequest: 'The request is not valid',
  unauthorized: 'Send a member token as "Authorization: Bearer <token>"',
  memberIdTaken: 'This id is registered with another secret',
  notAMember: 'You are not a member of this household',
  notOwner: "Only the household's owner can do this",
  notFound: 'Not found',
  codeNotFound: 'Code not found',
  householdFull: `Household is full (${LIMITS.householdMembers})`,
  ownerNeedsPlus: "Nobody new can join until the household's owner has Plus",
  alreadyInHousehold: 'Leave your current household first',
  assignmentClosed: 'This assignment is no longer open',
  cursorAhead: 'The server has less history than this device has seen. Read again from since=0',
  timeout: 'The request took too long to arrive',
  tooLarge: 'The request is too large',
  tooManyRequests: 'Too many requests. Try again shortly',
  tooManyWrongCodes: 'Too many wrong codes. Try again in 15 minutes',
  serverError: 'Something went wrong on the server',
  unavailable: 'The server cannot reach its database. Try again shortly',
  storageFull: "The server's storage is full. Nothing was saved",
};

/** An answer that the server chose to give, as opposed to a fault. Thrown inside a write, it undoes the write. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: Pick<ErrorReply, 'refused' | 'seq'>;

  constructor(code: ErrorCode, message = ERROR_MESSAGES[code], details: ApiError['details'] = {}) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.details = details;
  }

  toReply(): ErrorReply {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** Names the first field at fault. */
export function describeIssue({ issues: [issue] }: z.ZodError): string {
  return `${issue?.path.join('.') || 'value'}: ${issue?.message}`;
}

export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  if (input === undefined) {
    throw new ApiError('invalidRequest', 'Send a JSON body with "Content-Type: application/json"');
  }
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new ApiError('invalidRequest', describeIssue(parsed.error));
  return parsed.data;
}
