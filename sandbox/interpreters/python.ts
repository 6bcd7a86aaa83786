import type { PyodideAPI } from "pyodide";

import { OUT_OF_MEMORY_MESSAGE, RECURSION_ADVICE, type Interpreter } from "./interpreter";

type PythonError = [message: string, line: number | undefined];

/** The functions of python_runner.py. */
interface PythonRunner {
  prepare_run(): void;
  execute(source: string, isHarness: boolean): Iterable<PythonError[number]> | undefined;
}

const RECURSION_MESSAGE = `RecursionError: maximum recursion depth exceeded. ${RECURSION_ADVICE}`;

function clarifyMessage(message: string): string {
  if (message === "MemoryError") return `MemoryError: ${OUT_OF_MEMORY_MESSAGE}`;
  if (message.startsWith("RecursionError: maximum recursion depth")) return RECURSION_MESSAGE;
  if (message.includes("stack switching")) return "RuntimeError: asyncio can't run here.";
  return message;
}

/** `pyodide` must have been restored from the build's snapshot, which holds python_runner.py. */
export function createPythonInterpreter(pyodide: PyodideAPI): Interpreter {
  const runner: PythonRunner = pyodide.pyimport("python_runner");
  pyodide.setStdin({ stdin: () => null });
  // Polling an interrupt buffer returns to JavaScript, which WebKit needs for `terminate()` to work.
  pyodide.setInterruptBuffer(new Uint8Array(1));

  function execute(source: string, isHarness: boolean): PythonError | undefined {
    try {
      const error = runner.execute(source, isHarness);
      return error && ([...error] as PythonError);
    } catch (error) {
      // Recursion through C functions overflows the engine's stack before Python's own limit.
      if (error instanceof RangeError) return [RECURSION_MESSAGE, undefined];
      throw error;
    }
  }

  return ({ source, testHarnessSource }, reporter) => {
    const decoder = new TextDecoder();
    // python_runner.py sends both `sys.stdout` and `sys.stderr` to this stream.
    pyodide.setStderr({
      write(bytes: Uint8Array) {
        reporter.reportOutput(decoder.decode(bytes, { stream: true }));
        return bytes.length;
      },
    });
    runner.prepare_run();

    reporter.reportStart();
    let error = execute(source, false);
    if (!error && testHarnessSource) {
      reporter.reportHarnessStart();
      error = execute(testHarnessSource, true);
    }
    if (error) reporter.reportError(clarifyMessage(error[0]), error[1] ?? null);
  };
}
