import { getSubjectLessons } from "@/content/catalog";
import { findItems, getLesson } from "@/content/loadLevel";
import { DAY_MS, MINUTE_MS } from "@/domain/time";
import type { Store } from "@/store/openStore";
import type { Device } from "@/test/fakes/device";
import { createFakeRandom } from "@/test/fakes/random.fake";
import type { TestLength } from "@/types/earnTest";
import { LEVELS, SUBJECT_IDS } from "@/types/subject";

import { createSubmission } from "./storeDriver";

/** A round is one test and one unlock. */
export const ROUNDS_PER_DAY = 10;

const MISS_RATE = 0.2;
const EARLY_END_RATE = 0.3;
const WEIGHTED_TEST_LENGTHS: TestLength[] = [5, 5, 5, 10, 15];
const MAX_UNLOCK_MINUTES = 15;
const LESSONS = SUBJECT_IDS.flatMap(getSubjectLessons);

export const OPERATIONS = [
  "Launch to Home",
  "Submit an answer",
  "Start a test",
  "Unlock",
  "Open Progress",
] as const;
export type Operation = (typeof OPERATIONS)[number];

/** Wraps each operation, to time it or to count its bytes. */
export type Measure = <Result>(operation: Operation, run: () => Promise<Result>) => Promise<Result>;

/** A simulated user of `device`. Every instance makes the same sequence of choices. */
export function createUser(device: Device, measure: Measure = (_operation, run) => run()) {
  const { clock } = device.services;
  const { nextFloat } = createFakeRandom({ seed: 1_234_567 });
  const pickElement = <T>(values: readonly T[]) => values[Math.floor(nextFloat() * values.length)]!;
  const drawIsCorrect = () => nextFloat() >= MISS_RATE;

  async function takeTest(store: Store): Promise<void> {
    const { startEarnTest, submitEarnAnswer } = store.actions;
    const choice = {
      subjectId: pickElement(SUBJECT_IDS),
      level: pickElement(LEVELS),
      length: pickElement(WEIGHTED_TEST_LENGTHS),
    };
    const { status } = await measure("Start a test", () => startEarnTest(choice));
    if (status !== "started") throw new Error(`startEarnTest returned "${status}".`);
    for (const item of findItems(store.getState().document.activeTest?.questionIds ?? [])) {
      const submission = { ...createSubmission(item, true), isFailed: !drawIsCorrect() };
      await measure("Submit an answer", () => submitEarnAnswer(item.id, submission));
    }
  }

  async function unlockApps({ actions, getState }: Store): Promise<void> {
    const minutes = Math.min(MAX_UNLOCK_MINUTES, getState().document.balance);
    const endsEarly = nextFloat() < EARLY_END_RATE;
    if (minutes === 0) return;
    const result = await measure("Unlock", () => actions.startUnlock({ kind: "all" }, minutes));
    if (result !== "started") throw new Error(`startUnlock returned "${result}".`);
    clock.advance(minutes * MINUTE_MS * (endsEarly ? 0.5 : 1));
    await (endsEarly ? actions.endUnlockEarly() : actions.syncShield());
  }

  return {
    async completeRound(store: Store): Promise<void> {
      const endMs = clock.read().wallMs + DAY_MS / ROUNDS_PER_DAY;
      await takeTest(store);
      await unlockApps(store);
      clock.advance(endMs - clock.read().wallMs);
    },
    /** Completes the next lesson, until every course is done. */
    async completeLesson({ actions, getState }: Store): Promise<void> {
      const lessonId = LESSONS[getState().lessonProgress.length]?.id;
      if (!lessonId) return;
      for (const item of findItems(getLesson(lessonId).itemIds)) {
        await actions.recordFirstAnswer(item, drawIsCorrect());
        await actions.completeLessonItem(lessonId, item.id);
      }
    },
    async completeReview({ actions }: Store): Promise<void> {
      for (const item of findItems(await actions.loadDueItemIds())) {
        await actions.recordReviewAnswer(item, drawIsCorrect());
      }
    },
  };
}
