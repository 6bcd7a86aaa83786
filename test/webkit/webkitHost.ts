import { setTimeout as sleep } from "node:timers/promises";

import { test as baseTest } from "@playwright/test";

import type { Browser } from "@/scripts/browsers/browser";
import { launchWebKit } from "@/scripts/browsers/launchWebKit";
import { SANDBOX_PAGE_URL } from "@/scripts/sandbox/paths";
import type { PageEndpoint } from "@/services/adapters/pageConnection";
import type { CodeRunner } from "@/services/codeRunner";

import { provideHostedRunner } from "../sandbox/hostedRunner";

const POLL_INTERVAL_MS = 100;

// WebDriver cannot run a script before the page does, so the bridge supplies the `loaded` message.
const INSTALL_BRIDGE = `void (window.ReactNativeWebView = {
  outbox: ['{"type":"loaded"}'],
  postMessage(data) { this.outbox.push(data); },
})`;

function buildExchangeExpression(hostMessages: string[]): string {
  return `${JSON.stringify(hostMessages)}.forEach((data) => dispatchEvent(new MessageEvent("message", { data }))),
    ReactNativeWebView.outbox.splice(0)`;
}

/** WebDriver has no events, so messages are exchanged by polling. */
async function mountPage(webkit: Browser, endpoint: PageEndpoint) {
  const tab = await webkit.openTab(SANDBOX_PAGE_URL);
  await tab.evaluate(INSTALL_BRIDGE);
  const hostMessages: string[] = [];
  let isMounted = true;

  async function exchangeMessages() {
    while (isMounted) {
      const expression = buildExchangeExpression(hostMessages.splice(0));
      for (const data of await tab.evaluate<string[]>(expression)) {
        endpoint.receiveMessage(data, (reply) => hostMessages.push(reply));
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
  const exchange = exchangeMessages().catch(endpoint.reportTermination);

  return async () => {
    isMounted = false;
    await exchange;
    await tab.close();
  };
}

export const test = baseTest.extend<{ codeRunner: CodeRunner }, { webkit: Browser }>({
  webkit: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, consume) => {
      const webkit = await launchWebKit();
      await consume(webkit);
      await webkit.close();
    },
    { scope: "worker" },
  ],
  codeRunner: ({ webkit }, consume) =>
    provideHostedRunner((endpoint) => mountPage(webkit, endpoint), consume),
});
