import { expect } from "@playwright/test";

import type { CodeRuntime } from "@/types/subject";

import type { SandboxTest } from "../hostedRunner";

interface ErrorCase {
  title: string;
  source: string;
  testHarnessSource?: string;
  message: RegExp;
  line: number | null;
}

const ERROR_CASES: Record<CodeRuntime, ErrorCase[]> = {
  python: [
    {
      title: "a misspelled name",
      source: "total = 1\nprint(totl)\nprint(2)",
      message: /^NameError: name 'totl' is not defined\. Did you mean: 'total'\?$/,
      line: 2,
    },
    {
      title: "a syntax error",
      source: "x = 1\nif x\n    pass",
      message: /^SyntaxError: expected ':'$/,
      line: 2,
    },
    {
      title: "an error inside the standard library",
      source: "import json\njson.loads('{')\nprint(1)",
      message: /^json\.decoder\.JSONDecodeError: .*$/,
      line: 2,
    },
    {
      title: "an error in a function that the harness calls",
      source: "def invert(n):\n    return 1 / n\nx = 1",
      testHarnessSource: "invert(0)",
      message: /^ZeroDivisionError: division by zero$/,
      line: 2,
    },
    {
      title: "an error in the harness",
      source: "x = 1\ny = 2",
      testHarnessSource: "invert(0)",
      message: /^NameError: name 'invert' is not defined$/,
      line: null,
    },
  ],
  javascript: [
    {
      title: "an error inside a built-in",
      source: "function parse() {\n  JSON.parse('{');\n}\nparse();",
      message: /^SyntaxError: .*JSON.*$/,
      line: 2,
    },
    {
      title: "a syntax error",
      source: "let a = 1;\nlet b = ;\nlet c;\nlet d;",
      message: /^SyntaxError: Unexpected token ';'$/,
      line: 2,
    },
    {
      title: "a repeated declaration",
      source: "let é = 1;\nlet b;\nlet é = 2;\nlet d;",
      message: /^SyntaxError: .*'é'.*$/,
      line: 3,
    },
    {
      title: "an unclosed block before the harness",
      source: "if (true) {\n  console.log(1);\n",
      testHarnessSource: "console.log(2);",
      message: /^SyntaxError: Unexpected end of (input|script)$/,
      line: 2,
    },
    {
      title: "an error in a timer",
      source: "setTimeout(() => {\n  throw new Error('late');\n}, 10);",
      message: /^Error: late$/,
      line: 2,
    },
    {
      title: "an error in a microtask",
      source: "queueMicrotask(() => {\n  throw new Error('soon');\n});",
      message: /^Error: soon$/,
      line: 2,
    },
    {
      title: "an unhandled rejection",
      source: "let a;\nPromise.reject(new RangeError('no'));\nlet b;",
      message: /^RangeError: no$/,
      line: 2,
    },
    { title: "a thrown string", source: "throw 'oops';", message: /^Uncaught 'oops'$/, line: null },
    {
      title: "an error in a function that the harness calls",
      source: "function getName(user) {\n  return user.name;\n}",
      testHarnessSource: "getName(null);",
      message: /^TypeError: .*null.*$/,
      line: 2,
    },
    {
      title: "an error in the harness",
      source: "let a;\nlet b;",
      testHarnessSource: "getName(null);",
      message: /^ReferenceError: .*getName.*$/,
      line: null,
    },
  ],
  sql: [
    {
      title: "an unknown column after multi-byte text",
      source: "SELECT 'éééééééééééééééé';\nSELECT\nmissing\n,\n1",
      message: /^no such column: missing$/,
      line: 3,
    },
    {
      title: "a failed constraint",
      source: "CREATE TABLE t (a UNIQUE);\n-- Twice\nINSERT INTO t\nVALUES (1), (1);",
      message: /^UNIQUE constraint failed: t\.a$/,
      line: 3,
    },
    {
      title: "an error in the harness",
      source: "SELECT 1",
      testHarnessSource: "SELECT * FROM missing",
      message: /^no such table: missing$/,
      line: null,
    },
  ],
};

export function defineErrorTests(test: SandboxTest): void {
  for (const runtime of Object.keys(ERROR_CASES) as CodeRuntime[]) {
    for (const { title, source, testHarnessSource, message, line } of ERROR_CASES[runtime]) {
      test(`${runtime} reports the message and line of ${title}`, async ({ codeRunner }) => {
        const { error } = await codeRunner.run(runtime, source, { testHarnessSource });
        expect(error).toEqual({ kind: "program", message: expect.stringMatching(message), line });
      });
    }
  }

  test("returns the output that precedes an error", async ({ codeRunner }) => {
    const result = await codeRunner.run("python", "print('before')\n1 / 0");
    expect(result).toMatchObject({ output: "before\n", error: { kind: "program" } });
  });
}
