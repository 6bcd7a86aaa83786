import { useSyncExternalStore, type ComponentType } from "react";

import type { CodeRunner } from "@/services/codeRunner";
import type { SystemViews } from "@/services/systemViews";

import type { PageEndpoint } from "./pageConnection";
import { createSandboxRunner } from "./sandboxRunner";

export interface Sandbox {
  codeRunner: CodeRunner;
  SandboxHost: SystemViews["SandboxHost"];
}

export interface PageViewProps {
  endpoint: PageEndpoint;
}

/** Creates a code runner and the host that mounts a new `PageView` for each load of the page. */
export function createSandbox(PageView: ComponentType<PageViewProps>): Sandbox {
  const { codeRunner, getPage, subscribe } = createSandboxRunner();

  function SandboxHost() {
    const endpoint = useSyncExternalStore(subscribe, getPage);
    return endpoint && <PageView key={endpoint.id} endpoint={endpoint} />;
  }

  return { codeRunner, SandboxHost };
}
