import { createRequestSchema, joinRequestSchema, plusRequestSchema } from '@hcs/core/sync/protocol';
import type { Express } from 'express';
import { parseInput } from '../apiError';
import type { Context } from '../context';
import { callerOf } from '../middleware/guards';
import type { Guards } from '../middleware/guards';
import {
  createHousehold,
  joinHousehold,
  regenerateCode,
  removeMember,
  reportPlus,
} from '../services/households';
import { sendJson } from './reply';

export function addHouseholdRoutes(app: Express, context: Context, guards: Guards): void {
  const { member, smallBody, wrongCodes } = guards;

  app.route('/households').post(...member, smallBody, async ({ body }, response) => {
    const { displayName } = parseInput(createRequestSchema, body);
    const household = await createHousehold(context, callerOf(response), displayName);
    await sendJson(response.status(201), household);
  });

  app.route('/households/join').post(...member, ...wrongCodes, smallBody, async ({ body }, response) => {
    const request = parseInput(joinRequestSchema, body);
    await sendJson(response, await joinHousehold(context, callerOf(response), request));
  });

  app.route('/households/:id').patch(...member, smallBody, async ({ body, params }, response) => {
    const { ownerHasPlus } = parseInput(plusRequestSchema, body);
    await sendJson(response, await reportPlus(context, callerOf(response), params.id, ownerHasPlus));
  });

  app.route('/households/:id/regenerate-code').post(...member, async ({ params }, response) => {
    await sendJson(response, await regenerateCode(context, callerOf(response), params.id));
  });

  app.route('/households/:id/members/:memberId').delete(...member, async ({ params }, response) => {
    await removeMember(context, callerOf(response), params.id, params.memberId);
    response.status(204).end();
  });
}
