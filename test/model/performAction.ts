import { findItem, loadLevel } from "@/content/loadLevel";
import { listItems } from "@/domain/restrictions";
import type { Store } from "@/store/openStore";
import { createSubmission, getCurrentItem } from "@/test/support/storeDriver";

import { getTestModel, type Model } from "./model";
import type { Action } from "./steps";

async function submitAnswers(store: Store, model: Model, results: boolean[]): Promise<void> {
  for (const isCorrect of results) {
    const { activeTest } = store.getState().document;
    const item = getCurrentItem(store);
    if (!activeTest || !item) return;
    const test = getTestModel(model, activeTest.id);
    if (isCorrect) test.submittedItemIds.add(item.id);
    await store.actions.submitEarnAnswer(item.id, createSubmission(item, isCorrect));

    // A concurrent action may have answered, replaced or ended the question first.
    const { document } = store.getState();
    const shownTest = [document.activeTest, ...document.tests].find((t) => t?.id === activeTest.id);
    const shownAnswer = shownTest?.answers.find(({ itemId }) => itemId === item.id);
    if (shownAnswer?.correct) test.savedItemIds.add(item.id);
  }
}

async function studyItem({ actions }: Store, itemIndex: number, isCorrect: boolean) {
  const item = loadLevel("sql", "foundation").items[itemIndex];
  if (!item?.lessonId) throw new Error(`The item at index ${itemIndex} has no lesson.`);
  await actions.recordFirstAnswer(item, isCorrect);
  await actions.completeLessonItem(item.lessonId, item.id);
}

async function reviewItem({ actions }: Store, isCorrect: boolean): Promise<void> {
  const [itemId = ""] = await actions.loadDueItemIds();
  const item = findItem(itemId);
  if (item) await actions.recordReviewAnswer(item, isCorrect);
  await actions.recordActiveDay();
}

export async function performAction(store: Store, model: Model, action: Action): Promise<unknown> {
  const { actions } = store;
  const { document } = store.getState();
  switch (action.type) {
    case "startTest":
      return actions.startEarnTest(action.choice);
    case "answer":
      if (!document.activeTest) await actions.startEarnTest(action.choice);
      return submitAnswers(store, model, action.results);
    case "excludeType":
      return actions.excludeEarnItemType(action.itemType);
    case "leaveTest":
      return actions.leaveEarnTest();
    case "unlock":
      return actions.startUnlock(
        listItems(document.restrictions)[action.targetIndex] ?? { kind: "all" },
        action.minutes === "balance" ? document.balance : action.minutes,
      );
    case "endEarly":
      return actions.endUnlockEarly();
    case "saveRestrictions":
      return actions.saveRestrictions(action.selection);
    case "requestAuthorization":
      return actions.requestAuthorization();
    case "reset":
      model.isResetRequested = true;
      return actions.resetProgress();
    case "purchase":
      return action.isRestore ? actions.restorePlan() : actions.purchasePlan("monthly");
    case "study":
      return studyItem(store, action.itemIndex, action.isCorrect);
    case "review":
      return reviewItem(store, action.isCorrect);
    case "changeSettings":
      await actions.finishOnboarding("spanish");
      await actions.setSpeechNetworkConsent("es-ES", action.isEnabled);
      return actions.setNotificationsEnabled(action.isEnabled);
    case "foreground":
      await Promise.all([actions.syncShield(), actions.refreshEntitlement()]);
      model.isSynced = store.getState().syncFailure === null;
      return undefined;
  }
}
