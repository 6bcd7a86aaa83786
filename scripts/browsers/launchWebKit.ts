import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";

import { expect } from "@playwright/test";

import { IPHONE_USER_AGENT, type Browser } from "./browser";
import { startLoopbackServer } from "./loopbackServer";

const SCRIPT_TIMEOUT_MS = 120_000;
const DRIVER_STARTUP_TIMEOUT_MS = 30_000;

function findMiniBrowser(): string {
  const files = execFileSync("dpkg", ["-L", "libwebkit2gtk-4.1-0"], { encoding: "utf8" });
  const executablePath = files.split("\n").find((file) => file.endsWith("/MiniBrowser"));
  if (!executablePath) throw new Error("The package libwebkit2gtk-4.1-0 has no MiniBrowser.");
  return executablePath;
}

async function findFreePort(): Promise<number> {
  const server = await startLoopbackServer();
  await server.close();
  return server.port;
}

async function sendCommand<Value>(method: string, url: string, body?: object): Promise<Value> {
  const response = await fetch(url, { method, body: JSON.stringify(body) });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`WebDriver ${method} ${url}: ${value.error} ${value.message}`);
  return value;
}

/** Starts WebKitGTK through WebDriver. It needs the Debian packages webkit2gtk-driver and xvfb. */
export async function launchWebKit(): Promise<Browser> {
  const browserOptions = {
    binary: findMiniBrowser(),
    args: ["--automation", `--user-agent=${IPHONE_USER_AGENT}`],
  };
  const port = await findFreePort();
  const driverUrl = `http://127.0.0.1:${port}`;
  // Detached, so that the driver, Xvfb and the browser form one process group.
  const driver = spawn(
    "xvfb-run",
    ["-a", "WebKitWebDriver", `--port=${port}`, "--host=127.0.0.1"],
    {
      detached: true,
      stdio: "ignore",
    },
  );
  await once(driver, "spawn");
  const processId = Number(driver.pid);
  const stopDriver = () => process.kill(-processId);
  process.once("exit", stopDriver);

  await expect(() => sendCommand("GET", `${driverUrl}/status`)).toPass({
    timeout: DRIVER_STARTUP_TIMEOUT_MS,
  });
  const { sessionId } = await sendCommand<{ sessionId: string }>("POST", `${driverUrl}/session`, {
    capabilities: {
      alwaysMatch: {
        timeouts: { script: SCRIPT_TIMEOUT_MS },
        "webkitgtk:browserOptions": browserOptions,
      },
    },
  });
  const sessionUrl = `${driverUrl}/session/${sessionId}`;
  const post = <Value>(command: string, body: object) =>
    sendCommand<Value>("POST", `${sessionUrl}/${command}`, body);
  // The first window stays open, since closing the last one ends the session.
  const firstWindow = await sendCommand<string>("GET", `${sessionUrl}/window`);

  return {
    name: "WebKit",
    processId,
    async openTab(url) {
      const { handle } = await post<{ handle: string }>("window/new", { type: "window" });
      await post("window", { handle });
      await post("url", { url });
      return {
        evaluate: (expression) =>
          post("execute/sync", { script: `return (${expression});`, args: [] }),
        async close() {
          await sendCommand("DELETE", `${sessionUrl}/window`);
          await post("window", { handle: firstWindow });
        },
      };
    },
    async close() {
      await sendCommand("DELETE", sessionUrl);
      process.off("exit", stopDriver);
      stopDriver();
    },
  };
}
