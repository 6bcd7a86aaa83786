import { expect, type Locator } from "@playwright/test";

import type { AppDriver } from "../browserDriver";
import { buildDeviceState, type SetupStep } from "../browserState";

const MAX_SHORT_DELAY_MS = 999;

/** One state of one screen. */
export interface Scene {
  /** The screenshot's file name. */
  name: string;
  /** Builds the device's state in Node, from a fresh install. */
  setup: SetupStep[];
  /** Goes from the launch screen to the state. */
  navigate?(app: AppDriver): Promise<unknown>;
  /** Visible only once the state is reached. */
  expectedText: string | RegExp;
  /** The console errors that the scene provokes, in order. */
  expectedErrors?: RegExp[];
  hasKeyboard?: boolean;
  isScrolledToEnd?: boolean;
  /** The element to scroll to the top of its scroll view. */
  getScrollTarget?(app: AppDriver): Locator;
  /** Lets timers of a second or more fire. They are suspended otherwise, so that a toast stays. */
  hasLongTimers?: boolean;
}

export async function openScene(app: AppDriver, scene: Scene) {
  const state = await buildDeviceState(scene.setup);
  await app.launch(state, scene.hasLongTimers ? undefined : MAX_SHORT_DELAY_MS);
  await scene.navigate?.(app);
  await app.expectText(scene.expectedText);
  if (scene.expectedErrors) {
    const matchers = scene.expectedErrors.map((pattern) => expect.stringMatching(pattern));
    await expect.poll(() => app.consoleProblems).toEqual(matchers);
    app.consoleProblems = [];
  }
  await app.waitForLayout();
}
