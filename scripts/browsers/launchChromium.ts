import { chromium } from "@playwright/test";

import { findChromium } from "../findChromium";
import type { Browser } from "./browser";

/** Chromium starts helper processes for a new window, which would compete with the timed page. */
const TAB_STARTUP_MS = 2_000;

export async function launchChromium(): Promise<Browser> {
  const server = await chromium.launchServer({ executablePath: findChromium(), host: "127.0.0.1" });
  const browser = await chromium.connect(server.wsEndpoint());
  return {
    name: "Chromium",
    processId: Number(server.process().pid),
    async openTab(url) {
      const page = await browser.newPage();
      await page.waitForTimeout(TAB_STARTUP_MS);
      await page.goto(url);
      return { evaluate: (expression) => page.evaluate(expression), close: () => page.close() };
    },
    close: () => server.close(),
  };
}
