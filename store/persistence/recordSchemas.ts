import { TEST_LENGTHS, TEST_STATUSES, type EarnAnswer, type EarnTest } from "@/types/earnTest";
import type { CachedEntitlement } from "@/types/entitlement";
import { ITEM_TYPES } from "@/types/item";
import type { EarnEntry, UnlockEntry } from "@/types/ledgerEntry";
import type { LessonProgress } from "@/types/lessonProgress";
import { TOKEN_KINDS, type RestrictedItem } from "@/types/restrictionSet";
import type { DueCount, ReviewEntry } from "@/types/review";
import { LEVELS, SUBJECT_IDS } from "@/types/subject";
import { UNLOCK_STATUSES, type UnlockSession } from "@/types/unlockSession";
import {
  hasFields,
  isArrayOf,
  isBoolean,
  isEither,
  isInteger,
  isIsoTime,
  isNullOr,
  isNumber,
  isOneOf,
  isString,
} from "@/utils/typeGuards";

export const isSubjectId = isOneOf(SUBJECT_IDS);

export const EARN_CHOICE_FIELDS = {
  subjectId: isSubjectId,
  level: isOneOf(LEVELS),
  length: isOneOf(TEST_LENGTHS),
};

export const isEarnTest = hasFields<EarnTest>({
  ...EARN_CHOICE_FIELDS,
  id: isString,
  questionIds: isArrayOf(isString),
  answers: isArrayOf(
    hasFields<EarnAnswer>({ itemId: isString, given: isString, correct: isBoolean }),
  ),
  excludedTypes: isArrayOf(isOneOf(ITEM_TYPES)),
  status: isOneOf(TEST_STATUSES),
  minutesAwarded: isInteger,
  startedAt: isIsoTime,
  endedAt: isNullOr(isIsoTime),
});

export const isUnlockSession = hasFields<UnlockSession>({
  id: isString,
  target: isEither(
    hasFields<{ kind: "all" }>({ kind: isOneOf(["all"]) }),
    hasFields<RestrictedItem>({ kind: isOneOf(TOKEN_KINDS), token: isString }),
  ),
  minutesSpent: isInteger,
  startAt: isIsoTime,
  endAt: isIsoTime,
  status: isOneOf(UNLOCK_STATUSES),
  startMonotonicMs: isNumber,
  bootId: isString,
  lastSeenAt: isIsoTime,
});

const LEDGER_ENTRY_FIELDS = { id: isString, minutes: isInteger, refId: isString, at: isIsoTime };

export const isLedgerEntry = isEither(
  hasFields<EarnEntry>({
    type: isOneOf(["earn"]),
    ...LEDGER_ENTRY_FIELDS,
    subjectId: isSubjectId,
    correctCount: isInteger,
    answerCount: isInteger,
  }),
  hasFields<UnlockEntry>({
    type: isOneOf(["spend", "refund"]),
    ...LEDGER_ENTRY_FIELDS,
    targetKind: isOneOf(["all", ...TOKEN_KINDS]),
  }),
);

/** Launch checks a record for every lesson, and `hasFields` would take several times as long. */
export function isLessonProgress(value: unknown): value is LessonProgress {
  const record = value as Partial<LessonProgress> | null;
  return (
    typeof record?.lessonId === "string" &&
    (record.status === "done" || record.status === "inProgress") &&
    Array.isArray(record.completedItemIds) &&
    record.completedItemIds.every(isString) &&
    typeof record.updatedAt === "string"
  );
}

export const isReviewEntry = hasFields<ReviewEntry>({
  itemId: isString,
  correctCount: isInteger,
  dueDay: isInteger,
});

export const isDueCount = hasFields<DueCount>({ day: isInteger, count: isInteger });

export const isCachedEntitlement = hasFields<CachedEntitlement>({
  plan: isOneOf(["free", "plus"]),
  period: isNullOr(isOneOf(["monthly", "yearly"])),
  inTrial: isBoolean,
  willRenew: isBoolean,
  expiresAt: isNullOr(isIsoTime),
  lastCheckedAt: isIsoTime,
  latestSeenAt: isIsoTime,
});
