import type { SubjectId } from "./subject";
import type { UnlockTarget } from "./unlockSession";

interface BaseEntry {
  id: string;
  /** Signed: negative for `spend`. */
  minutes: number;
  /** The id of the test or the unlock session. */
  refId: string;
  at: string;
}

export interface EarnEntry extends BaseEntry {
  type: "earn";
  subjectId: SubjectId;
  correctCount: number;
  answerCount: number;
}

export interface UnlockEntry extends BaseEntry {
  type: "spend" | "refund";
  targetKind: UnlockTarget["kind"];
}

/** Each entry holds what the history shows, so that it needs no other record. */
export type LedgerEntry = EarnEntry | UnlockEntry;
