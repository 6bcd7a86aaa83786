import type { TestType } from "@playwright/test";

import type { PageEndpoint } from "@/services/adapters/pageConnection";
import { createSandboxRunner } from "@/services/adapters/sandboxRunner";
import type { CodeRunner } from "@/services/codeRunner";

export type SandboxTest = TestType<{ codeRunner: CodeRunner }, object>;

/** Opens the sandbox page and connects it to `endpoint`. Resolves to the function that closes it. */
export type MountPage = (endpoint: PageEndpoint) => Promise<() => Promise<void>>;

/** Passes `consume` the app's code runner, with a browser tab in place of the WebView. */
export async function provideHostedRunner(
  mountPage: MountPage,
  consume: (codeRunner: CodeRunner) => Promise<void>,
): Promise<void> {
  const { codeRunner, getPage, subscribe } = createSandboxRunner();
  let lastMount: Promise<(() => Promise<void>) | null> = Promise.resolve(null);
  subscribe(() => {
    const endpoint = getPage();
    lastMount = lastMount.then(async (closePage) => {
      await closePage?.();
      return endpoint && endpoint === getPage() ? mountPage(endpoint) : null;
    });
  });

  // Keeps one page mounted between the runs of a test, as a lesson does.
  const release = codeRunner.acquire("javascript");
  await consume(codeRunner);
  release();
  await lastMount;
}
