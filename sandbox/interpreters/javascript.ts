import type { Interpreter } from "./interpreter";
import { installConsole } from "./javascriptConsole";
import { findErrorLine, findSyntaxErrorLine, formatError, SOURCE_URL } from "./javascriptErrors";
import { installTrackedTimers } from "./javascriptTimers";

type Program = (startHarness: () => Promise<void>) => Promise<void>;

// Called under another name, `eval` runs in the global scope and cannot see this module.
const evaluateGlobally = eval;

/** `body` starts on line 1, so that the engine's line numbers are the learner's. */
function wrapInFunction(body: string, parameterName = ""): string {
  return `async (${parameterName}) => {${body}\n}`;
}

function compileProgram(script: string): Program {
  return evaluateGlobally(`${script}\n//# sourceURL=${SOURCE_URL}`);
}

function compileWithHarness(source: string, harnessSource: string): Program {
  // The name is random so that the learner's code cannot call it to pass its output as the harness's.
  const startHarness = `startHarness${crypto.getRandomValues(new Uint32Array(2)).join("")}`;
  const harness = `await ${startHarness}(); await (async () => {${harnessSource}\n})();`;
  return compileProgram(wrapInFunction(`${source}\n;${harness}`, startHarness));
}

/** Runs on the worker's own engine and global object, so a worker can serve only one run. */
export const interpretJavaScript: Interpreter = async ({ source, testHarnessSource }, reporter) => {
  const lineCount = source.trimEnd().split("\n").length;
  const reportUncaught = (error: unknown) =>
    reporter.reportError(formatError(error), findErrorLine(error, lineCount));
  const waitUntilIdle = installTrackedTimers(reportUncaught);
  installConsole(reporter.reportOutput);

  reporter.reportStart();
  const script = wrapInFunction(source);
  let program: Program;
  try {
    // Compiled alone first, so that an unclosed comment or bracket cannot absorb the harness.
    program = compileProgram(script);
  } catch (error) {
    return reporter.reportError(formatError(error), findSyntaxErrorLine(script, lineCount));
  }

  addEventListener("unhandledrejection", (event) => reportUncaught(event.reason));
  addEventListener("error", (event) => {
    event.preventDefault();
    reportUncaught(event.error ?? new Error(event.message));
  });
  try {
    if (testHarnessSource) program = compileWithHarness(source, testHarnessSource);
    await program(async () => {
      await waitUntilIdle();
      reporter.reportHarnessStart();
    });
    await waitUntilIdle();
  } catch (error) {
    reportUncaught(error);
  }
};
