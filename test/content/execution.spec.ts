import { expect, test } from "@playwright/test";

import { getDataset } from "@/content/datasets";
import { loadLevel } from "@/content/loadLevel";
import { SUBJECTS } from "@/content/subjects";
import { buildDatasetSource } from "@/domain/datasetSource";
import { bundleScript } from "@/scripts/sandbox/bundleScript";
import { SANDBOX_PAGE_URL } from "@/scripts/sandbox/paths";
import { LEVELS } from "@/types/subject";

import { listIntroductionCases, listItemCases } from "./executionCases";

const MAX_REPORTED_OUTPUT_LENGTH = 400;

function describeResult({ output, error }) {
  const outputText = `output ${JSON.stringify(output.slice(0, MAX_REPORTED_OUTPUT_LENGTH))}`;
  if (!error) return outputText;
  return `${outputText} and a ${error.kind} error (line ${error.line}): ${error.message}`;
}

test.beforeEach(async ({ page }) => {
  await page.goto(SANDBOX_PAGE_URL);
  await page.addScriptTag({ content: await bundleScript("test/content/reusedWorkers.ts") });
});

for (const { id: subjectId, codeRuntime: runtime } of Object.values(SUBJECTS)) {
  if (runtime === "none") continue;
  for (const level of LEVELS) {
    test(`${subjectId} ${level}: every program gives its stated result`, async ({ page }) => {
      test.slow();
      const { lessons, items } = loadLevel(subjectId, level);
      const cases = [...lessons.flatMap(listIntroductionCases), ...items.flatMap(listItemCases)];

      const failures = [];
      for (const { label, source, testHarnessSource, datasetId, ...expected } of cases) {
        const datasetSource = datasetId && buildDatasetSource(getDataset(datasetId));
        const request = { runtime, source, testHarnessSource, datasetSource };
        const result = await page.evaluate((request) => window.runInReusedWorker(request), request);
        if (!expected.isExpected(result)) {
          failures.push(
            `${label}: expected ${expected.expectation}, got ${describeResult(result)}`,
          );
        }
      }

      expect(failures.length, failures.join("\n")).toBe(0);
      expect(cases.length, "The level has no programs to run.").toBeGreaterThan(0);
    });
  }
}
