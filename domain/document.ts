import { DOCUMENT_VERSION, type ArchivePage, type StoredDocument } from "@/types/storedDocument";

import { sumMinutes } from "./ledger";
import { RECENT_TEST_COUNT } from "./questionSelection";
import { EMPTY_SELECTION } from "./restrictions";
import { EMPTY_STATISTICS } from "./statistics";
import { formatIsoTime } from "./time";

/** The document is split when its ledger reaches this length. */
const MAX_LEDGER_LENGTH = 80;
/** Enough entries to fill the first screen of the history without reading a page. */
const RETAINED_LEDGER_LENGTH = 15;

export function createDocument(archiveId: string, wallMs: number): StoredDocument {
  return {
    version: DOCUMENT_VERSION,
    settings: {
      isOnboarded: false,
      earnChoice: { subjectId: "python", level: "foundation", length: 5 },
      areNotificationsEnabled: true,
      speechNetworkConsent: {},
    },
    restrictions: { ...EMPTY_SELECTION, isActive: true, updatedAt: formatIsoTime(wallMs) },
    balance: 0,
    activeTest: null,
    activeUnlock: null,
    ledger: [],
    tests: [],
    sessions: [],
    statistics: EMPTY_STATISTICS,
    archive: { id: archiveId, pageCount: 0, minutes: 0 },
    nextRecordNumber: 1,
    pendingDeletions: [],
  };
}

/**
 * Moves the older records of a full document to a new page, or returns null if it is not full.
 * Every test and session has a ledger entry, so the ledger's length bounds all three lists.
 */
export function splitArchivePage(
  document: StoredDocument,
): { page: ArchivePage; remainder: StoredDocument } | null {
  if (document.ledger.length < MAX_LEDGER_LENGTH) return null;

  const page = {
    ledger: document.ledger.slice(0, -RETAINED_LEDGER_LENGTH),
    tests: document.tests.slice(0, -RECENT_TEST_COUNT),
    sessions: document.sessions,
  };
  const { id, pageCount, minutes } = document.archive;
  const remainder = {
    ...document,
    ledger: document.ledger.slice(-RETAINED_LEDGER_LENGTH),
    tests: document.tests.slice(-RECENT_TEST_COUNT),
    sessions: [],
    archive: { id, pageCount: pageCount + 1, minutes: minutes + sumMinutes(page.ledger) },
  };
  return { page, remainder };
}
