import { MAX_BALANCE } from "@/domain/ledger";
import type { EarnChoice } from "@/types/earnTest";
import type { RestrictionSet } from "@/types/restrictionSet";
import type { AnswerCount, DailyMinutes, Statistics, Streak } from "@/types/statistics";
import {
  DOCUMENT_VERSION,
  type ArchivePage,
  type ArchiveSummary,
  type Settings,
  type StoredDocument,
} from "@/types/storedDocument";
import {
  hasFields,
  isArrayOf,
  isBoolean,
  isInteger,
  isIntegerBetween,
  isIsoTime,
  isNullOr,
  isNumber,
  isOneOf,
  isRecordOf,
  isString,
} from "@/utils/typeGuards";

import {
  EARN_CHOICE_FIELDS,
  isEarnTest,
  isLedgerEntry,
  isSubjectId,
  isUnlockSession,
} from "./recordSchemas";

const isSettings = hasFields<Settings>({
  isOnboarded: isBoolean,
  earnChoice: hasFields<EarnChoice>(EARN_CHOICE_FIELDS),
  areNotificationsEnabled: isBoolean,
  speechNetworkConsent: isRecordOf(isBoolean),
});

const isRestrictionSet = hasFields<RestrictionSet>({
  appTokens: isArrayOf(isString),
  categoryTokens: isArrayOf(isString),
  webDomainTokens: isArrayOf(isString),
  isActive: isBoolean,
  updatedAt: isIsoTime,
});

const isStatistics = hasFields<Statistics>({
  answerCounts: isArrayOf(
    hasFields<AnswerCount>({
      subjectId: isSubjectId,
      correctCount: isInteger,
      totalCount: isInteger,
    }),
  ),
  dailyMinutes: isArrayOf(
    hasFields<DailyMinutes>({ day: isInteger, earned: isInteger, spent: isInteger }),
  ),
  streak: isNullOr(
    hasFields<Streak>({ dayCount: isInteger, lastDay: isInteger, utcOffsetMinutes: isNumber }),
  ),
});

const PAGE_FIELDS = {
  ledger: isArrayOf(isLedgerEntry),
  tests: isArrayOf(isEarnTest),
  sessions: isArrayOf(isUnlockSession),
};

export const isArchivePage = hasFields<ArchivePage>(PAGE_FIELDS);

export const isStoredDocument = hasFields<StoredDocument>({
  version: isOneOf([DOCUMENT_VERSION]),
  settings: isSettings,
  restrictions: isRestrictionSet,
  balance: isIntegerBetween(0, MAX_BALANCE),
  activeTest: isNullOr(isEarnTest),
  activeUnlock: isNullOr(isUnlockSession),
  ...PAGE_FIELDS,
  statistics: isStatistics,
  archive: hasFields<ArchiveSummary>({ id: isString, pageCount: isInteger, minutes: isInteger }),
  nextRecordNumber: isInteger,
  pendingDeletions: isArrayOf(isString),
});

export const isNewerDocument = hasFields<{ version: number }>({
  version: isIntegerBetween(DOCUMENT_VERSION + 1, Infinity),
});
