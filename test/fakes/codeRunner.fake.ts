import type { CodeRunner } from "@/services/codeRunner";
import { RUN_TIMEOUT_MS, type RunError, type RunResult } from "@/types/runResult";

export interface CodeRunnerState {
  /** The canned result of every run. */
  output: string;
  error: RunError | null;
  /** Makes a run last until the timeout. */
  hangs: boolean;
  lastSource: string | null;
  acquireCount: number;
}

export function createCodeRunnerState(): CodeRunnerState {
  return { output: "", error: null, hangs: false, lastSource: null, acquireCount: 0 };
}

export function createFakeCodeRunner(state: CodeRunnerState): CodeRunner {
  return {
    acquire() {
      state.acquireCount += 1;
      return () => {
        state.acquireCount -= 1;
      };
    },
    async run(_runtime, source): Promise<RunResult> {
      state.lastSource = source;
      const result = {
        output: state.output,
        outputBeforeHarness: "",
        table: null,
        error: state.error,
      };
      if (!state.hangs) return result;
      await new Promise((resolve) => setTimeout(resolve, RUN_TIMEOUT_MS));
      return { ...result, error: { kind: "timeout", message: "The run timed out.", line: null } };
    },
  };
}
