// Bundled and added to the sandbox page by execution.spec.ts. It runs requests on the page's own
// workers, but keeps a worker for the next run where the interpreter resets the program's state.
import { runInWorker } from "@/sandbox/page/runInWorker";
import { startWorker, stopWorker, type SandboxWorker } from "@/sandbox/page/startWorker";
import { EMPTY_RESULT, withSandboxError, type RunRequest } from "@/sandbox/protocol";
import { RUN_TIMEOUT_MS, type RunResult } from "@/types/runResult";
import type { CodeRuntime } from "@/types/subject";

const workers = new Map<CodeRuntime, SandboxWorker>();

function isWorkerReusable(runtime: CodeRuntime, { error }: RunResult): boolean {
  // JavaScript's state is the worker's global object.
  if (runtime === "javascript") return false;
  // A RecursionError may stand for a stack overflow, which is fatal to Pyodide.
  return !error || (error.kind === "program" && !error.message.startsWith("RecursionError"));
}

async function runInReusedWorker(request: RunRequest): Promise<RunResult> {
  const worker = workers.get(request.runtime) ?? (await startWorker(request.runtime));
  workers.set(request.runtime, worker);
  const result = await new Promise<RunResult>((resolve) => {
    const timeoutResult = withSandboxError(EMPTY_RESULT, "timeout", "The run timed out.");
    const onStart = () => setTimeout(resolve, RUN_TIMEOUT_MS, timeoutResult);
    runInWorker(worker, request, { onStart }).then(resolve);
  });
  if (!isWorkerReusable(request.runtime, result)) {
    stopWorker(worker);
    workers.delete(request.runtime);
  }
  return result;
}

Object.assign(window, { runInReusedWorker });
