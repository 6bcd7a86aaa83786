import type { RunOptions } from "@/services/codeRunner";
import type { ResultTable, RunError, RunResult } from "@/types/runResult";
import type { CodeRuntime } from "@/types/subject";

export interface RunRequest extends RunOptions {
  runtime: CodeRuntime;
  source: string;
}

/** Host to page, as JSON. The host sends the next `run` only after `finished`. */
export type HostMessage =
  { type: "prepare"; runtime: CodeRuntime } | { type: "run"; request: RunRequest };

/** Page to host, as JSON. */
export type PageMessage =
  | { type: "loaded" }
  /** A worker for `runtime` is waiting for the next run. */
  | { type: "prepared"; runtime: CodeRuntime }
  /** The learner's code has started. */
  | { type: "started" }
  /** The output so far, which the host returns if the run never finishes. */
  | { type: "progress"; result: RunResult }
  | { type: "finished"; result: RunResult };

/** Worker to page, on the worker's private `MessagePort`. */
export type WorkerMessage =
  | { type: "ready" }
  | { type: "started" }
  | { type: "harnessStarted" }
  | { type: "output"; text: string }
  | { type: "table"; table: ResultTable }
  | { type: "programError"; message: string; line: number | null }
  | { type: "finished" }
  /** The interpreter itself threw. */
  | { type: "failed"; message: string };

/** The first message to a worker holds the entry for its runtime. */
export interface WorkerAssets {
  python: {
    module: WebAssembly.Module;
    snapshotParts: [ArrayBuffer, ArrayBuffer];
    standardLibrary: ArrayBuffer;
  };
  javascript: null;
  sql: { module: WebAssembly.Module };
}

/** The files that the build embeds in the page. */
export type AssetName =
  | `${CodeRuntime}Worker`
  | "pythonModule"
  | "pythonSnapshot1"
  | "pythonSnapshot2"
  | "pythonStandardLibrary"
  | "sqlModule";

export const EMPTY_RESULT: RunResult = {
  output: "",
  outputBeforeHarness: "",
  table: null,
  error: null,
};

/** Returns `result` with an error that is not the program's own, and so has no line. */
export function withSandboxError(
  result: RunResult,
  kind: Exclude<RunError["kind"], "program">,
  message: string,
): RunResult {
  return { ...result, error: { kind, message, line: null } };
}
