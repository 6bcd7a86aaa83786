import type { Clock } from "@/services/clock";

import { createEmitter } from "./emitter";

export interface ClockState {
  wallOffsetMs: number;
  monotonicOffsetMs: number;
  bootCount: number;
  /** Null follows the host's time zone. */
  utcOffsetMinutes: number | null;
}

export function createClockState(): ClockState {
  return { wallOffsetMs: 0, monotonicOffsetMs: 0, bootCount: 1, utcOffsetMinutes: null };
}

/** Both clocks follow `readHostMs`, so they also advance with Jest's fake timers. */
export function createFakeClock(state: ClockState, readHostMs: () => number) {
  const jumps = createEmitter();
  const clock: Clock = {
    read: () => ({
      wallMs: readHostMs() + state.wallOffsetMs,
      monotonicMs: readHostMs() + state.monotonicOffsetMs,
      bootId: `boot-${state.bootCount}`,
    }),
    getUtcOffsetMinutes: (wallMs) =>
      state.utcOffsetMinutes ?? -new Date(wallMs).getTimezoneOffset(),
  };

  /** Changes the wall clock alone, as the user can in the Settings app. */
  function shiftWallClock(deltaMs: number): void {
    state.wallOffsetMs += deltaMs;
    jumps.emit();
  }

  return {
    ...clock,
    subscribeToJumps: jumps.subscribe,
    shiftWallClock,
    /** Lets time pass. */
    advance(durationMs: number): void {
      state.monotonicOffsetMs += durationMs;
      shiftWallClock(durationMs);
    },
    reboot(): void {
      state.bootCount += 1;
      state.monotonicOffsetMs = -readHostMs();
    },
  };
}

export type FakeClock = ReturnType<typeof createFakeClock>;
