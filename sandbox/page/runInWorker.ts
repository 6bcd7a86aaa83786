import { MAX_OUTPUT_LENGTH, type RunResult } from "@/types/runResult";

import { EMPTY_RESULT, withSandboxError, type RunRequest, type WorkerMessage } from "../protocol";
import type { SandboxWorker } from "./startWorker";

const MAX_ERROR_MESSAGE_LENGTH = 1_000;

export interface RunListener {
  onStart(): void;
  onProgress?(result: RunResult): void;
}

/** Builds the result from the worker's events. It never resolves if the learner's code hangs. */
export function runInWorker(
  { worker, port }: SandboxWorker,
  request: RunRequest,
  listener: RunListener,
): Promise<RunResult> {
  return new Promise((resolve) => {
    const result = { ...EMPTY_RESULT };
    let hasStarted = false;
    let isOutputGraded = !request.testHarnessSource;

    function finishRun(finalResult: RunResult): void {
      port.onmessage = null;
      resolve(finalResult);
    }

    function failRun(message: string): void {
      finishRun(withSandboxError(result, hasStarted ? "crash" : "unavailable", message));
    }

    function appendOutput(text: string): void {
      const remainingLength =
        MAX_OUTPUT_LENGTH - result.output.length - result.outputBeforeHarness.length;
      result[isOutputGraded ? "output" : "outputBeforeHarness"] += text.slice(0, remainingLength);
      if (text.length <= remainingLength) return listener.onProgress?.(result);
      const message = `The output exceeded ${MAX_OUTPUT_LENGTH} characters.`;
      finishRun(withSandboxError(result, "outputLimit", message));
    }

    port.onmessage = ({ data }: MessageEvent<WorkerMessage>) => {
      switch (data.type) {
        case "started":
          hasStarted = true;
          return listener.onStart();
        case "harnessStarted":
          isOutputGraded = true;
          return;
        case "output":
          return appendOutput(data.text);
        case "table":
          if (isOutputGraded) result.table = data.table;
          return;
        case "programError": {
          const message = data.message.slice(0, MAX_ERROR_MESSAGE_LENGTH);
          const line = Number.isInteger(data.line) ? data.line : null;
          return finishRun({ ...result, error: { kind: "program", message, line } });
        }
        case "finished":
          return finishRun(result);
        case "failed":
          return failRun(data.message);
      }
    };
    worker.onerror = (event) => failRun(event.message);
    port.postMessage(request);
  });
}
