import { expect } from "@playwright/test";

import type { CodeRunner } from "@/services/codeRunner";
import { MAX_OUTPUT_LENGTH, type RunErrorKind } from "@/types/runResult";
import type { CodeRuntime } from "@/types/subject";

import type { SandboxTest } from "../hostedRunner";

type Program = [runtime: CodeRuntime, title: string, source: string];

const ENDLESS_ROWS = "WITH RECURSIVE c(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM c)";

export const ENDLESS_LOOPS: Program[] = [
  ["python", "a while loop", "while True:\n    pass"],
  ["python", "a loop inside a built-in", "sum(range(10 ** 12))"],
  ["javascript", "a while loop", "while (true) {}"],
  ["javascript", "an interval", "setInterval(() => {}, 1);"],
  ["sql", "a recursive query", `${ENDLESS_ROWS} SELECT count(*) FROM c`],
];

const OVERSIZED_OUTPUTS: Program[] = [
  ["python", "endless printing", "while True:\n    print('line')"],
  ["javascript", "endless printing", "while (true) console.log('line');"],
  ["sql", "endless rows", `${ENDLESS_ROWS} SELECT n FROM c`],
  ["sql", "one long cell", "SELECT hex(zeroblob(1000000))"],
];

const LIMIT_ERRORS: [...Program, message: RegExp][] = [
  ["python", "input()", "input('Name: ')", /^EOFError: input\(\) can't read/],
  ["python", "one huge allocation", "x = [0] * 10 ** 9", /ran out of memory/],
  ["python", "endless allocation", "x = []\nwhile 1: x.append([0] * 99999)", /ran out of memory/],
  ["python", "deep recursion", "def f():\n    f()\nf()", /^RecursionError: .* base case/],
  [
    "python",
    "deep recursion through C",
    "import functools\n@functools.cache\ndef f(n):\n    return f(n + 1)\nf(0)",
    /^RecursionError: .* base case/,
  ],
  ["javascript", "a huge allocation", "'x'.repeat(2 ** 32);", /ran out of memory/],
  ["javascript", "deep recursion", "const f = () => 1 + f();\nf();", /^RangeError: .* base case/],
  ["sql", "a huge allocation", "SELECT length(randomblob(900000000))", /ran out of memory/],
];

const PRINT_ONE: Record<CodeRuntime, string> = {
  python: "print(1)",
  javascript: "console.log(1)",
  sql: "SELECT 1",
};

export async function expectWorkingRuntime(codeRunner: CodeRunner, runtime: CodeRuntime) {
  const result = await codeRunner.run(runtime, PRINT_ONE[runtime]);
  expect(result).toMatchObject({ output: "1\n", error: null });
}

/** Runs `source`, expects an error of `kind`, and expects the next run to work. */
export async function expectRecovery(
  codeRunner: CodeRunner,
  runtime: CodeRuntime,
  source: string,
  kind: RunErrorKind,
) {
  const result = await codeRunner.run(runtime, source);
  expect(result.error?.kind).toBe(kind);
  await expectWorkingRuntime(codeRunner, runtime);
  return result;
}

export function defineLimitTests(test: SandboxTest): void {
  for (const [runtime, title, source] of OVERSIZED_OUTPUTS) {
    test(`${runtime} cuts the output of ${title} and recovers`, async ({ codeRunner }) => {
      const { output, table } = await expectRecovery(codeRunner, runtime, source, "outputLimit");
      expect(output).toHaveLength(MAX_OUTPUT_LENGTH);
      expect(table?.rows.flat().join("").length ?? 0).toBeLessThanOrEqual(MAX_OUTPUT_LENGTH);
    });
  }

  for (const [runtime, title, source, message] of LIMIT_ERRORS) {
    test(`${runtime} explains ${title} and recovers`, async ({ codeRunner }) => {
      const result = await expectRecovery(codeRunner, runtime, source, "program");
      expect(result).toMatchObject({
        output: "",
        error: { message: expect.stringMatching(message) },
      });
    });
  }

  test("accepts output of exactly the limit", async ({ codeRunner }) => {
    const source = `console.log("x".repeat(${MAX_OUTPUT_LENGTH - 1}))`;
    expect((await codeRunner.run("javascript", source)).error).toBeNull();
  });

  test("returns what was printed before a timeout", async ({ codeRunner }) => {
    const result = await codeRunner.run("python", "print('before', end='')\nwhile True: pass");
    expect(result).toMatchObject({ output: "before", error: { kind: "timeout" } });
  });

  test("reports an aborted interpreter as a crash and recovers", async ({ codeRunner }) => {
    await expectRecovery(codeRunner, "python", "import os\nos.abort()", "crash");
  });
}
