import { MAX_BALANCE } from "@/domain/ledger";
import { MINUTE_MS } from "@/domain/time";
import type { SystemUnlock } from "@/services/screenTime";
import { ServiceError } from "@/services/serviceError";
import type { ClockReading } from "@/types/clockReading";

/** A deadline this close counts as reached. */
const TOLERANCE_MS = 5_000;

/** Follows UnlockRecord.swift. The unlock expires when either clock reaches its deadline. */
export interface UnlockRecord extends SystemUnlock {
  endAtMs: number;
  endMonotonicMs: number;
  bootId: string;
  lastSeenWallMs: number;
}

function createDeadline(now: ClockReading, remainingMs: number) {
  return {
    endAtMs: now.wallMs + remainingMs,
    endMonotonicMs: now.monotonicMs + remainingMs,
    bootId: now.bootId,
    lastSeenWallMs: now.wallMs,
  };
}

export function createUnlockRecord(endAtMs: number, now: ClockReading): UnlockRecord {
  const durationMs = endAtMs - now.wallMs;
  if (durationMs <= TOLERANCE_MS || durationMs > MAX_BALANCE * MINUTE_MS + TOLERANCE_MS) {
    throw new ServiceError("relockNotScheduled", `endAtMs is ${durationMs} ms from now.`);
  }
  return { ...createDeadline(now, durationMs), wasLifted: false, endedAt: null };
}

export function getRecordRemainingMs(record: UnlockRecord, now: ClockReading): number {
  const wallRemainingMs = record.endAtMs - now.wallMs;
  if (now.bootId !== record.bootId) return wallRemainingMs;
  return Math.min(wallRemainingMs, record.endMonotonicMs - now.monotonicMs);
}

/** Updates `record` in place. `rescheduled` means that the wall clock has moved back. */
export function advanceUnlock(
  record: UnlockRecord,
  now: ClockReading,
): "running" | "rescheduled" | "expired" {
  if (now.bootId !== record.bootId) {
    if (now.wallMs < record.lastSeenWallMs) {
      record.endedAt = { ...now, wallMs: record.endAtMs };
      return "expired";
    }
    Object.assign(record, createDeadline(now, record.endAtMs - now.wallMs));
  }
  record.lastSeenWallMs = now.wallMs;

  const remainingMs = getRecordRemainingMs(record, now);
  if (remainingMs <= TOLERANCE_MS) return "expired";
  if (record.endAtMs - now.wallMs - remainingMs <= TOLERANCE_MS) return "running";
  Object.assign(record, createDeadline(now, remainingMs));
  return "rescheduled";
}
