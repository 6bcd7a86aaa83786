import { useEffect, useRef } from "react";

import { createSandbox, type PageViewProps, type Sandbox } from "@/services/adapters/createSandbox";

function IframePageView({ endpoint }: PageViewProps) {
  const iframe = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>) {
      const pageWindow = iframe.current?.contentWindow;
      if (!pageWindow || source !== pageWindow) return;
      endpoint.receiveMessage(data, (reply) => pageWindow.postMessage(reply, "*"));
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [endpoint]);

  return (
    <iframe
      ref={iframe}
      title="Code sandbox"
      src={require("@/sandbox/build/runner.html")}
      // Without `allow-same-origin`, the page cannot reach the preview's DOM or storage.
      sandbox="allow-scripts"
      hidden
    />
  );
}

/** Hosts the sandbox page in the browser preview. */
export function createIframeSandbox(): Sandbox {
  return createSandbox(IframePageView);
}
