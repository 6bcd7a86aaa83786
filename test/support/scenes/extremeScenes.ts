import { loadLevel } from "@/content/loadLevel";
import type { Item } from "@/types/item";
import { LEVELS, SUBJECT_IDS } from "@/types/subject";

import { submitAnswer } from "../browserItems";
import { grantPlus, setFakeState } from "../browserState";
import { createItemScene } from "./itemScene";
import type { Scene } from "./scene";

const ALL_ITEMS = SUBJECT_IDS.flatMap((subjectId) =>
  LEVELS.flatMap((level) => loadLevel(subjectId, level).items),
);
const setup = [grantPlus, setFakeState("speech", { permission: "granted" })];

function findLongestItem(listTexts: (item: Item) => string[]): Item {
  const getLength = (item: Item) => Math.max(0, ...listTexts(item).map((text) => text.length));
  return ALL_ITEMS.reduce((longest, item) =>
    getLength(item) > getLength(longest) ? item : longest,
  );
}

const UNANSWERED_ITEMS = {
  prompt: findLongestItem((item) => [item.prompt]),
  option: findLongestItem((item) => item.options ?? []),
  snippet: findLongestItem((item) => [item.codeSnippet ?? ""]),
  phrase: findLongestItem((item) => (item.type === "speak" ? [item.answer] : [])),
};
const OUTPUT_ITEM = findLongestItem((item) => [item.expectedOutput ?? ""]);
const EXPLANATION_ITEM = findLongestItem((item) => [item.explanation]);

export const EXTREME_SCENES: Scene[] = [
  ...Object.entries(UNANSWERED_ITEMS).map(([fieldName, item]) =>
    createItemScene("earn", item, {
      name: `longest-${fieldName}`,
      setup,
      expectedText: "Question 1 of",
    }),
  ),
  createItemScene("earn", OUTPUT_ITEM, {
    name: "longest-output",
    setup,
    navigate: (app) => submitAnswer(app, OUTPUT_ITEM, true),
    expectedText: /^Correct$/,
    getScrollTarget: (app) => app.page.getByText("Output", { exact: true }),
  }),
  createItemScene("earn", EXPLANATION_ITEM, {
    name: "longest-explanation",
    setup,
    navigate: (app) => submitAnswer(app, EXPLANATION_ITEM, false),
    expectedText: "Incorrect",
  }),
];
