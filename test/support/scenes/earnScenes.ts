import { answerQuestions, startTest } from "../browserItems";
import { earnBalance, seedNextTest } from "../browserState";
import type { Scene } from "./scene";
import { FREE_USER, FULL_BALANCE, NEW_USER, PLUS_USER, RUNNING_UNLOCK, TWO_APPS } from "./setups";

const seedChoiceTest = seedNextTest({}, (items) => items.every(({ type }) => type === "choice"));
const ONE_MISS = [true, true, false, true, true];
const openEarn = (app) => app.openTab("Earn");

/** Returns a `navigate` function that answers a test with `results`, then presses `buttonNames`. */
function playTest(results: boolean[], ...buttonNames: (string | RegExp)[]) {
  return async (app) => {
    await startTest(app);
    await answerQuestions(app, results);
    await app.pressButtons(...buttonNames);
  };
}

export const EARN_SCENES: Scene[] = [
  {
    name: "earn-setup-free",
    setup: NEW_USER,
    navigate: openEarn,
    expectedText: "earn up to 5 min",
  },
  {
    name: "earn-setup-plus",
    setup: PLUS_USER,
    async navigate(app) {
      await openEarn(app);
      await app.selectRadio(/^Advanced/);
      await app.selectRadio("15 questions");
    },
    expectedText: "earn up to 45 min",
  },
  {
    name: "earn-setup-countdown",
    setup: RUNNING_UNLOCK,
    navigate: openEarn,
    expectedText: "7:42 left",
  },
  {
    name: "earn-setup-balance-600",
    setup: FULL_BALANCE,
    navigate: openEarn,
    expectedText: "Your balance is full at 600",
  },
  {
    name: "earn-test-15-questions",
    setup: [
      ...PLUS_USER,
      seedNextTest({ subjectId: "french", length: 15 }, (items) =>
        items.slice(0, 3).every(({ type }) => type === "choice"),
      ),
    ],
    navigate: playTest([true, false]),
    expectedText: "Question 3 of 15",
  },
  {
    name: "earn-test-exit",
    setup: [...FREE_USER, seedChoiceTest],
    navigate: playTest([true], "Close test"),
    expectedText: "End this test?",
  },
  {
    name: "earn-result",
    setup: [...FREE_USER, seedChoiceTest],
    navigate: playTest(ONE_MISS),
    expectedText: "Nicely done",
  },
  {
    name: "earn-result-perfect",
    setup: [...FREE_USER, seedChoiceTest],
    navigate: playTest(Array(5).fill(true)),
    expectedText: "Perfect score",
  },
  {
    name: "earn-result-zero",
    setup: [...NEW_USER, seedChoiceTest],
    navigate: playTest(Array(5).fill(false)),
    expectedText: "Not this time",
  },
  {
    name: "earn-result-ended",
    setup: [...FREE_USER, seedChoiceTest],
    navigate: playTest([true], "Close test", "End test"),
    expectedText: "Test ended",
  },
  {
    name: "earn-result-capped",
    setup: [...TWO_APPS, earnBalance(599), seedChoiceTest],
    navigate: playTest([true, true], "Close test", "End test"),
    expectedText: "Your balance stops at 600",
  },
  {
    name: "earn-result-countdown",
    setup: [...RUNNING_UNLOCK, seedChoiceTest],
    navigate: playTest([true], "Close test", "End test"),
    expectedText: "Test ended",
  },
  {
    name: "earn-result-explanation",
    setup: [...FREE_USER, seedChoiceTest],
    navigate: playTest([false], "Close test", "End test", /The answer:/),
    expectedText: "You answered",
  },
];
