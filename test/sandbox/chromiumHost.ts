import { test as baseTest, type BrowserContext } from "@playwright/test";

import { SANDBOX_PAGE_URL } from "@/scripts/sandbox/paths";
import type { PageEndpoint } from "@/services/adapters/pageConnection";
import type { CodeRunner } from "@/services/codeRunner";

import { provideHostedRunner } from "./hostedRunner";

/** Gives the page the bridge that react-native-webview provides. */
async function mountPage(context: BrowserContext, endpoint: PageEndpoint) {
  const page = await context.newPage();
  const reply = (data: string) => {
    page
      .evaluate((data) => dispatchEvent(new MessageEvent("message", { data })), data)
      .catch(endpoint.reportTermination);
  };
  page.on("crash", endpoint.reportTermination);
  await page.exposeFunction("postToHost", (data: string) => endpoint.receiveMessage(data, reply));
  await page.addInitScript("window.ReactNativeWebView = { postMessage: postToHost };");
  await page.goto(SANDBOX_PAGE_URL);
  return () => page.close();
}

export const test = baseTest.extend<{ codeRunner: CodeRunner }>({
  codeRunner: ({ context }, consume) =>
    provideHostedRunner((endpoint) => mountPage(context, endpoint), consume),
});
