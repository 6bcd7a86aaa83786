import { expect } from "@playwright/test";

import { test } from "../support/browserFixtures";
import {
  getLessonItem,
  resumeLesson,
  runSource,
  startTest,
  submitAnswer,
} from "../support/browserItems";
import {
  buildDeviceState,
  finishOnboarding,
  resumeLessonAt,
  seedFirstQuestion,
  seedNextTest,
} from "../support/browserState";

test("acceptance check 9: an infinite Python loop is stopped and wrong, and the next run works", async ({
  app,
}) => {
  let nextItem;
  const seedTwoCodeItems = seedNextTest({ subjectId: "python" }, ([first, second]) => {
    nextItem = second;
    return first.type === "code" && second.type === "code";
  });
  await app.launch(await buildDeviceState([finishOnboarding, seedTwoCodeItems]));
  await startTest(app);

  await runSource(app, "while True:\n    pass");
  await app.expectText("Stopped after 5 seconds");
  await app.expectText("Incorrect");
  await app.expectText("+0 min");

  await app.pressButtons("Continue");
  await app.expectText("Question 2 of 5");
  await submitAnswer(app, nextItem, true);
  await app.expectText(/^Correct$/);
});

for (const subjectId of ["python", "javascript", "sql"] as const) {
  test(`a correct ${subjectId} solution earns a minute`, async ({ app }) => {
    const item = getLessonItem(subjectId, "code");
    await app.launch(await buildDeviceState([finishOnboarding, seedFirstQuestion(item)]));
    await startTest(app);
    await submitAnswer(app, item, true);
    await app.expectText(/^Correct$/);
    await app.expectText("+1 min");
  });
}

function countSandboxRequests(page) {
  return page.evaluate(
    () =>
      performance.getEntriesByType("resource").filter(({ name }) => name.includes("runner")).length,
  );
}

test("the sandbox loads for a lesson with code, never at launch, and is released", async ({
  app,
  page,
}) => {
  const item = getLessonItem("javascript", "code");
  await app.launch(await buildDeviceState([finishOnboarding, resumeLessonAt(item)]));
  for (const tabName of ["Learn", "Earn", "Progress", "Settings", "Home"])
    await app.openTab(tabName);
  expect(await countSandboxRequests(page)).toBe(0);
  await expect(page.locator("iframe")).toHaveCount(0);

  await resumeLesson(app);
  await expect.poll(() => countSandboxRequests(page)).toBe(1);

  await app.pressButtons("Close lesson");
  await expect(page.locator("iframe")).toHaveCount(0);
});
