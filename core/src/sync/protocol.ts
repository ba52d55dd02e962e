import { z } from 'zod';
import { displayNameField } from '../records/fields';
import { LIMITS } from '../records/limits';
import type { Change, Household } from '../records/model';
import { idSchema, instantSchema, parseChange } from '../records/schemas';
import { ERROR_CODES, REFUSAL_CODES } from './errors';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from './inviteCode';

/** Counts a household's writes. Every stored record, and every change to the household, takes the next one. */
const seq = z.int().min(0);

const changeSchema = z.unknown().transform((value, context): Change => {
  const parsed = parseChange(value);
  if (parsed.success) return parsed.data;
  for (const { path, message } of parsed.error.issues) context.addIssue({ code: 'custom', path, message });
  return z.NEVER;
});

const householdSchema = z.object({
  id: idSchema,
  code: z.string().length(INVITE_CODE_LENGTH),
  ownerId: idSchema,
  memberIds: z.array(idSchema).max(LIMITS.householdMembers),
  members: z.array(z.object({ id: idSchema, displayName: displayNameField, joinedAt: instantSchema })),
  ownerHasPlus: z.boolean(),
  createdAt: instantSchema,
}) satisfies z.ZodType<Household>;

// Members

/** `POST /members`. Safe to repeat: the same id and secret give the same token. */
export const registerRequestSchema = z.object({ id: idSchema, secret: z.string().min(16).max(256) });
export const registerReplySchema = z.object({ token: z.string().min(1) });

/**
 * The reply to create, join, `PATCH /households/:id` and `POST /households/:id/regenerate-code`.
 * `DELETE /households/:id/members/:memberId` (leave or remove) and `DELETE /members/me` answer 204.
 */
export const householdReplySchema = householdSchema.extend({ seq });

/** `GET /members/me`. It finds the household again when the reply to a create or a join was lost. */
export const memberReplySchema = z.object({ id: idSchema, household: householdReplySchema.nullable() });

// Households

export const createRequestSchema = z.object({ displayName: displayNameField });
export const joinRequestSchema = z.object({
  code: z.string().max(500).overwrite(normalizeInviteCode),
  displayName: displayNameField,
});
export const plusRequestSchema = z.object({ ownerHasPlus: z.boolean() });

// Reading

/**
 * What a household held when a member joined, most urgent first. `board` is rooms, tasks, shifts, open
 * assignments and each task's latest completion; `history` is all completions, sessions and closed assignments.
 */
export const BACKLOG_PARTS = ['board', 'steps', 'history'] as const;

const seqInQuery = z
  .string()
  .regex(/^\d{1,15}$/, 'Expected a sequence number')
  .transform(Number);

/**
 * `GET /households/:id/changes`. With `since` alone it is the feed, tombstones included.
 *
 * A new member starts its feed cursor at the `seq` of the join reply, and fetches the past beside it: each
 * `part` in turn, from `since=0` until `more` is false, with `until` set to that `seq`. A backlog page can be
 * older than the feed, so it only adds records of which the device holds no copy and no tombstone.
 */
export const changesQuerySchema = z.object({
  since: seqInQuery.default(0),
  until: seqInQuery.optional(),
  part: z.enum(BACKLOG_PARTS).optional(),
});

/**
 * The latest copy of each record written after `since`, up to and including `seq`. Apply it when
 * `since <= cursor < seq`, and save `seq` as the cursor with it. `seq <= cursor` is a repeat; `since > cursor`
 * is a gap, which a poll fills. A child can come before its parent. A tombstone stands for the children too.
 */
export const pageSchema = z.object({
  since: seq,
  seq,
  more: z.boolean(),
  household: householdSchema,
  changes: z.array(changeSchema),
});

// Writing

/**
 * `POST /sync`: all or nothing, and safe to repeat. A parent must be in the same batch as its children or an
 * earlier one, so send the queue in the order of `RECORD_TYPES`. To delete a parent, send its tombstone alone.
 * `householdId` keeps a queue from landing in a household that the member joined later.
 *
 * Assignments travel here too: a new `pending` record, the recipient's `accepted` or `rejected`, or the
 * sender's tombstone to withdraw. Only the server writes `done`, and it takes that back on Undo.
 */
export const syncRequestSchema = z.object({
  householdId: idSchema.optional(),
  // Each is checked by itself, so that a refusal can name it.
  changes: z.array(z.unknown()),
});

/**
 * As of `seq`, the server holds every sent record exactly as sent, except these: they lost, or were clamped,
 * merged or dropped (a tombstone). The reply never moves the cursor forward. If the cursor passed `seq` while
 * the request was under way, set it back to `seq`, since the device skipped news of its queued records.
 */
export const syncReplySchema = z.object({ seq, corrections: z.array(changeSchema) });

/** `POST /assignments/:id/accept` and `/reject` reply with the assignment. */
export const answerReplySchema = changeSchema;

// Errors

const refusedItemSchema = z.object({
  /** Its place in the batch. */
  index: z.int().min(0),
  /** As sent, or null where the item had none. */
  type: z.string().nullable(),
  id: z.string().nullable(),
  code: z.enum(REFUSAL_CODES),
  message: z.string(),
  /** The server's copy, or null if it has none. For a locked step it is the task that the step derives from. */
  copy: changeSchema.nullable(),
});

/** With `refused`, drop those items and send the rest again. `seq` then dates the copies, as in a sync reply. */
export const errorReplySchema = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  refused: z.array(refusedItemSchema).optional(),
  seq: seq.optional(),
});

// The socket at /households/:id/live

/** The first frame, and the only one that a client sends. */
export const authFrameSchema = z.object({ type: z.literal('auth'), token: z.string().max(256) });

/** `ready` comes first, then pages from its `seq` on. A cursor below the `seq` of `ready` or `heartbeat` must poll. */
export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), seq }),
  z.object({ type: z.literal('heartbeat'), seq }),
  pageSchema.extend({ type: z.literal('changes') }),
]);

export type RegisterRequest = z.infer<typeof registerRequestSchema>;
export type RegisterReply = z.infer<typeof registerReplySchema>;
export type HouseholdReply = z.infer<typeof householdReplySchema>;
export type MemberReply = z.infer<typeof memberReplySchema>;
export type JoinRequest = z.infer<typeof joinRequestSchema>;
export type BacklogPart = (typeof BACKLOG_PARTS)[number];
export type ChangesQuery = z.infer<typeof changesQuerySchema>;
export type Page = z.infer<typeof pageSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncReply = z.infer<typeof syncReplySchema>;
export type RefusedItem = z.infer<typeof refusedItemSchema>;
export type ErrorReply = z.infer<typeof errorReplySchema>;
export type AuthFrame = z.infer<typeof authFrameSchema>;
export type ServerFrame = z.infer<typeof serverFrameSchema>;
