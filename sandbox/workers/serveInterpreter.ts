import { MAX_OUTPUT_LENGTH } from "@/types/runResult";

import type { Interpreter, RunReporter } from "../interpreters/interpreter";
import type { RunRequest, WorkerMessage } from "../protocol";
import { limitWasmMemory, restrictGlobals } from "./restrictGlobals";

type SendMessage = (message: WorkerMessage) => void;

/** Values pass through template literals because the learner's code can replace any built-in. */
function createReporter(send: SendMessage): RunReporter {
  let outputLength = 0;
  return {
    reportStart: () => send({ type: "started" }),
    reportHarnessStart: () => send({ type: "harnessStarted" }),
    reportOutput(value) {
      // The page stops the run at the limit. Until it does, further output must not flood the port.
      if (outputLength > MAX_OUTPUT_LENGTH) return;
      const text = `${value.slice(0, MAX_OUTPUT_LENGTH + 1)}`;
      outputLength += text.length;
      if (text) send({ type: "output", text });
    },
    reportTable: (table) => send({ type: "table", table }),
    reportError: (message, line) => send({ type: "programError", message: `${message}`, line }),
  };
}

/**
 * The entry point of a worker. The page's first message holds the assets and a `MessagePort`. All
 * later messages use that port, which only this closure can reach.
 */
export function serveInterpreter<Assets>(
  loadInterpreter: (assets: Assets) => Interpreter | Promise<Interpreter>,
): void {
  async function startInterpreter({ data: assets, ports: [port] }: MessageEvent<Assets>) {
    if (!port) throw new Error("The first message to a worker must transfer a MessagePort.");
    const send: SendMessage = port.postMessage.bind(port);
    const reportFailure = (error: unknown) => send({ type: "failed", message: `${error}` });

    try {
      const interpreter = await loadInterpreter(assets);
      limitWasmMemory();
      restrictGlobals();
      port.onmessage = async ({ data: request }: MessageEvent<RunRequest>) => {
        // An error is the last message of a run. A later one would be read as the next run's.
        let hasReportedError = false;
        const sendUntilError: SendMessage = (message) => {
          if (!hasReportedError) send(message);
          hasReportedError ||= message.type === "programError";
        };
        try {
          await interpreter(request, createReporter(sendUntilError));
          sendUntilError({ type: "finished" });
        } catch (error) {
          reportFailure(error);
        }
      };
      send({ type: "ready" });
    } catch (error) {
      reportFailure(error);
    }
  }
  addEventListener("message", startInterpreter, { once: true });
}
