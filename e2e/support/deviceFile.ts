import type { Browser, BrowserContext, Page } from '@playwright/test';

// The web build keeps its SQLite file in the browser's private file system, in a pool of files that each begin
// with a header of this size. A test gets data onto a "device" by laying a database file behind such a header.
const HEADER_BYTES = 4096;
const POOL = 'expo-sqlite';
const POOL_SIZE = 6;

async function openBlankPage(context: BrowserContext, url: string): Promise<Page> {
  const page = await context.newPage();
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(`${url}/blank`);
  return page;
}

/** Lets the app make a database of its own, and takes the header from that. */
async function learnHeader(browser: Browser, url: string): Promise<number[]> {
  const context = await browser.newContext({ serviceWorkers: 'block' });
  const app = await context.newPage();
  await app.goto(url);
  await app.getByRole('heading').first().waitFor();
  await app.close();

  const page = await openBlankPage(context, url);
  const header = await page.evaluate(
    async ([pool, bytes]) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(pool);
      for await (const handle of folder.values()) {
        const start = (await handle.getFile()).slice(0, bytes);
        if ((await start.text()).includes('planner.db\0'))
          return [...new Uint8Array(await start.arrayBuffer())];
      }
      throw new Error('The app made no database');
    },
    [POOL, HEADER_BYTES] as const,
  );
  await context.close();
  return header;
}

let header: Promise<number[]> | undefined;

/** Call it before the app first opens in this context. */
export async function installDatabase(context: BrowserContext, url: string, database: Buffer): Promise<void> {
  header ??= learnHeader(context.browser()!, url);
  const body = Buffer.concat([Buffer.from(await header), database]);
  const page = await openBlankPage(context, url);
  await page.route('**/database', (route) => route.fulfill({ body }));
  await page.evaluate(
    async ([pool, size]) => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle(pool, { create: true });
      for (let index = 1; index < size; index++)
        await folder.getFileHandle(`spare-${index}`, { create: true });
      const file = await (await folder.getFileHandle('database', { create: true })).createWritable();
      await (await fetch('/database')).body!.pipeTo(file);
    },
    [POOL, POOL_SIZE] as const,
  );
  await page.close();
}
