import { startDatabase } from './src/storage/expoDriver';

// SQLite starts on a thread of its own, so it is set going before this one spends its time on the rest of the code.
const database = startDatabase();
void import('./src/mount.web').then(({ mount }) => mount(database));
