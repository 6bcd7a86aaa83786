import { DAY_MS, MINUTE_MS } from "./time";

export interface LocalTime {
  wallMs: number;
  utcOffsetMinutes: number;
}

/** Returns the Unix time whose UTC fields equal the local date and time. */
export function shiftToLocalMs({ wallMs, utcOffsetMinutes }: LocalTime): number {
  return wallMs + utcOffsetMinutes * MINUTE_MS;
}

/** Returns the local calendar date as a day number: 0 is January 1, 1970. */
export function getLocalDay(time: LocalTime): number {
  return Math.floor(shiftToLocalMs(time) / DAY_MS);
}
