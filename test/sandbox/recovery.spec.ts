import { expect } from "@playwright/test";

import { MAX_SOURCE_LENGTH } from "@/types/runResult";

import { test } from "./chromiumHost";
import { ENDLESS_LOOPS, expectRecovery, expectWorkingRuntime } from "./suites/limits";

for (const [runtime, title, source] of ENDLESS_LOOPS) {
  test(`${runtime} times out in ${title} and recovers`, async ({ codeRunner }) => {
    await expectRecovery(codeRunner, runtime, source, "timeout");
  });
}

test("runs source of exactly the maximum length", async ({ codeRunner }) => {
  const result = await codeRunner.run("python", "print(1) #".padEnd(MAX_SOURCE_LENGTH, "x"));
  expect(result).toMatchObject({ output: "1\n", error: null });
});

test("javascript recovers from endless allocation", async ({ codeRunner }) => {
  const source = "const rows = [];\nwhile (true) rows.push(new Array(100000).fill(0));";
  // Native JavaScript has no memory limit, so the process dies unless the timeout comes first.
  expect((await codeRunner.run("javascript", source)).error.kind).toMatch(/crash|timeout/);
  await expectWorkingRuntime(codeRunner, "javascript");
});

test("recovers from a content process that ends while idle", async ({ codeRunner, context }) => {
  await expectWorkingRuntime(codeRunner, "sql");
  const session = await context.newCDPSession(context.pages()[0]);
  const remount = context.waitForEvent("page");
  // The command never gets a response, since it ends the process.
  session.send("Page.crash").catch(() => {});
  await remount;
  await expectWorkingRuntime(codeRunner, "sql");
});
