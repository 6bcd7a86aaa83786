import type { EarnChoice, EarnTest } from "@/types/earnTest";
import type { Item, ItemType } from "@/types/item";
import type { StoredDocument } from "@/types/storedDocument";
import type { Level } from "@/types/subject";
import type { Submission } from "@/types/submission";

import { gradeSubmission, isSubmittable, MAX_TYPED_ANSWER_LENGTH } from "./grading";
import { appendLedgerEntry, getCreditableMinutes } from "./ledger";
import { getLocalDay, type LocalTime } from "./localDay";
import { countActiveDay, countFirstAnswer } from "./statistics";
import { formatIsoTime } from "./time";

export const MINUTES_PER_ANSWER: Record<Level, number> = { foundation: 1, applied: 2, advanced: 3 };

export function countCorrectAnswers(test: EarnTest): number {
  return test.answers.filter((answer) => answer.correct).length;
}

/** Returns what the test's answers are worth before the balance cap. */
export function getEarnedMinutes(test: EarnTest): number {
  return countCorrectAnswers(test) * MINUTES_PER_ANSWER[test.level];
}

export function beginTest(
  document: StoredDocument,
  choice: EarnChoice,
  questions: { questionIds: string[]; excludedTypes: ItemType[] },
  now: LocalTime,
): StoredDocument & { activeTest: EarnTest } {
  return {
    ...document,
    nextRecordNumber: document.nextRecordNumber + 1,
    settings: { ...document.settings, earnChoice: choice },
    activeTest: {
      id: `test-${document.nextRecordNumber}`,
      ...choice,
      ...questions,
      answers: [],
      status: "inProgress",
      minutesAwarded: 0,
      startedAt: formatIsoTime(now.wallMs),
      endedAt: null,
    },
  };
}

/** Ends the active test and credits it. A test without answers leaves no record. */
export function endTest(document: StoredDocument, now: LocalTime): StoredDocument {
  const test = document.activeTest;
  if (!test) return document;
  if (test.answers.length === 0) return { ...document, activeTest: null };

  const isFinished = test.answers.length === test.questionIds.length;
  const minutesAwarded = getCreditableMinutes(document.balance, getEarnedMinutes(test));
  const endedAt = formatIsoTime(now.wallMs);
  const status = isFinished ? "finished" : "abandoned";
  return appendLedgerEntry(
    {
      ...document,
      activeTest: null,
      tests: [...document.tests, { ...test, status, minutesAwarded, endedAt }],
      statistics: isFinished ? countActiveDay(document.statistics, now) : document.statistics,
    },
    {
      id: `earn-${test.id}`,
      type: "earn",
      minutes: minutesAwarded,
      refId: test.id,
      at: endedAt,
      subjectId: test.subjectId,
      correctCount: countCorrectAnswers(test),
      answerCount: test.answers.length,
    },
    getLocalDay(now),
  );
}

/** False for an empty answer and for any question but the current one, as on a resubmission. */
export function isAnswerAccepted(
  test: EarnTest | null,
  item: Item,
  submission: Submission,
): boolean {
  return test?.questionIds[test.answers.length] === item.id && isSubmittable(item, submission);
}

/** Records an accepted answer, and ends the test after the last one. Any other changes nothing. */
export function answerQuestion(
  document: StoredDocument,
  item: Item,
  submission: Submission,
  now: LocalTime,
): StoredDocument {
  const test = document.activeTest;
  if (!test || !isAnswerAccepted(test, item, submission)) return document;

  const { isCorrect } = gradeSubmission(item, submission);
  const given = submission.given.slice(0, MAX_TYPED_ANSWER_LENGTH);
  const answers = [...test.answers, { itemId: item.id, given, correct: isCorrect }];
  const answered = {
    ...document,
    activeTest: { ...test, answers },
    statistics: countFirstAnswer(document.statistics, test.subjectId, isCorrect),
  };
  return answers.length === test.questionIds.length ? endTest(answered, now) : answered;
}
