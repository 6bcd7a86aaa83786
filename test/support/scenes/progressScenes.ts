import { getLessonItem, submitAnswer } from "../browserItems";
import type { Scene } from "./scene";
import { NEW_USER, WEEK_OF_USE } from "./setups";

const MISSED_ITEM = getLessonItem("german", "choice");
const ONE_DUE = [...NEW_USER, ({ actions }) => actions.recordFirstAnswer(MISSED_ITEM, false)];
const REVIEW = /^Review/;
const openProgress = (app) => app.openTab("Progress");

async function openReview(app) {
  await openProgress(app);
  await app.pressButtons(REVIEW);
}

export const PROGRESS_SCENES: Scene[] = [
  {
    name: "progress-empty",
    setup: NEW_USER,
    navigate: openProgress,
    expectedText: "No history yet",
  },
  {
    name: "progress-week",
    setup: WEEK_OF_USE,
    navigate: openProgress,
    expectedText: "questions are due",
  },
  {
    name: "progress-history",
    setup: WEEK_OF_USE,
    navigate: openProgress,
    expectedText: "questions are due",
    getScrollTarget: (app) => app.page.getByText("Accuracy", { exact: true }),
  },
  { name: "review-empty", setup: NEW_USER, navigate: openReview, expectedText: "All caught up" },
  { name: "review-item", setup: ONE_DUE, navigate: openReview, expectedText: /^1 of 1$/ },
  {
    name: "review-complete",
    setup: ONE_DUE,
    async navigate(app) {
      await openReview(app);
      await submitAnswer(app, MISSED_ITEM, true);
      await app.pressButtons("Continue");
    },
    expectedText: "Review complete",
  },
  {
    name: "review-failed",
    setup: ONE_DUE,
    async navigate(app) {
      await openProgress(app);
      await app.page.evaluate(() => {
        window.device.services.storage.read = () => Promise.reject(new Error("read failed."));
      });
      await app.pressButtons(REVIEW);
    },
    expectedText: "Your review didn’t open",
  },
];
