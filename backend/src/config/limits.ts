import { SYNC_LIMITS } from '@hcs/core/sync/limits';

/** Rates and sockets are counted on each node by itself. */
export const DEFAULT_LIMITS = {
  /** Per member. */
  requestsPerMinute: 1200,
  /** Per address, which a whole mobile network may share. */
  registrationsPerHour: 600,
  /** In 15 minutes. */
  wrongCodesPerMember: 10,
  wrongCodesPerAddress: 100,
  sockets: 10_000,
  socketsPerMember: 4,
  socketAuthMs: 5000,
  heartbeatMs: SYNC_LIMITS.heartbeatSeconds * 1000,
  recordsPerHousehold: SYNC_LIMITS.recordsPerHousehold as number,
  bytesPerHousehold: SYNC_LIMITS.bytesPerHousehold,
};

export type ServerLimits = typeof DEFAULT_LIMITS;
