import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { MIN_TOUCH_SIZE } from "@/constants/theme";

import { LARGE_PHONE, setColorScheme, setPhoneSize } from "../support/browserDisplay";
import { APP_SELECTOR } from "../support/browserDriver";
import { test } from "../support/browserFixtures";
import { SCENES } from "../support/scenes";
import { openScene } from "../support/scenes/scene";

const CONTROL_SELECTOR =
  "[role=button], [role=radio], [role=tab], a, textarea, input:not([role=switch])";

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false, resultTypes: ["violations"] })
    .exclude([".controls"])
    .exclude([".status-bar"])
    // The default mode opens a second page for each scan, to merge the results of frames.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

function listSmallControls(page) {
  return page
    .locator(APP_SELECTOR)
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            (control) =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} x ${control.offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

for (const scene of SCENES) {
  test(`${scene.name} is accessible`, async ({ app, page }) => {
    await openScene(app, scene);
    if (scene.hasKeyboard || scene.isScrolledToEnd || scene.getScrollTarget)
      await setPhoneSize(app, scene, LARGE_PHONE);
    expect.soft(await listSmallControls(page), "controls under 44 x 44").toEqual([]);
    expect.soft(await listSeriousViolations(page), "axe violations in light").toEqual([]);
    await setColorScheme(app, "dark");
    expect.soft(await listSeriousViolations(page), "axe violations in dark").toEqual([]);
  });
}
