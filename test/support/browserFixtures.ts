import { readFile } from "node:fs/promises";
import path from "node:path";

import { test as base, expect, type Page } from "@playwright/test";

import { startLoopbackServer } from "@/scripts/browsers/loopbackServer";

import { AppDriver } from "./browserDriver";

const EXPORT_DIRECTORY = path.resolve(__dirname, "../../dev/dist");
const CONTENT_TYPES = { ".html": "text/html", ".js": "text/javascript", ".css": "text/css" };

async function serveExport(request, response) {
  const { pathname } = new URL(request.url, "http://127.0.0.1");
  const filePath = path.join(EXPORT_DIRECTORY, pathname === "/" ? "index.html" : pathname);
  const body = await readFile(filePath).catch(() => null);
  response.writeHead(body ? 200 : 404, {
    "content-type": CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream",
    "cache-control": "max-age=3600",
  });
  response.end(body);
}

/** Provides `app`, a driver of the static export. A console error or warning fails the test. */
export const test = base.extend<{ app: AppDriver }, { exportUrl: string; workerPage: Page }>({
  exportUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
    async ({}, provide) => {
      const server = await startLoopbackServer(serveExport);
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
