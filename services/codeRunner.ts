import type { RunResult } from "@/types/runResult";
import type { CodeRuntime } from "@/types/subject";

export interface RunOptions {
  /** Runs after the learner's source, in the same scope. */
  testHarnessSource?: string;
  /** SQL that creates and fills the tables before the learner's source runs. */
  datasetSource?: string;
}

export interface CodeRunner {
  /**
   * Loads the sandbox and starts `runtime` ahead of the first run. Returns the release function;
   * the sandbox is unloaded once every caller has released it.
   */
  acquire(runtime: CodeRuntime): () => void;
  /** Runs `source` with fresh state. It never rejects: failures are in the result's `error`. */
  run(runtime: CodeRuntime, source: string, options?: RunOptions): Promise<RunResult>;
}
