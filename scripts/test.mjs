import { prepareTests } from './prepareTests.mjs';
import { run } from './shell.mjs';

await prepareTests();
run('npm run lint');
run('npm run types');
run('npx jest');
run('npx playwright test');
