import type { ResultTable } from "@/types/runResult";

import type { RunRequest } from "../protocol";

/** Receives the events of one run. */
export interface RunReporter {
  /** Called immediately before the learner's code executes. It starts the host's timer. */
  reportStart(): void;
  reportHarnessStart(): void;
  reportOutput(text: string): void;
  reportTable(table: ResultTable): void;
  /** Ends the run with an error of kind `program`. */
  reportError(message: string, line: number | null): void;
}

/** Executes `request`. It throws only if the interpreter itself fails. */
export type Interpreter = (request: RunRequest, reporter: RunReporter) => void | Promise<void>;

export const RECURSION_ADVICE = "Check that the function always reaches a base case.";
export const OUT_OF_MEMORY_MESSAGE = "Your code ran out of memory. Try a smaller amount of data.";
