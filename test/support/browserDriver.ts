import { setTimeout as sleep } from "node:timers/promises";

import { expect, type Locator, type Page } from "@playwright/test";

import { DEVICE_STATE_KEY } from "@/dev/deviceStateKey";
import type { DeviceState } from "@/test/fakes/device";

import { FIXED_TIME_MS } from "./browserState";

/** The app's root and its sheets, which React Native for Web renders outside the root. */
export const APP_SELECTOR = ".app, [aria-modal]";

/** Slightly above the limits in components/ui/doubleTap.ts. */
const DOUBLE_TAP_MS = 320;
const DOUBLE_TAP_DISTANCE = 30;

type Name = string | RegExp;

/** Runs in each frame before its scripts. */
function prepareWindow({ key, json, timeMs, maxTimerDelayMs }) {
  if (window !== window.top) return;
  localStorage.setItem(key, json);
  Date.now = () => timeMs;
  // An animated scroll would still be under way when a screenshot is taken.
  Element.prototype.scroll = function ({ top, left }: ScrollToOptions) {
    Object.assign(this, { scrollTop: top, scrollLeft: left });
  };
  for (const name of ["setTimeout", "setInterval"]) {
    const startTimer = window[name];
    window[name] = (callback, delayMs, ...args) =>
      startTimer(delayMs > maxTimerDelayMs ? () => {} : callback, delayMs, ...args);
  }
}

/** Operates the preview through what is on screen. */
export class AppDriver {
  consoleProblems: string[] = [];
  private taps: { x: number; y: number; timeMs: number }[] = [];

  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {}

  /** Opens a fresh install, with the host's clock and with animations. */
  async install() {
    await this.page.emulateMedia({ colorScheme: "light", reducedMotion: "no-preference" });
    await this.loadPage((key) => window === top && localStorage.removeItem(key), DEVICE_STATE_KEY);
  }

  /**
   * Opens the app on `state` at `FIXED_TIME_MS`. Springs read that clock, so motion is reduced.
   * A timer with a delay above `maxTimerDelayMs` never fires.
   */
  async launch(state: DeviceState, maxTimerDelayMs = Number.MAX_SAFE_INTEGER) {
    await this.page.emulateMedia({ colorScheme: "light", reducedMotion: "reduce" });
    await this.loadPage(prepareWindow, {
      key: DEVICE_STATE_KEY,
      json: JSON.stringify(state),
      timeMs: FIXED_TIME_MS,
      maxTimerDelayMs,
    });
  }

  private async loadPage(initScript, argument) {
    const registration = await this.page.addInitScript(initScript, argument);
    await this.page.goto(this.url);
    await registration.dispose();
  }

  /** A sheet comes last in the document, so its control wins over one behind it. */
  getControl(role: Parameters<Page["getByRole"]>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  /** Clicks `target`, late enough not to be the second tap of a double tap. */
  async tap(target: Locator) {
    await target.scrollIntoViewIfNeeded();
    const box = await target.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const nearbyTap = this.taps.findLast(
      (tap) => Math.hypot(tap.x - x, tap.y - y) < DOUBLE_TAP_DISTANCE,
    );
    if (nearbyTap) await sleep(Math.max(0, nearbyTap.timeMs + DOUBLE_TAP_MS - Date.now()));
    await target.click();
    this.taps.push({ x, y, timeMs: Date.now() });
  }

  async pressButtons(...names: Name[]) {
    for (const name of names) await this.tap(this.getControl("button", name));
  }

  async selectRadio(name: Name) {
    await this.tap(this.getControl("radio", name));
  }

  async openTab(name: string) {
    await this.tap(this.getControl("tab", new RegExp(name)));
  }

  /** Checks `names` in the open stand-in picker and confirms. */
  async pickItems(...names: string[]) {
    for (const name of names) await this.getControl("checkbox", name).check();
    await this.pressButtons("Done");
  }

  /** Presses a button of the preview's controls, which are collapsed at phone width. */
  async pressPreviewControl(name: string) {
    await this.pressButtons("Controls", name);
    const toggle = this.page.getByRole("button", { name: "Controls", expanded: true });
    if (await toggle.isVisible()) await toggle.click();
  }

  /** Opens `name` from the stand-in home screen. */
  async openInstalledApp(name: string) {
    await this.pressPreviewControl("Show the home screen");
    await this.pressButtons(name);
  }

  async expectText(text: Name) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  /** Waits until the fonts have loaded and pending layout callbacks have rendered. */
  async waitForLayout() {
    await this.page.evaluate(async () => {
      await document.fonts.ready;
      for (let frameIndex = 0; frameIndex < 4; frameIndex++) {
        await new Promise(requestAnimationFrame);
      }
    });
  }
}
