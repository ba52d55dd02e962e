import { join } from 'node:path';
import { install, ROOT, run } from './shell.mjs';

await install();
run('node scripts/build.mjs');

// The server looks for the web app beside the script that Node was started with, which here is this one.
process.env.WEB_DIR ??= join(ROOT, 'dist/web');
await import('../dist/server.js');
