import { loadLevel } from "@/content/loadLevel";
import { splitArchivePage } from "@/domain/document";
import { endTest } from "@/domain/earnTest";
import { MAX_TYPED_ANSWER_LENGTH } from "@/domain/grading";
import { SYSTEM_TOKEN_LIMIT } from "@/domain/restrictions";
import type { Store } from "@/store/openStore";
import { writeJson } from "@/store/persistence/jsonStorage";
import { getReviewKey } from "@/store/persistence/keys";
import { readLocalTime } from "@/store/storeContext";
import type { Device, DeviceState } from "@/test/fakes/device";
import { LEVELS, SUBJECT_IDS } from "@/types/subject";

import { createHistoryDevice, onboardPlusUser } from "./historyGenerator";
import { getCurrentItem } from "./storeDriver";

/** An assumption: the encoding of a Screen Time token is not documented. */
const TOKEN_LENGTH = 256;
/** Today, and each day up to the longest review interval. */
const DUE_DAY_COUNT = 22;
const LONGEST_ANSWER = "x".repeat(MAX_TYPED_ANSWER_LENGTH);
/** Its item ids are the longest. */
const LARGEST_TEST = { subjectId: "javascript", level: "foundation", length: 15 } as const;
const ALL_LEVELS = SUBJECT_IDS.flatMap((subjectId) =>
  LEVELS.map((level) => ({ subjectId, level })),
);

function createTokens(prefix: string): string[] {
  return Array.from({ length: SYSTEM_TOKEN_LIMIT }, (_, index) =>
    `${prefix}-${index}-`.padEnd(TOKEN_LENGTH, "x"),
  );
}

/** A lesson's record is largest when the lesson is done and repeated up to its last item. */
async function fillLessonProgress({ actions }: Store): Promise<void> {
  for (const { subjectId, level } of ALL_LEVELS) {
    for (const { id, itemIds } of loadLevel(subjectId, level).lessons) {
      for (const itemId of [...itemIds, ...itemIds.slice(0, -1)]) {
        await actions.completeLessonItem(id, itemId);
      }
    }
  }
}

async function fillReviewSchedules(store: Store, device: Device): Promise<void> {
  const { today } = store.getState();
  for (const reference of ALL_LEVELS) {
    const entries = loadLevel(reference.subjectId, reference.level).items.map(({ id }, index) => ({
      itemId: id,
      correctCount: 4,
      dueDay: today + (index % DUE_DAY_COUNT),
    }));
    await writeJson(device.services.storage, getReviewKey(reference), entries);
  }
  // Rewrites the review counts from the schedules.
  await store.actions.loadDueItemIds();
}

/** Stops before the last answer of the test whose end would archive the second page. */
async function fillDocument(store: Store, device: Device): Promise<void> {
  const now = readLocalTime(device.services.clock);
  const isFull = () => {
    const { document } = store.getState();
    const isAtLastQuestion = document.activeTest?.answers.length === LARGEST_TEST.length - 1;
    const splitsAtEnd = splitArchivePage(endTest(document, now)) !== null;
    return document.archive.pageCount > 0 && isAtLastQuestion && splitsAtEnd;
  };
  while (!isFull()) {
    const item = getCurrentItem(store);
    if (item) await store.actions.submitEarnAnswer(item.id, { given: LONGEST_ANSWER });
    else await store.actions.startEarnTest(LARGEST_TEST);
  }
}

/** Returns a device on which every stored value is as large as the format lets it grow. */
export async function generateWorstCase(): Promise<DeviceState> {
  const device = createHistoryDevice();
  const store = await onboardPlusUser(device, {
    appTokens: createTokens("app"),
    categoryTokens: createTokens("category"),
    webDomainTokens: createTokens("webDomain"),
  });
  await fillLessonProgress(store);
  await fillDocument(store, device);
  await fillReviewSchedules(store, device);
  return device.state;
}
