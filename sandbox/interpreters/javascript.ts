import { inspect } from "node-inspect-extracted";

import { OUT_OF_MEMORY_MESSAGE, RECURSION_ADVICE, type Interpreter } from "./interpreter";
import { installConsole } from "./javascriptConsole";
import { installTrackedTimers } from "./javascriptTimers";

type Program = (startHarness: () => Promise<void>) => Promise<void>;

const SOURCE_URL = "main.js";
const SOURCE_FRAME = /main\.js:(\d+):\d+/g;
const OUT_OF_MEMORY_ERROR = /out of memory|allocation failed|invalid string length/i;
// Called under another name, `eval` runs in the global scope and cannot see this module.
const evaluateGlobally = eval;

/** `body` starts on line 1, so that the engine's line numbers are the learner's. */
function compileProgram(body: string, parameterName = ""): Program {
  return evaluateGlobally(`async (${parameterName}) => {${body}\n}\n//# sourceURL=${SOURCE_URL}`);
}

function appendHarness(source: string, harnessSource: string): Program {
  // The name is random so that the learner's code cannot call it to pass its output as the harness's.
  const startHarness = `startHarness${crypto.getRandomValues(new Uint32Array(2)).join("")}`;
  const harness = `await ${startHarness}(); await (async () => {${harnessSource}\n})();`;
  return compileProgram(`${source}\n;${harness}`, startHarness);
}

function formatError(error: unknown): string {
  if (!(error instanceof Error)) return `Uncaught ${inspect(error)}`;
  if (error instanceof RangeError && error.message.startsWith("Maximum call stack")) {
    return `RangeError: Maximum call stack size exceeded. ${RECURSION_ADVICE}`;
  }
  if (error instanceof RangeError && OUT_OF_MEMORY_ERROR.test(error.message)) {
    return `RangeError: ${OUT_OF_MEMORY_MESSAGE}`;
  }
  return String(error);
}

/** Returns the line of the innermost frame within the first `lineCount` lines of the program. */
function findErrorLine(error: unknown, lineCount: number): number | null {
  const stack = error instanceof Error ? String(error.stack) : "";
  const lines = Array.from(stack.matchAll(SOURCE_FRAME), (frame) => Number(frame[1]));
  return lines.find((line) => line <= lineCount) ?? null;
}

/** The position of a syntax error is not in its stack, but an `error` event has it. */
function findSyntaxErrorLine(error: unknown, lineCount: number): number {
  let line = lineCount;
  const readLine = (event: ErrorEvent) => {
    event.preventDefault();
    line = Math.min(event.lineno, lineCount);
  };
  addEventListener("error", readLine, { once: true });
  reportError(error);
  return line;
}

export function createJavaScriptInterpreter(): Interpreter {
  const waitUntilIdle = installTrackedTimers();

  return async ({ source, testHarnessSource }, reporter) => {
    const lineCount = source.trimEnd().split("\n").length;
    const reportUncaught = (error: unknown) =>
      reporter.reportError(formatError(error), findErrorLine(error, lineCount));
    installConsole(reporter.reportOutput);

    reporter.reportStart();
    let program: Program;
    try {
      // Compiled alone first, so that an unclosed comment or bracket cannot absorb the harness.
      program = compileProgram(source);
    } catch (error) {
      return reporter.reportError(formatError(error), findSyntaxErrorLine(error, lineCount));
    }

    addEventListener("error", (event) => {
      event.preventDefault();
      reportUncaught(event.error);
    });
    addEventListener("unhandledrejection", (event) => reportUncaught(event.reason));
    try {
      if (testHarnessSource) program = appendHarness(source, testHarnessSource);
      await program(async () => {
        await waitUntilIdle();
        reporter.reportHarnessStart();
      });
      await waitUntilIdle();
    } catch (error) {
      reportUncaught(error);
    }
  };
}
