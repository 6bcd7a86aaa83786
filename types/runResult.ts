export type RunErrorKind =
  /** A syntax error or an uncaught exception in the learner's code. */
  | "program"
  | "timeout"
  /** The output passed `MAX_OUTPUT_LENGTH`, so the run was stopped and the output cut. */
  | "outputLimit"
  /** The worker or the content process died while the learner's code was running. */
  | "crash"
  /** The source is longer than `MAX_SOURCE_LENGTH`. Nothing ran. */
  | "sourceTooLong"
  /** The sandbox failed before the learner's code started. Nothing ran. */
  | "unavailable";

export interface RunError {
  kind: RunErrorKind;
  /** For `program`, the interpreter's message, such as `NameError: name 'x' is not defined`. */
  message: string;
  /** 1-based line in the learner's source, if the error has one. */
  line: number | null;
}

export interface ResultTable {
  columns: string[];
  /** Each cell as SQLite renders it to text. A null value is `NULL`. */
  rows: string[][];
}

export interface RunResult {
  /** The text to grade. With a test harness, only what the harness printed. */
  output: string;
  /** What the learner's source printed before the test harness started. Empty without one. */
  outputBeforeHarness: string;
  /** The result set that `output` holds. Null for Python and JavaScript. */
  table: ResultTable | null;
  error: RunError | null;
}

export const RUN_TIMEOUT_MS = 5_000;
export const MAX_SOURCE_LENGTH = 20_000;
export const MAX_OUTPUT_LENGTH = 10_000;
/** Joins the cells of a row in the `output` of a SQL run. */
export const CELL_SEPARATOR = " | ";
