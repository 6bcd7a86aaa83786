import type { LedgerEntry } from "@/types/ledgerEntry";
import type { StoredDocument } from "@/types/storedDocument";

import { addDailyMinutes } from "./statistics";

export const MAX_BALANCE = 600;

/** Returns the part of `minutes` that fits under the cap. */
export function getCreditableMinutes(balance: number, minutes: number): number {
  return Math.min(minutes, MAX_BALANCE - balance);
}

export function sumMinutes(entries: LedgerEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.minutes, 0);
}

/** Appends `entry`, and updates the cached balance and the totals of the local day `day`. */
export function appendLedgerEntry(
  document: StoredDocument,
  entry: LedgerEntry,
  day: number,
): StoredDocument {
  const balance = document.balance + entry.minutes;
  if (balance < 0 || balance > MAX_BALANCE) {
    throw new RangeError(`Entry "${entry.id}" would make the balance ${balance}.`);
  }
  const dailyChange =
    entry.type === "earn"
      ? { day, earned: entry.minutes, spent: 0 }
      : { day, earned: 0, spent: -entry.minutes };
  return {
    ...document,
    balance,
    ledger: [...document.ledger, entry],
    statistics: addDailyMinutes(document.statistics, dailyChange),
  };
}
