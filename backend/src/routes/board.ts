import { changesQuerySchema, syncRequestSchema } from '@hcs/core/sync/protocol';
import type { Express } from 'express';
import { parseInput } from '../apiError';
import type { Context } from '../context';
import { callerOf } from '../middleware/guards';
import type { Guards } from '../middleware/guards';
import { answerById } from '../services/assignments';
import { readOwnHead, readPage } from '../services/feed';
import { syncBatch } from '../services/sync';
import { sendJson, sendJsonText } from './reply';

const ANSWERS = { accept: 'accepted', reject: 'rejected' } as const;

export function addBoardRoutes(app: Express, context: Context, { member, batchBody }: Guards): void {
  app.route('/sync').post(...member, batchBody, async (request, response) => {
    const batch = parseInput(syncRequestSchema, request.body);
    await sendJson(response, await syncBatch(context, callerOf(response), batch));
  });

  app.route('/households/:id/changes').get(...member, async (request, response) => {
    const head = await readOwnHead(context.database, callerOf(response), request.params.id);
    const page = await readPage(context.database, head, parseInput(changesQuerySchema, request.query));
    await sendJsonText(response, `{${page.fields}}`);
  });

  for (const verb of ['accept', 'reject'] as const) {
    app.route(`/assignments/:id/${verb}`).post(...member, async ({ params }, response) => {
      await sendJson(response, await answerById(context, callerOf(response), params.id, ANSWERS[verb]));
    });
  }
}
