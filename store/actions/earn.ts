import { findItem, loadLevel } from "@/content/loadLevel";
import { SUBJECTS } from "@/content/subjects";
import { answerQuestion, beginTest, endTest, isAnswerAccepted } from "@/domain/earnTest";
import { isLengthAllowed, isLevelAllowed } from "@/domain/entitlement";
import { gradeSubmission } from "@/domain/grading";
import {
  drawQuestionIds,
  replaceQuestionsOfType,
  type QuestionSource,
} from "@/domain/questionSelection";
import type { EarnChoice } from "@/types/earnTest";
import type { ItemType } from "@/types/item";
import type { SubjectId } from "@/types/subject";
import type { Submission } from "@/types/submission";

import { commitDocument } from "../persistence/documentStorage";
import { ignoreFailure, readLocalTime, type StoreContext } from "../storeContext";
import { updatePlan } from "./entitlement";
import { recordMiss } from "./review";
import { getSpeechAccess } from "./speechAccess";

export type StartTestResult = { status: "started"; testId: string } | { status: "plusRequired" };

function getQuestionSource(context: StoreContext, choice: EarnChoice): QuestionSource {
  return {
    pool: loadLevel(choice.subjectId, choice.level).items,
    previousTests: context.getState().document.tests,
    nextFloat: () => context.services.random.nextFloat(),
  };
}

async function getExcludedTypes(context: StoreContext, subjectId: SubjectId): Promise<ItemType[]> {
  const { locale } = SUBJECTS[subjectId];
  if (!locale) return [];
  const access = await getSpeechAccess(context, locale).catch(() => "permissionDenied");
  return access === "permissionDenied" || access === "consentDenied" ? ["speak"] : [];
}

/** Ends the active test and credits the answers given so far. */
export async function leaveEarnTest(context: StoreContext): Promise<void> {
  const now = readLocalTime(context.services.clock);
  await commitDocument(context, endTest(context.getState().document, now));
}

export async function creditInterruptedTest(context: StoreContext): Promise<void> {
  const { activeTest } = context.getState().document;
  if (activeTest?.id === context.launch.interruptedTestId) await leaveEarnTest(context);
}

/** If a test is running already, as after a double tap, the result names that test. */
export async function startEarnTest(
  context: StoreContext,
  choice: EarnChoice,
): Promise<StartTestResult> {
  await creditInterruptedTest(context);
  const { document } = context.getState();
  if (document.activeTest) return { status: "started", testId: document.activeTest.id };

  const now = readLocalTime(context.services.clock);
  const plan = updatePlan(context);
  if (!isLevelAllowed(choice.level, plan) || !isLengthAllowed(choice.length, plan)) {
    return { status: "plusRequired" };
  }

  const excludedTypes = await getExcludedTypes(context, choice.subjectId);
  const questionIds = drawQuestionIds(
    getQuestionSource(context, choice),
    choice.length,
    excludedTypes,
  );
  const started = beginTest(document, choice, { questionIds, excludedTypes }, now);
  await commitDocument(context, started);
  return { status: "started", testId: started.activeTest.id };
}

export async function submitEarnAnswer(
  context: StoreContext,
  itemId: string,
  submission: Submission,
): Promise<void> {
  const item = findItem(itemId);
  if (!item || !isAnswerAccepted(context.getState().document.activeTest, item, submission)) return;

  // The miss is written first, so that a kill cannot leave a saved wrong answer out of Review.
  if (!gradeSubmission(item, submission).isCorrect) await ignoreFailure(recordMiss(context, item));
  const now = readLocalTime(context.services.clock);
  await commitDocument(context, answerQuestion(context.getState().document, item, submission, now));
}

/** Replaces the current and later questions of `type` in the active test. Nothing is scored. */
export async function excludeEarnItemType(context: StoreContext, type: ItemType): Promise<void> {
  const { document } = context.getState();
  const test = document.activeTest;
  if (!test) return;
  const activeTest = replaceQuestionsOfType(test, type, getQuestionSource(context, test));
  await commitDocument(context, { ...document, activeTest });
}
