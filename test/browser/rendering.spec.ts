import { expect, type Locator } from "@playwright/test";

import { HIDDEN_UPDATE_DELAY_MS } from "@/app/navigation/tabTiming";
import { SECOND_MS } from "@/domain/time";
import { APP_SELECTOR, type AppDriver } from "@/test/support/browserDriver";
import { test } from "@/test/support/browserFixtures";
import { getEditor, getLessonItem, startTest } from "@/test/support/browserItems";
import {
  buildDeviceState,
  earnBalance,
  finishOnboarding,
  restrictItems,
  seedFirstQuestion,
  unlockAll,
} from "@/test/support/browserState";

/**
 * Runs in the page. React reports each commit to the DevTools hook, in production builds too.
 * Names are minified there, so a component that rendered is recorded as its outermost DOM nodes.
 */
function installRenderRecorder() {
  const PERFORMED_WORK_FLAG = 1;
  const listChildren = (fiber) => {
    const children = [];
    for (let child = fiber.child; child; child = child.sibling) children.push(child);
    return children;
  };
  const isHost = (fiber) => fiber.stateNode instanceof Element;
  const findNodes = (fiber) =>
    isHost(fiber) ? [fiber.stateNode] : listChildren(fiber).flatMap(findNodes);
  const findParentNode = (fiber) =>
    !fiber || isHost(fiber) ? fiber?.stateNode : findParentNode(fiber.return);

  function recordRenders(fiber) {
    if (fiber.flags & PERFORMED_WORK_FLAG) {
      const nodes = findNodes(fiber);
      window.renderedNodes.push(...(nodes.length > 0 ? nodes : [findParentNode(fiber)]));
    }
    // A subtree that React skipped keeps its fibers, and their flags from an earlier commit.
    if (fiber.child !== fiber.alternate?.child) listChildren(fiber).forEach(recordRenders);
  }

  window.renderedNodes = [];
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => recordRenders(root.current),
  };
}

/** `AppDriver.launch` fixes `Date.now`, which both the countdown and the animations read. */
function advanceOneSecond(app: AppDriver) {
  return app.page.evaluate((durationMs) => {
    const timeMs = Date.now() + durationMs;
    Date.now = () => timeMs;
  }, SECOND_MS);
}

/** Waits for the renders that trail a launch or an action: those of the hidden tabs. */
async function waitForHiddenTabs(app: AppDriver) {
  await app.page.getByText("Reset progress").waitFor({ state: "attached" });
  await app.page.waitForTimeout(HIDDEN_UPDATE_DELAY_MS);
}

/** Counts the app's components that `act` renders, inside and outside the elements of `regions`. */
async function countRenders(app: AppDriver, regions: Locator[], act: () => Promise<unknown>) {
  const regionNodes = await Promise.all(regions.map((region) => region.elementHandle()));
  await waitForHiddenTabs(app);
  // Ends the tab bar's animations, which render on every frame in the browser.
  await advanceOneSecond(app);
  await app.waitForLayout();
  await app.page.evaluate(() => (window.renderedNodes = []));
  await act();
  await app.waitForLayout();
  return app.page.evaluate(
    ({ regionNodes, appSelector }) => {
      const nodes = window.renderedNodes.filter((node) => node?.closest(appSelector));
      const inside = nodes.filter((node) => regionNodes.some((region) => region.contains(node)));
      return { insideCount: inside.length, outsideCount: nodes.length - inside.length };
    },
    { regionNodes, appSelector: APP_SELECTOR },
  );
}

async function expectRendersOnlyIn(app, regions, act) {
  const { insideCount, outsideCount } = await countRenders(app, regions, act);
  expect(insideCount, "components rendered inside the regions").toBeGreaterThan(0);
  expect(outsideCount, "components rendered outside the regions").toBe(0);
}

async function launchUnlocked(app: AppDriver) {
  const steps = [restrictItems({ appTokens: ["clips"] }), earnBalance(5), unlockAll(5)];
  await app.launch(await buildDeviceState([finishOnboarding, ...steps]));
}

/** Waits for two ticks, after the second that `countRenders` has advanced. */
async function tickCountdown(app: AppDriver) {
  for (const expectedTime of ["4:58", "4:57"]) {
    await advanceOneSecond(app);
    await app.expectText(expectedTime);
  }
}

async function launchToQuestion(app: AppDriver, type: "fill" | "code") {
  const item = getLessonItem("javascript", type);
  await app.launch(await buildDeviceState([finishOnboarding, seedFirstQuestion(item)]));
  await startTest(app);
}

test.beforeEach(({ page }) => page.addInitScript(installRenderRecorder));

test("a tick on Home renders only the dial and the refund caption", async ({ app }) => {
  await launchUnlocked(app);
  const regions = [app.getControl("img", /left\. Locks at/), app.page.getByText(/^End now/)];
  await expectRendersOnlyIn(app, regions, () => tickCountdown(app));
});

test("a tick on the Earn tab renders only its countdown", async ({ app }) => {
  await launchUnlocked(app);
  await app.openTab("Earn");
  const card = app.page.getByText(/^\d:\d\d left$/).locator("xpath=../../../..");
  await expectRendersOnlyIn(app, [card], () => tickCountdown(app));
});

test("a change of tab does not render the buttons of the other tabs", async ({ app }) => {
  await app.launch(await buildDeviceState([finishOnboarding]));
  const icon = app
    .getControl("tab", /Settings/)
    .locator("div")
    .first();
  const { insideCount } = await countRenders(app, [icon], () => app.openTab("Earn"));
  expect(insideCount).toBe(0);
});

test("a keystroke after the first renders only the answer's input", async ({ app }) => {
  await launchToQuestion(app, "fill");
  const input = app.getControl("textbox", "Your answer");
  await input.press("a");
  await expectRendersOnlyIn(app, [input], () => input.pressSequentially("bcd"));
});

test("a keystroke after the first renders only the code editor", async ({ app }) => {
  await launchToQuestion(app, "code");
  const input = getEditor(app);
  await input.press("a");
  await expectRendersOnlyIn(app, [input.locator("..")], () => input.pressSequentially("b\ncd"));
});

test("the first keystroke also renders outside the input, to enable Check", async ({ app }) => {
  await launchToQuestion(app, "fill");
  const input = app.getControl("textbox", "Your answer");
  await input.focus();
  const { outsideCount } = await countRenders(app, [input], () => input.press("a"));
  expect(outsideCount).toBeGreaterThan(0);
});
