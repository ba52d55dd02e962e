import { registerRequestSchema } from '@hcs/core/sync/protocol';
import type { Express } from 'express';
import { parseInput } from '../apiError';
import type { Context } from '../context';
import { callerOf } from '../middleware/guards';
import type { Guards } from '../middleware/guards';
import { deleteMember, describeMember } from '../services/households';
import { register } from '../services/members';
import { sendJson } from './reply';

export function addMemberRoutes(app: Express, context: Context, guards: Guards): void {
  const { member, registrations, smallBody } = guards;

  app.route('/members').post(registrations, smallBody, async ({ body }, response) => {
    await sendJson(response, await register(context, parseInput(registerRequestSchema, body)));
  });

  app
    .route('/members/me')
    .get(...member, async (_, response) => {
      await sendJson(response, await describeMember(context, callerOf(response)));
    })
    .delete(...member, async (_, response) => {
      await deleteMember(context, callerOf(response));
      response.status(204).end();
    });
}
