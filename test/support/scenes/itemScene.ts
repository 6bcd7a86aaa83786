import type { Item } from "@/types/item";

import { resumeLesson, startTest } from "../browserItems";
import { resumeLessonAt, seedFirstQuestion, type SetupStep } from "../browserState";
import type { Scene } from "./scene";
import { NEW_USER } from "./setups";

export type Mode = "learn" | "earn";
export type ItemState = Omit<Scene, "setup"> & { setup?: SetupStep[] };

/** Returns the scene of `item` in `state`, whose `navigate` starts with the item on screen. */
export function createItemScene(mode: Mode, item: Item, state: ItemState): Scene {
  const isLearn = mode === "learn";
  return {
    ...state,
    name: `${mode}-${state.name}`,
    setup: [
      ...NEW_USER,
      ...(state.setup ?? []),
      (isLearn ? resumeLessonAt : seedFirstQuestion)(item),
    ],
    async navigate(app) {
      await (isLearn ? resumeLesson : startTest)(app);
      await app.expectText(isLearn ? /^\d of \d$/ : "Question 1 of");
      await state.navigate?.(app);
    },
  };
}
