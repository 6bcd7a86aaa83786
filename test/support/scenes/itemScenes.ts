import type { Item } from "@/types/item";

import { enterAnswer, getLessonItem, submitAnswer } from "../browserItems";
import { setFakeState } from "../browserState";
import { createItemScene, type ItemState, type Mode } from "./itemScene";
import type { Scene } from "./scene";

const ITEMS = {
  choice: getLessonItem("python", "choice", (item) => item.codeSnippet),
  fill: getLessonItem("spanish", "fill"),
  code: getLessonItem("javascript", "code"),
  "listen-choice": getLessonItem("french", "listen", (item) => item.options),
  "listen-typed": getLessonItem("german", "listen", (item) => !item.options),
  speak: getLessonItem("spanish", "speak", (item) => item.answer.split(" ").length > 2),
};
const CODE_FILL_ITEM = getLessonItem("python", "fill", (item) => item.codeSnippet);
const ACCENT_ITEM = getLessonItem(
  "spanish",
  "fill",
  (item) => /[áéíóú]/.test(item.answer) && !item.requiresAccents,
);

function listStates(mode: Mode, item: Item): ItemState[] {
  const isTyped = !item.options && item.type !== "speak";
  // The app scrolls every item but a code item to its end when the feedback appears.
  const isScrolledToEnd = item.type !== "code";
  const actionText = { code: /^Run/, speak: "Tap and say the phrase" }[item.type] ?? /^Check$/;
  return [
    { name: "unanswered", expectedText: actionText },
    {
      name: isTyped ? "keyboard" : "entered",
      navigate: (app) => enterAnswer(app, item, true),
      expectedText: item.type === "speak" ? "We heard" : actionText,
      hasKeyboard: isTyped,
    },
    {
      name: "correct",
      navigate: (app) => submitAnswer(app, item, true),
      expectedText: /^Correct$/,
      isScrolledToEnd,
    },
    {
      name: "wrong",
      navigate: (app) => submitAnswer(app, item, false),
      expectedText: mode === "learn" ? "Not quite" : "Incorrect",
      isScrolledToEnd,
    },
  ];
}

async function missThreeTimes(app, item: Item) {
  await submitAnswer(app, item, false);
  for (let retryIndex = 0; retryIndex < 2; retryIndex++) {
    await app.pressButtons("Try again");
    await submitAnswer(app, item, false);
  }
}

function createTypeScenes(mode: Mode): Scene[] {
  const setup = [setFakeState("speech", { permission: "granted" })];
  return Object.entries(ITEMS).flatMap(([typeName, item]) =>
    listStates(mode, item).map((state) =>
      createItemScene(mode, item, { ...state, setup, name: `${typeName}-${state.name}` }),
    ),
  );
}

export const ITEM_SCENES: Scene[] = [
  ...createTypeScenes("learn"),
  ...createTypeScenes("earn"),
  createItemScene("learn", ITEMS.choice, {
    name: "choice-third-miss",
    navigate: (app) => missThreeTimes(app, ITEMS.choice),
    expectedText: "Show answer",
    isScrolledToEnd: true,
  }),
  ...(["fill", "code"] as const).map((type) =>
    createItemScene("learn", ITEMS[type], {
      name: `${type}-answer-shown`,
      async navigate(app) {
        await missThreeTimes(app, ITEMS[type]);
        await app.pressButtons("Show answer");
      },
      expectedText: "Incorrect",
    }),
  ),
  createItemScene("learn", ACCENT_ITEM, {
    name: "fill-spelling",
    navigate: (app) =>
      submitAnswer(
        app,
        { ...ACCENT_ITEM, answer: ACCENT_ITEM.answer.normalize("NFD").replace(/\u0301/g, "") },
        true,
      ),
    expectedText: "Mind the spelling",
  }),
  createItemScene("learn", ITEMS.fill, {
    name: "fill-too-long",
    navigate: (app) => app.getControl("textbox", "Your answer").fill("a".repeat(201)),
    expectedText: "up to 200 characters",
  }),
  createItemScene("learn", CODE_FILL_ITEM, {
    name: "fill-code-keyboard",
    navigate: (app) => enterAnswer(app, CODE_FILL_ITEM, true),
    expectedText: /^Check$/,
    hasKeyboard: true,
  }),
  createItemScene("earn", CODE_FILL_ITEM, {
    name: "fill-code-given-up",
    navigate: (app) => app.pressButtons("I don’t know"),
    expectedText: "Incorrect",
  }),
  createItemScene("earn", ITEMS.choice, {
    name: "choice-save-failed",
    async navigate(app) {
      await app.page.evaluate(() => (window.device.state.storage.isFull = true));
      await submitAnswer(app, ITEMS.choice, true);
    },
    expectedText: "That couldn’t be saved",
  }),
];
