import { MAX_SOURCE_LENGTH } from "@/types/runResult";

import { enterAnswer, getEditor, getLessonItem, runSource, submitAnswer } from "../browserItems";
import { createItemScene } from "./itemScene";
import type { Scene } from "./scene";

const PYTHON_ITEM = getLessonItem("python", "code");
const JAVASCRIPT_ITEM = getLessonItem("javascript", "code");
const HARNESS_ITEM = getLessonItem("javascript", "code", (item) => item.testHarnessSource);
const SQL_ITEM = getLessonItem("sql", "code", (item) => item.datasetId);
const SQL_CHOICE_ITEM = getLessonItem("sql", "choice", (item) => item.datasetId);

const getOutput = (app) => app.page.getByText("Output", { exact: true });

/** Unloads the sandbox page and runs a source, with the start-up timeout shortened to 0 ms. */
async function runWithoutSandbox(app) {
  await app.page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback) => startTimer(callback, 0);
    document.querySelector("iframe").src = "about:blank";
  });
  await runSource(app, "console.log(1);");
}

export const CODE_SCENES: Scene[] = [
  createItemScene("learn", PYTHON_ITEM, {
    name: "code-python-error",
    navigate: (app) => runSource(app, "total = 3\nprint(totl)"),
    expectedText: "NameError",
  }),
  createItemScene("learn", PYTHON_ITEM, {
    name: "code-crash",
    navigate: (app) => runSource(app, "import os\nos.abort()"),
    expectedText: "used too much memory",
    expectedErrors: [
      /^Aborted/,
      /suffered a fatal error/,
      /cause of the fatal error/,
      /unreachable/,
    ],
  }),
  createItemScene("learn", HARNESS_ITEM, {
    name: "code-harness",
    navigate: (app) => submitAnswer(app, HARNESS_ITEM, true),
    expectedText: "Checked with",
    isScrolledToEnd: true,
  }),
  createItemScene("learn", JAVASCRIPT_ITEM, {
    name: "code-running",
    navigate: (app) => runSource(app, "while (true) {}"),
    expectedText: /^Run$/,
  }),
  createItemScene("learn", JAVASCRIPT_ITEM, {
    name: "code-no-output",
    navigate: (app) => runSource(app, "const total = 3;"),
    expectedText: "Not quite",
  }),
  createItemScene("learn", JAVASCRIPT_ITEM, {
    name: "code-output-limit",
    navigate: (app) => runSource(app, 'while (true) console.log("again");'),
    expectedText: "the output was cut",
    getScrollTarget: getOutput,
  }),
  createItemScene("learn", JAVASCRIPT_ITEM, {
    name: "code-too-long",
    navigate: (app) => getEditor(app).fill("a".repeat(MAX_SOURCE_LENGTH + 1)),
    expectedText: "up to 20,000 characters",
  }),
  createItemScene("learn", JAVASCRIPT_ITEM, {
    name: "code-reset",
    async navigate(app) {
      await enterAnswer(app, JAVASCRIPT_ITEM, true);
      await app.pressButtons("Reset code");
    },
    expectedText: "Start over?",
  }),
  createItemScene("learn", JAVASCRIPT_ITEM, {
    name: "code-leave",
    async navigate(app) {
      await enterAnswer(app, JAVASCRIPT_ITEM, true);
      await app.pressButtons("Close lesson");
    },
    expectedText: "Leave this exercise?",
  }),
  createItemScene("earn", JAVASCRIPT_ITEM, {
    name: "code-error",
    navigate: (app) => runSource(app, "const total = 3;\nconsole.log(totl);"),
    expectedText: "Incorrect",
    getScrollTarget: getOutput,
  }),
  createItemScene("earn", JAVASCRIPT_ITEM, {
    name: "code-timeout",
    navigate: (app) => runSource(app, "while (true) {}"),
    expectedText: "Incorrect",
    getScrollTarget: getOutput,
    hasLongTimers: true,
  }),
  createItemScene("earn", JAVASCRIPT_ITEM, {
    name: "code-runner-unavailable",
    navigate: runWithoutSandbox,
    expectedText: "The code runner didn’t start",
    hasLongTimers: true,
  }),
  createItemScene("learn", SQL_CHOICE_ITEM, { name: "sql-choice", expectedText: /^Check$/ }),
  createItemScene("learn", SQL_ITEM, { name: "sql-tables", expectedText: /^Run$/ }),
  createItemScene("learn", SQL_ITEM, {
    name: "sql-keyboard",
    navigate: (app) => enterAnswer(app, SQL_ITEM, true),
    expectedText: /^Run$/,
    hasKeyboard: true,
  }),
  createItemScene("learn", SQL_ITEM, {
    name: "sql-result",
    navigate: (app) => submitAnswer(app, SQL_ITEM, true),
    expectedText: /^Correct$/,
    getScrollTarget: getOutput,
  }),
  createItemScene("learn", SQL_ITEM, {
    name: "sql-error",
    navigate: (app) => runSource(app, "SELECT * FROM nowhere;"),
    expectedText: "no such table",
  }),
];
