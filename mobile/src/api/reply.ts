import type { ErrorCode } from '@hcs/core/sync/errors';
import { errorReplySchema } from '@hcs/core/sync/protocol';
import type { z } from 'zod';
import { ApiFailure } from './failure';
import type { Answer } from './transport';

/** A proxy in front of the server answers these in its own words. Nothing is lost by believing them. */
const CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = { 413: 'tooLarge', 429: 'tooManyRequests' };

function failureOf({ status, body, retryAfterSeconds }: Answer): ApiFailure {
  const reply = status >= 400 ? errorReplySchema.safeParse(body).data : undefined;
  return new ApiFailure(reply?.code ?? CODES_BY_STATUS[status] ?? 'unreachable', {
    refused: reply?.refused,
    seq: reply?.seq,
    retryAfterMs: (retryAfterSeconds || 0) * 1000,
  });
}

/** A captive portal answers 200 as well, so only a reply of the promised shape counts as success. */
export function readReply<T>(answer: Answer, schema: z.ZodType<T>): T {
  const parsed = answer.status < 300 ? schema.safeParse(answer.body) : undefined;
  if (!parsed?.success) throw failureOf(answer);
  return parsed.data;
}

export function readEmptyReply(answer: Answer): void {
  if (answer.status !== 204) throw failureOf(answer);
}
