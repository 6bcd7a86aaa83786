import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/findChromium";

const PHONE = {
  viewport: { width: 393, height: 852 },
  locale: "en-US",
  timezoneId: "UTC",
};

export default defineConfig({
  testMatch: "**/*.spec.ts",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: { executablePath: findChromium() }, actionTimeout: 20_000 },
  projects: [
    { name: "content", testDir: "test/content" },
    { name: "sandbox", testDir: "test/sandbox" },
    { name: "app", testDir: "test/browser", use: PHONE },
    { name: "screenshots", testDir: "test/screenshots", use: { ...PHONE, deviceScaleFactor: 2 } },
    { name: "webkit", testDir: "test/webkit", workers: 1 },
    { name: "ios", testDir: "test/ios", workers: 1, timeout: 600_000 },
  ],
});
