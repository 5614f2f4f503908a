const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/** Limits that the app need not know. Those it shares are `WIRE_LIMITS`, and the operator's are in the settings. */
export const SERVER_LIMITS = {
  smallBodyBytes: 16 * 1024,
  pageRecords: 3000,
  /** Larger pages are stored faster. This much still arrives within the app's 30 seconds at 1 Mbit/s. */
  pageBytes: 3 * 1024 * 1024,
  sessionMs: 60 * MINUTE,
  refreshMs: 180 * DAY,
  requestMs: 5 * MINUTE,
  shutdownMs: 10_000,
} as const;
