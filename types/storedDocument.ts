import type { EarnChoice, EarnTest } from "./earnTest";
import type { LedgerEntry } from "./ledgerEntry";
import type { RestrictionSet } from "./restrictionSet";
import type { Statistics } from "./statistics";
import type { UnlockSession } from "./unlockSession";

export const DOCUMENT_VERSION = 1;

export interface Settings {
  isOnboarded: boolean;
  earnChoice: EarnChoice;
  areNotificationsEnabled: boolean;
  /** For each locale that was asked about, whether a recording may be sent to Apple. */
  speechNetworkConsent: Record<string, boolean>;
}

/** Completed records, oldest first. */
export interface ArchivePage {
  ledger: LedgerEntry[];
  tests: EarnTest[];
  sessions: UnlockSession[];
}

export interface ArchiveSummary {
  /** Part of each page's key, so that a new history never overwrites an old one. */
  id: string;
  pageCount: number;
  /** The sum of all archived ledger entries. */
  minutes: number;
}

/** Everything that must change together. docs/storage.md describes the format. */
export interface StoredDocument extends ArchivePage {
  version: typeof DOCUMENT_VERSION;
  settings: Settings;
  restrictions: RestrictionSet;
  balance: number;
  activeTest: EarnTest | null;
  activeUnlock: UnlockSession | null;
  statistics: Statistics;
  archive: ArchiveSummary;
  /** Numbers the next test or unlock session. */
  nextRecordNumber: number;
  /** Key prefixes that a reset has not deleted yet. */
  pendingDeletions: string[];
}
