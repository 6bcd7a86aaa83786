import { expect } from "@playwright/test";

import { LARGE_PHONE, SMALL_PHONE } from "../support/browserDisplay";
import { test } from "../support/browserFixtures";
import { buildDeviceState } from "../support/browserState";
import { RUNNING_UNLOCK } from "../support/scenes/setups";

test.beforeEach(async ({ app }) => app.launch(await buildDeviceState(RUNNING_UNLOCK)));

for (const { width, height } of [LARGE_PHONE, SMALL_PHONE]) {
  test.describe(`at ${width} x ${height}`, () => {
    test.use({ viewport: { width, height } });

    test("the clock control is reachable, and ends an unlock", async ({ app }) => {
      await app.pressPreviewControl("+1 day");
      await app.expectText("Your balance");
    });

    test("the collapsed controls are above the app's topmost control", async ({ app, page }) => {
      await app.pressButtons(/^Restrictions/);
      const statusBar = await page.locator(".status-bar").boundingBox();
      const toggle = await app.getControl("button", "Controls").boundingBox();
      const backButton = await app.getControl("button", "Back").boundingBox();
      expect(statusBar.y + statusBar.height).toBeLessThanOrEqual(backButton.y);
      expect(toggle.y + toggle.height).toBeLessThanOrEqual(backButton.y);
      await expect(page.getByRole("complementary", { name: "Controls" })).toBeHidden();
    });
  });
}

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1280, height: 720 } });

  test("the controls are beside a phone of the design's width", async ({ page }) => {
    const phone = await page.locator(".phone").boundingBox();
    const controls = await page.getByRole("complementary", { name: "Controls" }).boundingBox();
    expect(phone.width).toBe(LARGE_PHONE.width);
    expect(controls.x).toBeGreaterThan(phone.x + phone.width);
  });
});
