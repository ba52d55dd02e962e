import type { ErrorCode } from '@hcs/core/sync/errors';
import { SYNC_LIMITS } from '@hcs/core/sync/limits';
import express from 'express';
import type { RequestHandler, Response } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { AugmentedRequest, Options } from 'express-rate-limit';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import { identify } from '../services/members';
import type { Caller } from '../services/members';

/** What a route puts in front of its handler. A body is read only once the caller is known. */
export interface Guards {
  member: RequestHandler[];
  registrations: RequestHandler;
  wrongCodes: RequestHandler[];
  smallBody: RequestHandler;
  batchBody: RequestHandler;
}

const MINUTE_MS = 60_000;
const SMALL_BODY_BYTES = 8192;
/** A full body of real records has about half as many. */
const MOST_JSON_VALUES = 150_000;
const [OPENS_OBJECT, OPENS_LIST, COMMA] = Buffer.from('{[,');

/** Once parsed, a body of nothing but `{},` takes twenty times its size, so values are counted first. */
function refuseDense(body: Buffer): void {
  if (body.length <= MOST_JSON_VALUES) return;
  let values = 0;
  for (const byte of body) if (byte === COMMA || byte === OPENS_OBJECT || byte === OPENS_LIST) values += 1;
  if (values > MOST_JSON_VALUES) {
    throw new ApiError('tooLarge', `The body holds more than ${MOST_JSON_VALUES} values`);
  }
}

export function callerOf(response: Response): Caller {
  return response.locals.caller as Caller;
}

function limiter(code: ErrorCode, options: Partial<Options>): RequestHandler {
  return rateLimit({
    legacyHeaders: false,
    validate: false,
    handler: (request, response, next) => {
      const resetAt = (request as AugmentedRequest).rateLimit?.resetTime?.getTime() ?? 0;
      response.set('Retry-After', String(Math.max(1, Math.ceil((resetAt - Date.now()) / 1000))));
      next(new ApiError(code));
    },
    ...options,
  });
}

export function createGuards(context: Context): Guards {
  const { limits } = context;
  const perMember: Partial<Options> = { keyGenerator: (_, response) => callerOf(response).id };
  const onlyWrongCodes: Partial<Options> = {
    windowMs: 15 * MINUTE_MS,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_, response) => response.statusCode !== 404,
  };

  const authenticate: RequestHandler = async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('unauthorized');
    response.locals.caller = await identify(context, token);
    next();
  };

  return {
    member: [
      authenticate,
      limiter('tooManyRequests', { ...perMember, windowMs: MINUTE_MS, limit: limits.requestsPerMinute }),
    ],
    registrations: limiter('tooManyRequests', {
      windowMs: 60 * MINUTE_MS,
      limit: limits.registrationsPerHour,
    }),
    // Members cost nothing to make, so guesses are counted by address as well.
    wrongCodes: [
      limiter('tooManyWrongCodes', { ...onlyWrongCodes, ...perMember, limit: limits.wrongCodesPerMember }),
      limiter('tooManyWrongCodes', { ...onlyWrongCodes, limit: limits.wrongCodesPerAddress }),
    ],
    smallBody: express.json({ limit: SMALL_BODY_BYTES }),
    batchBody: express.json({ limit: SYNC_LIMITS.bodyBytes, verify: (_, __, body) => refuseDense(body) }),
  };
}
