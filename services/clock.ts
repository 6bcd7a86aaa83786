import type { ClockReading } from "@/types/clockReading";

export interface Clock {
  read(): ClockReading;
  /** The device's offset from UTC at `wallMs`, in minutes, positive east of Greenwich. */
  getUtcOffsetMinutes(wallMs: number): number;
}
