export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function formatIsoTime(wallMs: number): string {
  return new Date(wallMs).toISOString();
}

/** Returns the later of an ISO time and `wallMs`, as an ISO time. */
export function getLaterTime(isoTime: string, wallMs: number): string {
  return formatIsoTime(Math.max(Date.parse(isoTime), wallMs));
}
