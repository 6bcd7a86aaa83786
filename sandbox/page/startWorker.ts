import type { CodeRuntime } from "@/types/subject";

import type { AssetName, WorkerAssets, WorkerMessage } from "../protocol";
import { createScriptUrl, readAsset } from "./readAsset";

export interface SandboxWorker {
  worker: Worker;
  port: MessagePort;
}

const compileAsset = async (name: AssetName) => WebAssembly.compile(await readAsset(name));

const ASSET_LOADERS: { [Runtime in CodeRuntime]: () => Promise<WorkerAssets[Runtime]> } = {
  async python() {
    const [module, snapshotParts, standardLibrary] = await Promise.all([
      compileAsset("pythonModule"),
      Promise.all([readAsset("pythonSnapshot1"), readAsset("pythonSnapshot2")]),
      readAsset("pythonStandardLibrary"),
    ]);
    return { module, snapshotParts, standardLibrary };
  },
  javascript: async () => null,
  sql: async () => ({ module: await compileAsset("sqlModule") }),
};

function loadRuntime(runtime: CodeRuntime) {
  const assets = ASSET_LOADERS[runtime]();
  const scriptUrl = readAsset(`${runtime}Worker`).then((script) => createScriptUrl([script]));
  return { scriptUrl, assets };
}

const loadedRuntimes: Partial<Record<CodeRuntime, ReturnType<typeof loadRuntime>>> = {};

/** Resolves once the interpreter of a new worker is ready. */
export async function startWorker(runtime: CodeRuntime): Promise<SandboxWorker> {
  const { scriptUrl, assets } = (loadedRuntimes[runtime] ??= loadRuntime(runtime));
  const worker = new Worker(await scriptUrl);
  const { port1: port, port2: workerPort } = new MessageChannel();
  return new Promise((resolve, reject) => {
    worker.onerror = (event) => reject(new Error(event.message));
    port.onmessage = ({ data }: MessageEvent<WorkerMessage>) =>
      data.type === "failed" ? reject(new Error(data.message)) : resolve({ worker, port });
    assets.then((value) => worker.postMessage(value, [workerPort])).catch(reject);
  });
}

export function stopWorker({ worker, port }: SandboxWorker): void {
  port.close();
  worker.terminate();
}
