import { join } from 'node:path';
import { startProcess } from '../backend/test/serverProcess';
import { button, expect, test } from './support/app';

test('the script behind npm start serves the app and the API', async ({ page }, info) => {
  const settings = { ...process.env, HOST: '127.0.0.1', PORT: '0', DATA_DIR: info.outputPath('data') };
  delete settings.DATABASE_URL;
  const server = await startProcess(join(__dirname, '../scripts/start.mjs'), settings);
  try {
    await page.goto(server.url);
    await expect(button(page, 'Continue')).toBeVisible();
    expect((await page.request.get(`${server.url}/health`)).ok()).toBe(true);
  } finally {
    await server.stop();
  }
});
