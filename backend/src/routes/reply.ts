import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { Response } from 'express';

const compress = promisify(gzip);
/** Below this, compressing costs the server more than it saves the phone. */
const WORTH_COMPRESSING = 32 * 1024;

/** Sends JSON that is already text. No reply is for a cache to keep. */
export async function sendJsonText(response: Response, json: string): Promise<void> {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Cache-Control', 'no-store');
  if (json.length < WORTH_COMPRESSING || response.req.acceptsEncodings('gzip') !== 'gzip') {
    return void response.end(json);
  }
  const compressed = await compress(json, { level: constants.Z_BEST_SPEED });
  response.setHeader('Content-Encoding', 'gzip').end(compressed);
}

export function sendJson(response: Response, value: object): Promise<void> {
  return sendJsonText(response, JSON.stringify(value));
}
