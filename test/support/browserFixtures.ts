import { test as base, expect, type Page } from "@playwright/test";

import { serveExport } from "@/scripts/browsers/exportServer";

import { AppDriver } from "./browserDriver";

/** Provides `app`, a driver of the static export. A console error or warning fails the test. */
export const test = base.extend<{ app: AppDriver }, { exportUrl: string; workerPage: Page }>({
  exportUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
    async ({}, provide) => {
      const server = await serveExport();
      await provide(server.url);
      await server.close();
    },
    { scope: "worker" },
  ],

  // A worker's tests share one page, whose warm caches make a launch several times faster.
  workerPage: [
    async ({ browser }, provide, { project }) => {
      const { actionTimeout, deviceScaleFactor, locale, timezoneId } = project.use;
      const context = await browser.newContext({ deviceScaleFactor, locale, timezoneId });
      context.setDefaultTimeout(actionTimeout);
      await provide(await context.newPage());
      await context.close();
    },
    { scope: "worker" },
  ],

  page: async ({ workerPage, viewport }, provide) => {
    await workerPage.setViewportSize(viewport);
    await provide(workerPage);
  },

  app: async ({ page, exportUrl }, provide) => {
    const app = new AppDriver(page, exportUrl);
    const recordError = (error) => app.consoleProblems.push(error.message);
    const recordMessage = (message) => {
      if (["error", "warning"].includes(message.type())) app.consoleProblems.push(message.text());
    };
    page.on("pageerror", recordError).on("console", recordMessage);
    await provide(app);
    page.off("pageerror", recordError).off("console", recordMessage);
    expect(app.consoleProblems, "console errors and warnings").toEqual([]);
  },
});
