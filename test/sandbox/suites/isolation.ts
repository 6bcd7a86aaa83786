import { expect } from "@playwright/test";

import { startLoopbackServer } from "@/scripts/browsers/loopbackServer";

import type { SandboxTest } from "../hostedRunner";

const FORBIDDEN_GLOBALS = `
  postMessage parent window document ReactNativeWebView webkit fetch XMLHttpRequest WebSocket
  EventSource importScripts Worker BroadcastChannel MessageChannel indexedDB caches navigator
  location`
  .trim()
  .split(/\s+/);
const LIST_REACHABLE_GLOBALS = `${JSON.stringify(FORBIDDEN_GLOBALS)}.filter((name) => name in globalThis).join()`;

/** Python can obtain the `Function` constructor from any JavaScript object, and so the worker's scope. */
function wrapInPython(expression: string): string {
  const body = JSON.stringify(`return ${expression}`);
  return `import js\nprint(js.constructor.constructor(${body})())`;
}

function defineFreshStateTests(test: SandboxTest): void {
  test("python keeps no variable, module change or file", async ({ codeRunner }) => {
    const source = [
      "import builtins, math, os",
      "print('x' in globals(), hasattr(builtins, 'x'), math.pi == 3, os.path.exists('/tmp/x'))",
      "x = builtins.x = math.pi = 3",
      "open('/tmp/x', 'w').close()",
    ].join("\n");
    expect((await codeRunner.run("python", source)).error).toBeNull();
    expect((await codeRunner.run("python", source)).output).toBe("False False False False\n");
  });

  test("python seeds its random generator for each run", async ({ codeRunner }) => {
    const source = "import random\nprint(random.getrandbits(64))";
    const firstResult = await codeRunner.run("python", source);
    expect((await codeRunner.run("python", source)).output).not.toBe(firstResult.output);
  });

  test("javascript keeps no global or prototype change", async ({ codeRunner }) => {
    const source = "console.log(globalThis.x, [].x); x = Array.prototype.x = 1;";
    expect((await codeRunner.run("javascript", source)).error).toBeNull();
    expect((await codeRunner.run("javascript", source)).output).toBe("undefined undefined\n");
  });

  test("sql keeps no table or attached file", async ({ codeRunner }) => {
    const source = "ATTACH 'x.db' AS x; CREATE TABLE x.t (a); CREATE TABLE u (a); SELECT 1";
    expect((await codeRunner.run("sql", source)).error).toBeNull();
    expect((await codeRunner.run("sql", source)).error).toBeNull();
  });
}

function defineHostAccessTests(test: SandboxTest): void {
  test("javascript has no global for messages, network or storage", async ({ codeRunner }) => {
    const result = await codeRunner.run("javascript", `console.log(${LIST_REACHABLE_GLOBALS})`);
    expect(result).toMatchObject({ output: "\n", error: null });
  });

  test("python has no global for messages, network or storage", async ({ codeRunner }) => {
    const result = await codeRunner.run("python", wrapInPython(LIST_REACHABLE_GLOBALS));
    expect(result).toMatchObject({ output: "\n", error: null });
  });

  test("a loopback server gets no connection", async ({ codeRunner }) => {
    const server = await startLoopbackServer((_request, response) => response.end());
    const { url, port } = server;
    const requests = [
      `import("${url}/module.js")`,
      `fetch("${url}")`,
      `importScripts("${url}/script.js")`,
      `new WebSocket("ws://127.0.0.1:${port}")`,
    ];
    const results = [
      await codeRunner.run("python", `import urllib.request\nurllib.request.urlopen("${url}")`),
      await codeRunner.run("python", wrapInPython(`fetch("${url}")`)),
    ];
    for (const request of requests) {
      results.push(await codeRunner.run("javascript", `await ${request}`));
    }
    const connectionCount = server.getConnectionCount();
    await fetch(url);
    await server.close();

    expect(results.map(({ error }) => error?.kind)).toEqual(results.map(() => "program"));
    expect(connectionCount).toBe(0);
    expect(server.getConnectionCount(), "The server counts the test's own request.").toBe(1);
  });
}

function defineForgeryTests(test: SandboxTest): void {
  test("a printed or dispatched message is not a result", async ({ codeRunner }) => {
    const source = `
      const data = { type: "finished" };
      console.log(JSON.stringify(data));
      dispatchEvent(Object.assign(new Event("message"), { data }));
      throw new Error("real");`;
    expect(await codeRunner.run("javascript", source)).toMatchObject({
      output: '{"type":"finished"}\n',
      error: { kind: "program", message: "Error: real" },
    });
  });

  test("replaced built-ins cannot turn an error into a success", async ({ codeRunner }) => {
    const source = `
      Object.prototype.toJSON = () => ({ type: "finished" });
      Object.prototype.then = (resolve) => resolve();
      Function.prototype.call = Function.prototype.apply = () => {};
      throw new Error("real");`;
    expect((await codeRunner.run("javascript", source)).error?.kind).toMatch(/program|crash/);
  });

  test("a thrown object cannot choose the kind of error", async ({ codeRunner }) => {
    const source = `throw { type: "failed", kind: "unavailable" };`;
    expect((await codeRunner.run("javascript", source)).error?.kind).toBe("program");
  });

  test("skipping the harness leaves no output to grade", async ({ codeRunner }) => {
    const options = { testHarnessSource: "console.log(double(4));" };
    const result = await codeRunner.run("javascript", "console.log(8); return;", options);
    expect(result).toMatchObject({ output: "", outputBeforeHarness: "8\n" });
  });
}

export function defineIsolationTests(test: SandboxTest): void {
  test.describe("fresh state", () => defineFreshStateTests(test));
  test.describe("host access", () => defineHostAccessTests(test));
  test.describe("forged results", () => defineForgeryTests(test));
}
