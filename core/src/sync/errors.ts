/** Why one item of a batch was refused. Sending the same item again would be refused again. */
export const REFUSAL_CODES = [
  'lockedStep',
  'templateChanged',
  'parentChanged',
  'notAuthor',
  'notRecipient',
  'invalidRecord',
  'parentMissing',
  'recipientNotMember',
  'alreadyAssigned',
  'boardFull',
] as const;

export const ERROR_CODES = [
  ...REFUSAL_CODES,
  'invalidRequest',
  'unauthorized',
  'memberIdTaken',
  'notAMember',
  'notOwner',
  'notFound',
  'codeNotFound',
  'householdFull',
  'ownerNeedsPlus',
  'alreadyInHousehold',
  'assignmentClosed',
  'cursorAhead',
  'timeout',
  'tooLarge',
  'tooManyRequests',
  'tooManyWrongCodes',
  'serverError',
  'unavailable',
  'storageFull',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];
export type ErrorCode = (typeof ERROR_CODES)[number];

export const ERROR_STATUS: Record<ErrorCode, number> = {
  lockedStep: 403,
  templateChanged: 403,
  parentChanged: 403,
  notAuthor: 403,
  notRecipient: 403,
  invalidRecord: 400,
  parentMissing: 409,
  recipientNotMember: 409,
  alreadyAssigned: 409,
  boardFull: 409,
  invalidRequest: 400,
  unauthorized: 401,
  memberIdTaken: 409,
  notAMember: 403,
  notOwner: 403,
  notFound: 404,
  codeNotFound: 404,
  householdFull: 409,
  ownerNeedsPlus: 403,
  alreadyInHousehold: 409,
  assignmentClosed: 409,
  cursorAhead: 409,
  timeout: 408,
  tooLarge: 413,
  tooManyRequests: 429,
  tooManyWrongCodes: 429,
  serverError: 500,
  unavailable: 503,
  storageFull: 507,
};

/** The live socket closes with 4000 plus the HTTP status, and the error code as its reason. */
export function closeCodeOf(code: ErrorCode): number {
  return 4000 + ERROR_STATUS[code];
}
