import { prepareTests } from './prepareTests.mjs';
import { run } from './shell.mjs';

await prepareTests();
run('npx playwright test e2e/tours', { SCREENSHOTS: '1' });
