// Builds dist/: the web app with its service worker, and the server as one file.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { ROOT, whenStale } from './shell.mjs';

const WEB = join(ROOT, 'dist/web');

async function buildWeb() {
  const { build } = await import('vite');
  await build({ root: join(ROOT, 'mobile'), logLevel: 'warn' });

  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: WEB,
    globPatterns: ['**/*'],
    swDest: join(WEB, 'sw.js'),
    dontCacheBustURLsMatching: /^assets\//,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(\?|$)/, /^\/app\//],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });

  const entries = await readdir(WEB, { recursive: true, withFileTypes: true });
  await Promise.all(
    entries
      .filter((entry) => entry.isFile())
      .map(async ({ parentPath, name }) => {
        const file = join(parentPath, name);
        const bytes = await readFile(file);
        await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
        await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      }),
  );
}

async function buildServer() {
  const { bundleServer } = await import('../backend/bundle.cjs');
  await bundleServer(join(ROOT, 'dist'));
}

const mobile = ['src', 'public', 'App.tsx', 'index.web.ts', 'index.html', 'vite.config.mts'].map(
  (name) => `mobile/${name}`,
);
const inputs = [
  'package-lock.json',
  'scripts/build.mjs',
  'core/src',
  'backend/src',
  'backend/bundle.cjs',
  ...mobile,
];

// The stamp lies with the web build, which any other build of it clears.
await whenStale('dist/web/.built', { inputs, settings: [process.env.EXPO_PUBLIC_API_URL] }, async () => {
  // Standard output is left to `npm pack`, whose callers read the tarball's name from it.
  console.error('Building…');
  await Promise.all([buildWeb(), buildServer()]);
});
