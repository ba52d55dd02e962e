import { install, run } from './shell.mjs';

await install();
run('node scripts/build.mjs');
await import('../dist/server.js');
