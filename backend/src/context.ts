import type { Instant } from '@hcs/core/records/model';
import type { Logger } from 'pino';
import type { ServerLimits } from './config/limits';
import type { Database } from './db/database';

/** What every service is given. */
export interface Context {
  database: Database;
  limits: ServerLimits;
  log: Logger;
  now: () => Instant;
}
