import { expect } from "@playwright/test";

import { test } from "../support/browserFixtures";
import { answerQuestions, startTest } from "../support/browserItems";

async function expectBalance(app, minutes: number) {
  await expect(app.page.getByLabel(`Your balance: ${minutes} minutes`)).toBeVisible();
}

test("a new user restricts, earns, unlocks and is locked again, across two relaunches", async ({
  app,
  page,
}) => {
  await test.step("onboarding", async () => {
    await app.install();
    await app.pressButtons("Allow Screen Time access");
    await app.selectRadio("Python");
    await app.pressButtons("Start with Python");
    await app.expectText("Choose apps to restrict");
  });

  await test.step("two apps are restricted", async () => {
    await app.pressButtons("Restrictions", "Choose apps");
    await app.pickItems("Clips", "Chatter");
    await app.pressButtons("Save", "Allow notifications");
    await app.expectText("2 of 2 apps");
  });

  await test.step("the shield leads to a test", async () => {
    await app.openInstalledApp("Clips");
    await app.expectText("You have 0 minutes");
    await app.pressButtons("Earn minutes", /^Start/);
    await answerQuestions(app, [true, true]);
  });

  await test.step("a relaunch during the test credits its answers once", async () => {
    await page.reload();
    await expectBalance(app, 2);
    await page.reload();
    await expectBalance(app, 2);
  });

  await test.step("a finished test pays for an unlock", async () => {
    await startTest(app);
    await answerQuestions(app, [true, false, true, true, true]);
    await app.expectText("4 of 5");
    await app.pressButtons("Unlock apps");
    await app.selectRadio("Only app 1");
    await app.pressButtons("Unlock for 5 minutes");
    await app.expectText("Unlocked until");
  });

  await test.step("a relaunch keeps the unlock", async () => {
    await page.reload();
    await app.expectText("End early");
    await app.expectText("Balance 1 min");
    await app.openInstalledApp("Chatter");
    await app.expectText("Chatter is locked");
    await app.pressButtons("Not now", "Clips");
    await app.expectText("Clips is open");
  });

  await test.step("the shield returns after five minutes", async () => {
    await app.pressPreviewControl("+5 minutes");
    await app.expectText("Clips is locked");
    await app.pressButtons("Not now", "Unlatch");
    await expect(page.getByLabel("Your balance: 1 minute.")).toBeVisible();
  });
});
