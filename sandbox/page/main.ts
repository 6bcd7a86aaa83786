import type { RunResult } from "@/types/runResult";
import type { CodeRuntime } from "@/types/subject";

import {
  EMPTY_RESULT,
  withSandboxError,
  type HostMessage,
  type PageMessage,
  type RunRequest,
} from "../protocol";
import { runInWorker } from "./runInWorker";
import { startWorker, stopWorker, type SandboxWorker } from "./startWorker";

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(data: string): void };
  }
}

/** Batches output, so that a print loop does not send the host a message for each line. */
const PROGRESS_INTERVAL_MS = 100;

/** Workers that have started and have run nothing. */
const standbyWorkers = new Map<CodeRuntime, Promise<SandboxWorker>>();

function sendToHost(message: PageMessage): void {
  const data = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(data);
  else window.parent.postMessage(data, "*");
}

function prepareWorker(runtime: CodeRuntime): Promise<SandboxWorker> {
  const standbyWorker = standbyWorkers.get(runtime);
  if (standbyWorker) return standbyWorker;
  const worker = startWorker(runtime);
  standbyWorkers.set(runtime, worker);
  worker.then(
    () => sendToHost({ type: "prepared", runtime }),
    // The next run starts another worker, and reports the error if that fails too.
    () => standbyWorkers.delete(runtime),
  );
  return worker;
}

async function runInFreshWorker(request: RunRequest): Promise<RunResult> {
  const worker = await prepareWorker(request.runtime);
  standbyWorkers.delete(request.runtime);

  let unsentProgress: RunResult | null = null;
  const progressTimer = setInterval(() => {
    if (unsentProgress) sendToHost({ type: "progress", result: unsentProgress });
    unsentProgress = null;
  }, PROGRESS_INTERVAL_MS);
  const result = await runInWorker(worker, request, {
    onStart: () => sendToHost({ type: "started" }),
    onProgress: (progress) => (unsentProgress = progress),
  });
  clearInterval(progressTimer);
  stopWorker(worker);
  return result;
}

async function handleRun(request: RunRequest): Promise<void> {
  const result = await runInFreshWorker(request).catch((error: unknown) =>
    withSandboxError(EMPTY_RESULT, "unavailable", String(error)),
  );
  sendToHost({ type: "finished", result });
  // In a later task, because copying the assets to a new worker would hold the result back.
  setTimeout(() => prepareWorker(request.runtime));
}

window.addEventListener("message", ({ data }: MessageEvent<string>) => {
  const message: HostMessage = JSON.parse(data);
  if (message.type === "prepare") prepareWorker(message.runtime);
  if (message.type === "run") handleRun(message.request);
});
sendToHost({ type: "loaded" });
