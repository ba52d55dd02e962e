const MEGABYTE = 1024 * 1024;

/** Ten years of a very large home is about 56,000 records and 25 MB. */
export const SYNC_LIMITS = {
  bodyBytes: 2 * MEGABYTE,
  changesPerBatch: 500,
  recordsPerHousehold: 250_000,
  bytesPerHousehold: 128 * MEGABYTE,
  changesPerPage: 2500,
  /** A page ends with the record that takes it past this size. */
  bytesPerPage: MEGABYTE,
  clientFrameBytes: 1024,
  /** The server sends a frame at least this often, so twice as long a silence means a dead socket. */
  heartbeatSeconds: 25,
} as const;
