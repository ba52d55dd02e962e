import type { ServerResponse } from 'node:http';
import { relative } from 'node:path';
import type { Express } from 'express';
import serveCompressed from 'express-static-gzip';
import type { Context } from '../context';
import { PRIVACY_PAGE } from './privacyPage';
import { sendJson } from './reply';

/** Files in this folder have a hash of their content in their name. */
const HASHED = /^assets[\\/]/;

function addWebApp(app: Express, webDir: string): void {
  const setHeaders = (response: ServerResponse, path: string): void => {
    const forEver = HASHED.test(relative(webDir, path));
    response.setHeader('Cache-Control', forEver ? 'public, max-age=31536000, immutable' : 'no-cache');
  };

  // The app reads its own address, so every screen is the same page.
  app.get(['/', '/app{/*screen}'], (request, _, next) => {
    request.url = '/index.html';
    next();
  });
  app.get(
    '/*file',
    serveCompressed(webDir, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: { setHeaders, redirect: false },
    }),
  );
}

export function addSiteRoutes(app: Express, { database }: Context, webDir: string | undefined): void {
  app.get('/health', async (_, response) => {
    await database.db.selectFrom('households').select('id').limit(1).execute();
    await sendJson(response, { status: 'ok' });
  });

  app.get('/privacy', (_, response) => {
    response.set('Cache-Control', 'no-cache').type('html').send(PRIVACY_PAGE);
  });

  if (webDir) addWebApp(app, webDir);
}
