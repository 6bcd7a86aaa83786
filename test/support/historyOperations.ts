import { buildHistoryRows } from "@/app/progress/historyRows";
import { findLessonSummary, getSubjectLessons } from "@/content/catalog";
import { countDoneLessons, findNextLesson } from "@/domain/lessonProgress";
import { getActiveSelection, listItems } from "@/domain/restrictions";
import { summarizeReviews } from "@/domain/review";
import { getAccuracyPercent, getDailyMinutes, getWeekMinutes } from "@/domain/statistics";
import type { Store } from "@/store/openStore";
import type { Device } from "@/test/fakes/device";
import { SUBJECT_IDS } from "@/types/subject";

import { createUser, type Measure } from "./historyUsage";
import { openReadyStore } from "./storeDriver";

/** Makes the domain calls of the components in app/home/. */
function computeHomeValues(store: Store): unknown[] {
  const { document, lessonProgress, today } = store.getState();
  const latestLesson = findLessonSummary(lessonProgress.at(-1)?.lessonId ?? "");
  const subjectId = latestLesson?.subjectId ?? document.settings.earnChoice.subjectId;
  return [
    getDailyMinutes(document.statistics, today),
    findNextLesson(lessonProgress, getSubjectLessons(subjectId)),
    listItems(getActiveSelection(document.restrictions)),
  ];
}

/** Makes the domain calls of the components in app/progress/. */
function computeProgressValues(store: Store, device: Device): unknown[] {
  const { document, lessonProgress, reviewCounts, today } = store.getState();
  return [
    countDoneLessons(lessonProgress, SUBJECT_IDS.flatMap(getSubjectLessons)),
    getAccuracyPercent(document.statistics.answerCounts),
    getWeekMinutes(document.statistics, today),
    summarizeReviews(Object.values(reviewCounts).flat(), today),
    buildHistoryRows([...document.ledger].reverse(), device.services.clock),
  ];
}

async function launchToHome(device: Device): Promise<Store> {
  const store = await openReadyStore(device.services);
  computeHomeValues(store);
  await Promise.all([store.actions.syncShield(), store.actions.refreshEntitlement()]);
  return store;
}

/** Returns a function that runs every operation in one more round, and resolves to its store. */
export function createRoundRunner(device: Device, measure: Measure): () => Promise<Store> {
  const user = createUser(device, measure);
  return async () => {
    const store = await measure("Launch to Home", () => launchToHome(device));
    await measure("Open Progress", async () => computeProgressValues(store, device));
    await user.completeRound(store);
    return store;
  };
}
