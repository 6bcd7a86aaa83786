import { useEffect, useState } from "react";

import { useStoreActions, useStoreState } from "@/hooks/useStore";
import type { LedgerEntry } from "@/types/ledgerEntry";

/** A ledger entry, or a placeholder for an archive page that could not be read. */
export type HistoryRecord = LedgerEntry | { type: "missingPage"; id: string };

/** Returns the ledger newest first. Archive pages are read one at a time, on request. */
export function useLedgerHistory(): { records: HistoryRecord[]; loadOlderPage(): void } {
  const { readArchivedLedger } = useStoreActions();
  const ledger = useStoreState((state) => state.document.ledger);
  const pageCount = useStoreState((state) => state.document.archive.pageCount);
  const [oldestIndex, setOldestIndex] = useState(pageCount);
  const [pages, setPages] = useState<Record<number, HistoryRecord[]>>({});

  // A page archived while the screen is open is above `oldestIndex`, so it is read too.
  const pageIndexes = Array.from(
    { length: pageCount - oldestIndex },
    (_, offset) => oldestIndex + offset,
  );
  const unreadIndex = pageIndexes.findLast((index) => !pages[index]);

  useEffect(() => {
    if (unreadIndex === undefined) return;
    void readArchivedLedger(unreadIndex).then((entries) => {
      const records: HistoryRecord[] = entries ?? [
        { type: "missingPage", id: `page-${unreadIndex}` },
      ];
      setPages((previous) => ({ ...previous, [unreadIndex]: records }));
    });
  }, [readArchivedLedger, unreadIndex]);

  return {
    records: [...pageIndexes.flatMap((index) => pages[index] ?? []), ...ledger].reverse(),
    loadOlderPage: () => {
      if (unreadIndex === undefined && oldestIndex > 0) setOldestIndex(oldestIndex - 1);
    },
  };
}
