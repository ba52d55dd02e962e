import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../apiError';
import { codeOfFault } from '../db/faults';

/** Express and its body parser mark what is the request's fault with a status. */
type Thrown = Error & { status?: number; type?: string; limit?: number };

export function toApiError(error: Thrown, log: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error.status === 413) return new ApiError('tooLarge', `The body is larger than ${error.limit} bytes`);
  if (error.type === 'entity.parse.failed')
    return new ApiError('invalidRequest', 'The body is not valid JSON');
  if (error.status === 404) return new ApiError('notFound');
  if (error.status && error.status < 500) return new ApiError('invalidRequest', error.message);
  log.error({ fault: error }, 'A request failed');
  return new ApiError(codeOfFault(error));
}

export function replyWithError(log: Logger): ErrorRequestHandler {
  return (thrown: Thrown, request, response, next) => {
    if (response.headersSent) return next(thrown);
    const error = toApiError(thrown, log);
    // The route's pattern, since the path itself is the caller's text.
    log.debug({ method: request.method, route: request.route?.path, code: error.code }, 'Refused');
    // A static file that failed may have set these already.
    response.removeHeader('Content-Encoding');
    response.status(error.status).type('json').set('Cache-Control', 'no-store').json(error.toReply());
  };
}
