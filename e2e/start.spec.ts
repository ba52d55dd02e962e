import { join } from 'node:path';
import { startProcess } from '../backend/test/serverProcess';
import { button, expect, test } from './support/app';

test('the script behind npm start serves the app and the API', async ({ page }, info) => {
  const { PATH = '', EXPO_PUBLIC_API_URL } = process.env;
  const settings = {
    PATH,
    DATA_DIR: info.outputPath('data'),
    ...(EXPO_PUBLIC_API_URL && { EXPO_PUBLIC_API_URL }),
  };
  const server = await startProcess(join(__dirname, '../scripts/start.mjs'), settings);
  try {
    await page.goto(server.url);
    await expect(button(page, 'Continue')).toBeVisible();
    expect((await page.request.get(`${server.url}/health`)).ok()).toBe(true);
  } finally {
    await server.stop();
  }
});
