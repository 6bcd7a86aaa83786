import { Image } from "react-native";

import { createSandbox, type PageViewProps, type Sandbox } from "./createSandbox";
import { SandboxWebView } from "./SandboxWebView";

function BundledPageView({ endpoint }: PageViewProps) {
  // Required on first use, so that this module loads before `npm run build:sandbox` has run.
  const { uri } = Image.resolveAssetSource(require("@/sandbox/build/runner.html"));
  return <SandboxWebView endpoint={endpoint} pageUri={uri} />;
}

export function createWebViewSandbox(): Sandbox {
  return createSandbox(BundledPageView);
}
