import { EMPTY_RESULT, withSandboxError, type RunRequest } from "@/sandbox/protocol";
import type { CodeRunner } from "@/services/codeRunner";
import { MAX_SOURCE_LENGTH, type RunResult } from "@/types/runResult";
import type { CodeRuntime } from "@/types/subject";

import { createPageConnection, type PageConnection, type PageEndpoint } from "./pageConnection";

/** Stops a page that terminates on every load from reloading forever. A run resets the count. */
export const MAX_IDLE_REMOUNTS = 2;

export interface SandboxRunner {
  codeRunner: CodeRunner;
  /** The page that the host must have mounted, or null if it must have none. */
  getPage(): PageEndpoint | null;
  /** Calls `listener` when the value of `getPage` changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

/** The code runner's logic, independent of the view that hosts the sandbox page. */
export function createSandboxRunner(): SandboxRunner {
  const listeners = new Set<() => void>();
  const acquisitions = new Set<{ runtime: CodeRuntime }>();
  let page: PageConnection | null = null;
  let mountCount = 0;
  let idleRemountCount = 0;
  let lastRun: Promise<unknown> = Promise.resolve();

  function setPage(nextPage: PageConnection | null): void {
    page = nextPage;
    listeners.forEach((listener) => listener());
  }

  function mountPage(): PageConnection {
    const newPage = createPageConnection(++mountCount, () => {
      if (page !== newPage) return;
      if (idleRemountCount++ < MAX_IDLE_REMOUNTS) mountPage();
      else setPage(null);
    });
    acquisitions.forEach(({ runtime }) => newPage.prepare(runtime));
    setPage(newPage);
    return newPage;
  }

  function acquire(runtime: CodeRuntime): () => void {
    const acquisition = { runtime };
    acquisitions.add(acquisition);
    if (page) page.prepare(runtime);
    else mountPage();
    return () => {
      if (acquisitions.delete(acquisition) && acquisitions.size === 0) setPage(null);
    };
  }

  async function executeRun(request: RunRequest): Promise<RunResult> {
    idleRemountCount = 0;
    const result = await (page ?? mountPage()).run(request);
    // After any other error the worker may still be executing, and in WebKit only closing the view
    // stops a loop inside WebAssembly.
    if (result.error && result.error.kind !== "program") mountPage();
    return result;
  }

  const run: CodeRunner["run"] = async (runtime, source, options) => {
    if (source.length > MAX_SOURCE_LENGTH) {
      const message = `The source exceeds ${MAX_SOURCE_LENGTH} characters.`;
      return withSandboxError(EMPTY_RESULT, "sourceTooLong", message);
    }
    const release = acquire(runtime);
    const result = lastRun.then(() => executeRun({ ...options, runtime, source }));
    lastRun = result;
    return result.finally(release);
  };

  return {
    codeRunner: { acquire, run },
    getPage: () => page,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
