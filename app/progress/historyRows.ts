import { getLocalDay } from "@/domain/localDay";
import type { Clock } from "@/services/clock";
import { readLocalTime } from "@/store/storeContext";

import type { HistoryRecord } from "./useLedgerHistory";

export interface HistoryRow {
  record: HistoryRecord;
  /** Null for a missing page. */
  day: number | null;
  startsDay: boolean;
  endsDay: boolean;
}

/** Marks where each local day starts and ends, so that a flat list can draw a card for each. */
export function buildHistoryRows(records: HistoryRecord[], clock: Clock): HistoryRow[] {
  const days = records.map((record) =>
    record.type === "missingPage" ? null : getLocalDay(readLocalTime(clock, Date.parse(record.at))),
  );
  return records.map((record, index) => ({
    record,
    day: days[index] ?? null,
    startsDay: days[index] !== days[index - 1],
    endsDay: days[index] !== days[index + 1],
  }));
}
