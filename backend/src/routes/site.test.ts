import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { PRIVACY_SECTIONS } from '@hcs/core/privacy';
import { Device } from '../../test/device';
import { temporaryFolders, temporaryServers } from '../../test/harness';

const folder = temporaryFolders();
const start = temporaryServers();
const FOR_EVER = 'public, max-age=31536000, immutable';
let browser;

beforeEach(async () => {
  const root = folder();
  const webDir = join(root, '.hidden/web');
  for (const name of ['index.html', 'sw.js', 'assets/app-1a2b.js', 'assets/sqlite.3c4d.wasm']) {
    const path = join(webDir, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, name);
    writeFileSync(`${path}.gz`, gzipSync(name));
    writeFileSync(`${path}.br`, brotliCompressSync(name));
  }
  browser = new Device((await start({ webDir })).url);
});

test.each([
  ['/', 'index.html', 'text/html', 'no-cache'],
  ['/app/rooms/12?tab=steps', 'index.html', 'text/html', 'no-cache'],
  ['/sw.js', 'sw.js', 'javascript', 'no-cache'],
  ['/assets/app-1a2b.js', 'assets/app-1a2b.js', 'javascript', FOR_EVER],
  ['/assets/sqlite.3c4d.wasm', 'assets/sqlite.3c4d.wasm', 'application/wasm', FOR_EVER],
])('%s serves %s in the best encoding that the browser takes', async (path, file, type, caching) => {
  for (const [accepted, encoding] of [
    ['gzip, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ]) {
    const { body, headers } = await browser.call('GET', path, undefined, { 'Accept-Encoding': accepted });
    expect([body, headers.get('Content-Encoding'), headers.get('Cache-Control')]).toEqual([
      file,
      encoding,
      caching,
    ]);
    expect(headers.get('Content-Type')).toContain(type);
  }
});

test.each(['/assets/missing.js', '/assets', '/households', '/%00'])(
  '%s is a 404, not the app',
  async (path) => {
    expect(await browser.refusal('GET', path)).toMatchObject({ status: 404, code: 'notFound' });
  },
);

test('the content policy allows WebAssembly and plain http, but no inline script', async () => {
  const policy = (await browser.call('GET', '/')).headers.get('Content-Security-Policy');
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).not.toContain('upgrade-insecure-requests');
});

test('the health route answers without a token', async () => {
  expect(await browser.call('GET', '/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('the privacy page and docs/privacy.md list the same facts', async () => {
  const facts = Object.values(PRIVACY_SECTIONS).flat();
  const document = readFileSync(join(__dirname, '../../../docs/privacy.md'), 'utf8');
  const page = (await browser.call('GET', '/privacy')).body;
  expect(document.match(/(?<=^- ).*/gm)).toEqual(facts);
  expect(page.match(/(?<=<li>).*(?=<\/li>)/g)).toEqual(facts);
});
