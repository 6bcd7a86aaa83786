import {
  EMPTY_RESULT,
  withSandboxError,
  type HostMessage,
  type PageMessage,
  type RunRequest,
} from "@/sandbox/protocol";
import { RUN_TIMEOUT_MS, type RunResult } from "@/types/runResult";
import type { CodeRuntime } from "@/types/subject";

/** The time allowed from a run's request until the learner's code starts. */
export const STARTUP_TIMEOUT_MS = 30_000;

/** What a host (a WebView or an iframe) needs to carry messages for one load of the page. */
export interface PageEndpoint {
  /** Different for each load. A host must discard its view when the id changes. */
  id: number;
  /** Delivers a message from the page. `reply` posts a message to that page. */
  receiveMessage(data: string, reply: (data: string) => void): void;
  /** Reports that the page failed to load or that its process ended. */
  reportTermination(): void;
}

export interface PageConnection extends PageEndpoint {
  prepare(runtime: CodeRuntime): void;
  /** Must not be called while an earlier run is pending. */
  run(request: RunRequest): Promise<RunResult>;
}

interface PendingRun {
  hasStarted: boolean;
  progress: RunResult;
  timer: ReturnType<typeof setTimeout>;
  resolve(result: RunResult): void;
}

/** `onIdleTermination` is called if the page terminates while no run is pending. */
export function createPageConnection(id: number, onIdleTermination: () => void): PageConnection {
  const unsentMessages: string[] = [];
  let postToPage: ((data: string) => void) | null = null;
  let pendingRun: PendingRun | null = null;

  function sendToPage(message: HostMessage): void {
    const data = JSON.stringify(message);
    if (postToPage) postToPage(data);
    else unsentMessages.push(data);
  }

  function finishRun(result: RunResult): void {
    if (!pendingRun) return;
    clearTimeout(pendingRun.timer);
    pendingRun.resolve(result);
    pendingRun = null;
  }

  function failRun(kind: "timeout" | "crash" | "unavailable", message: string): void {
    finishRun(withSandboxError(pendingRun?.progress ?? EMPTY_RESULT, kind, message));
  }

  function startRunTimer(run: PendingRun): void {
    run.hasStarted = true;
    clearTimeout(run.timer);
    run.timer = setTimeout(
      () => failRun("timeout", `The run exceeded ${RUN_TIMEOUT_MS} ms.`),
      RUN_TIMEOUT_MS,
    );
  }

  return {
    id,
    prepare: (runtime) => sendToPage({ type: "prepare", runtime }),

    run: (request) =>
      new Promise((resolve) => {
        const timer = setTimeout(
          () => failRun("unavailable", `The sandbox did not start in ${STARTUP_TIMEOUT_MS} ms.`),
          STARTUP_TIMEOUT_MS,
        );
        pendingRun = { hasStarted: false, progress: EMPTY_RESULT, timer, resolve };
        sendToPage({ type: "run", request });
      }),

    receiveMessage(data, reply) {
      const message: PageMessage = JSON.parse(data);
      if (message.type === "loaded") {
        postToPage = reply;
        unsentMessages.splice(0).forEach((unsentMessage) => reply(unsentMessage));
      }
      if (!pendingRun) return;
      if (message.type === "started") startRunTimer(pendingRun);
      if (message.type === "progress") pendingRun.progress = message.result;
      if (message.type === "finished") finishRun(message.result);
    },

    reportTermination() {
      if (!pendingRun) return onIdleTermination();
      failRun(pendingRun.hasStarted ? "crash" : "unavailable", "The sandbox page terminated.");
    },
  };
}
