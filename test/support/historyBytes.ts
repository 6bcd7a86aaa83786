import type { Device, DeviceState } from "@/test/fakes/device";

import { createHistoryDevice } from "./historyGenerator";
import { createRoundRunner } from "./historyOperations";
import type { Measure, Operation } from "./historyUsage";

export interface ByteCounts {
  read: number;
  written: number;
}

/** The size of each stored value in `generateWorstCase`, rounded up. */
export const MAX_VALUE_BYTES = {
  /** Also bounds a commit that splits the document into an archive page and a remainder. */
  document: 400_000,
  lessons: 60_000,
  reviewSchedule: 20_000,
  reviewCounts: 11_000,
  entitlement: 1_000,
};

const { document, lessons, reviewSchedule, reviewCounts, entitlement } = MAX_VALUE_BYTES;

export const BYTE_BOUNDS: Record<Operation, ByteCounts> = {
  // One commit ends an unlock, and another credits an interrupted test.
  "Launch to Home": {
    read: document + lessons + reviewCounts + entitlement,
    written: 2 * document + entitlement,
  },
  "Submit an answer": { read: reviewSchedule, written: document + reviewSchedule + reviewCounts },
  "Start a test": { read: 0, written: document },
  // One commit ends an expired unlock, and another charges the new one.
  Unlock: { read: 0, written: 2 * document },
  "Open Progress": { read: 0, written: 0 },
};

/** Wraps the storage of `device`, and returns its running totals in UTF-8 bytes. */
export function countStorageBytes(device: Device): ByteCounts {
  const totals = { read: 0, written: 0 };
  const { storage } = device.services;
  device.services.storage = {
    ...storage,
    async read(key) {
      const text = await storage.read(key);
      totals.read += Buffer.byteLength(text ?? "");
      return text;
    },
    write(key, text) {
      totals.written += Buffer.byteLength(text);
      return storage.write(key, text);
    },
  };
  return totals;
}

/** Returns the most bytes of each operation in the rounds until `pageCount` more pages exist. */
export async function measurePeakBytes(
  state: DeviceState,
  pageCount: number,
): Promise<Map<Operation, ByteCounts>> {
  const device = createHistoryDevice(structuredClone(state));
  const totals = countStorageBytes(device);
  const peaks = new Map<Operation, ByteCounts>();
  const measure: Measure = async (operation, run) => {
    Object.assign(totals, { read: 0, written: 0 });
    const result = await run();
    const peak = peaks.get(operation) ?? totals;
    peaks.set(operation, {
      read: Math.max(peak.read, totals.read),
      written: Math.max(peak.written, totals.written),
    });
    return result;
  };

  const runRound = createRoundRunner(device, measure);
  const archiveSizes = new Set<number>();
  while (archiveSizes.size <= pageCount) {
    archiveSizes.add((await runRound()).getState().document.archive.pageCount);
  }
  return peaks;
}
