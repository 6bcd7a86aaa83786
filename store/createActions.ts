import {
  excludeEarnItemType,
  leaveEarnTest,
  startEarnTest,
  submitEarnAnswer,
} from "./actions/earn";
import { purchasePlan, refreshEntitlement, restorePlan } from "./actions/entitlement";
import { completeLessonItem, dismissDamagedProgressNotice } from "./actions/learn";
import { resetProgress } from "./actions/resetProgress";
import { requestAuthorization, saveRestrictions } from "./actions/restrictions";
import {
  loadDueItemIds,
  recordActiveDay,
  recordFirstAnswer,
  recordReviewAnswer,
} from "./actions/review";
import {
  finishOnboarding,
  setNotificationsEnabled,
  setSpeechNetworkConsent,
} from "./actions/settings";
import { getSpeechAccess } from "./actions/speechAccess";
import { syncShield } from "./actions/syncShield";
import { endUnlockEarly, startUnlock } from "./actions/unlock";
import { readArchivedLedger } from "./persistence/documentStorage";
import type { StoreContext } from "./storeContext";

type Action<Args extends unknown[], Result> = (context: StoreContext, ...args: Args) => Result;

export function createActions(context: StoreContext) {
  function bindQueued<Args extends unknown[], Result>(action: Action<Args, Promise<Result>>) {
    return (...args: Args) => context.enqueue(() => action(context, ...args));
  }

  function bindUnqueued<Args extends unknown[], Result>(action: Action<Args, Result>) {
    return (...args: Args) => action(context, ...args);
  }

  return {
    syncShield: bindQueued(syncShield),
    finishOnboarding: bindQueued(finishOnboarding),
    saveRestrictions: bindQueued(saveRestrictions),
    startUnlock: bindQueued(startUnlock),
    endUnlockEarly: bindQueued(endUnlockEarly),
    startEarnTest: bindQueued(startEarnTest),
    submitEarnAnswer: bindQueued(submitEarnAnswer),
    excludeEarnItemType: bindQueued(excludeEarnItemType),
    leaveEarnTest: bindQueued(leaveEarnTest),
    recordFirstAnswer: bindQueued(recordFirstAnswer),
    completeLessonItem: bindQueued(completeLessonItem),
    loadDueItemIds: bindQueued(loadDueItemIds),
    recordReviewAnswer: bindQueued(recordReviewAnswer),
    recordActiveDay: bindQueued(recordActiveDay),
    setSpeechNetworkConsent: bindQueued(setSpeechNetworkConsent),
    resetProgress: bindQueued(resetProgress),

    // These wait for the user or the App Store, so they queue only their writes.
    requestAuthorization: bindUnqueued(requestAuthorization),
    setNotificationsEnabled: bindUnqueued(setNotificationsEnabled),
    refreshEntitlement: bindUnqueued(refreshEntitlement),
    purchasePlan: bindUnqueued(purchasePlan),
    restorePlan: bindUnqueued(restorePlan),

    // These write nothing.
    getSpeechAccess: bindUnqueued(getSpeechAccess),
    readArchivedLedger: bindUnqueued(readArchivedLedger),
    dismissDamagedProgressNotice: bindUnqueued(dismissDamagedProgressNotice),
  };
}

export type StoreActions = ReturnType<typeof createActions>;
