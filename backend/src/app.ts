import cors from 'cors';
import express from 'express';
import type { Express } from 'express';
import helmet from 'helmet';
import { ApiError } from './apiError';
import type { Context } from './context';
import { replyWithError } from './middleware/errors';
import { createGuards } from './middleware/guards';
import { addBoardRoutes } from './routes/board';
import { addHouseholdRoutes } from './routes/households';
import { addMemberRoutes } from './routes/members';
import { addSiteRoutes } from './routes/site';

interface AppOptions {
  webDir?: string;
  trustedProxies?: number;
}

const CONTENT_POLICY = {
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  'worker-src': ["'self'", 'blob:'],
  'style-src': ["'self'", "'unsafe-inline'"],
  'font-src': ["'self'", 'data:'],
  'upgrade-insecure-requests': null,
};

export function createApp(context: Context, { webDir, trustedProxies = 0 }: AppOptions): Express {
  const app = express();
  app.disable('etag').disable('x-powered-by').set('trust proxy', trustedProxies);
  app.use(helmet({ contentSecurityPolicy: { directives: CONTENT_POLICY } }));
  // Any origin may call: a member is known by a token that the app attaches, never by a cookie.
  app.use(cors({ maxAge: 7200, exposedHeaders: 'Retry-After' }));

  const guards = createGuards(context);
  addBoardRoutes(app, context, guards);
  addHouseholdRoutes(app, context, guards);
  addMemberRoutes(app, context, guards);
  addSiteRoutes(app, context, webDir);

  app.use(() => {
    throw new ApiError('notFound');
  });
  app.use(replyWithError(context.log));
  return app;
}
