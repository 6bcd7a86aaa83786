import { expect } from "@playwright/test";

import { measureCpuCores } from "@/scripts/browsers/processTree";

import { test } from "./webkitHost";
import { ENDLESS_LOOPS, expectRecovery } from "../sandbox/suites/limits";

/** A loop that is still running uses a whole core, or its share of one on a busy machine. */
const MAX_IDLE_CORES = 0.15;

for (const [runtime, title, source] of ENDLESS_LOOPS) {
  test(`${runtime} times out in ${title} and the CPU goes idle`, async ({ codeRunner, webkit }) => {
    await expectRecovery(codeRunner, runtime, source, "timeout");
    await expect.poll(() => measureCpuCores(webkit.processId)).toBeLessThan(MAX_IDLE_CORES);
  });
}

test("the CPU measurement detects a running loop", async ({ codeRunner, webkit }) => {
  await codeRunner.run("javascript", "");
  const result = codeRunner.run("javascript", "while (true) {}");
  await expect.poll(() => measureCpuCores(webkit.processId)).toBeGreaterThan(MAX_IDLE_CORES);
  await result;
});
