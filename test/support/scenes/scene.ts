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
  /** The console error that the scene provokes. */
  expectedError?: RegExp;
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
  if (scene.expectedError) {
    expect(app.consoleProblems.splice(0)).toEqual([expect.stringMatching(scene.expectedError)]);
  }
  await app.waitForLayout();
}
