import { inspect } from "node-inspect-extracted";

import { OUT_OF_MEMORY_MESSAGE, RECURSION_ADVICE } from "./interpreter";

/** JavaScriptCore leaves evaluated code out of `stack`, and gives the innermost position here. */
interface WebKitError extends Error {
  line?: number;
  sourceURL?: string;
}

declare function importScripts(url: string): void;

/** Captured before the worker deletes the global. */
const importScript = importScripts.bind(self);

export const SOURCE_URL = "main.js";
const SOURCE_FRAME = /main\.js:(\d+):\d+/g;
const OUT_OF_MEMORY_ERROR = /out of memory|allocation failed|invalid string length/i;

export function formatError(error: unknown): string {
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
export function findErrorLine(error: unknown, lineCount: number): number | null {
  if (!(error instanceof Error)) return null;
  const { stack = "", line, sourceURL = SOURCE_URL }: WebKitError = error;
  const lines = Array.from(stack.matchAll(SOURCE_FRAME), (frame) => Number(frame[1]));
  if (line && sourceURL === SOURCE_URL) lines.unshift(line);
  return lines.find((candidate) => candidate <= lineCount) ?? null;
}

/**
 * Returns the line of the syntax error in `script`. Neither engine puts it in the error that `eval`
 * throws, but both give it in the `error` event of an imported script.
 */
export function findSyntaxErrorLine(script: string, lineCount: number): number | null {
  let line: number | null = null;
  const readLine = (event: ErrorEvent) => {
    event.preventDefault();
    // An unclosed bracket is detected after the last line of the source.
    if (event.filename.startsWith("data:")) line = Math.min(event.lineno, lineCount);
  };
  try {
    importScript(`data:text/javascript;charset=utf-8,${encodeURIComponent(script)}`);
  } catch (error) {
    addEventListener("error", readLine, { once: true });
    reportError(error);
  }
  return line;
}
