import { EMPTY_RESULT } from "@/sandbox/protocol";
import { MAX_SOURCE_LENGTH, RUN_TIMEOUT_MS } from "@/types/runResult";

import { STARTUP_TIMEOUT_MS } from "./pageConnection";
import { createSandboxRunner, MAX_IDLE_REMOUNTS } from "./sandboxRunner";

const advanceTime = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const createResult = (output, error = null) => ({ ...EMPTY_RESULT, output, error });

let runner;
let codeRunner;

/** Plays the mounted page: it reports that it has loaded and records the host's messages. */
function loadPage() {
  const endpoint = runner.getPage();
  const hostMessages = [];
  const send = (message) =>
    endpoint.receiveMessage(JSON.stringify(message), (data) => hostMessages.push(JSON.parse(data)));
  send({ type: "loaded" });
  return {
    endpoint,
    hostMessages,
    send,
    listSources: () => hostMessages.flatMap(({ request }) => request?.source ?? []),
    finish: (result) => send({ type: "finished", result }),
  };
}

async function requestRun(source = "print(1)", options = undefined) {
  const onResult = jest.fn();
  codeRunner.run("python", source, options).then(onResult);
  await advanceTime();
  return async () => {
    await advanceTime();
    return onResult.mock.lastCall?.[0];
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  runner = createSandboxRunner();
  codeRunner = runner.codeRunner;
});

describe("mounting", () => {
  test("mounts no page before the first acquisition", () => {
    expect(runner.getPage()).toBeNull();
  });

  test("prepares the acquired runtimes once the page has loaded", () => {
    codeRunner.acquire("python");
    codeRunner.acquire("sql");
    expect(loadPage().hostMessages).toEqual([
      { type: "prepare", runtime: "python" },
      { type: "prepare", runtime: "sql" },
    ]);
  });

  test("unmounts when the last caller releases, and counts a repeated release once", () => {
    const releaseFirst = codeRunner.acquire("python");
    const releaseSecond = codeRunner.acquire("python");
    releaseFirst();
    releaseFirst();
    expect(runner.getPage()).not.toBeNull();
    releaseSecond();
    expect(runner.getPage()).toBeNull();
  });

  test("keeps the page mounted for a run that outlives its acquisition", async () => {
    const release = codeRunner.acquire("python");
    const getResult = await requestRun();
    release();
    loadPage().finish(createResult("1\n"));
    expect(await getResult()).toEqual(createResult("1\n"));
    expect(runner.getPage()).toBeNull();
  });

  test("refuses long source without mounting a page", async () => {
    const getResult = await requestRun("x".repeat(MAX_SOURCE_LENGTH + 1));
    expect((await getResult()).error.kind).toBe("sourceTooLong");
    expect(runner.getPage()).toBeNull();
  });
});

describe("with an acquired page", () => {
  let page;

  beforeEach(() => {
    codeRunner.acquire("python");
    page = loadPage();
  });

  test("sends the source and options as data", async () => {
    await requestRun("`</script>'\"", { testHarnessSource: "f()" });
    expect(page.hostMessages.at(-1)).toEqual({
      type: "run",
      request: { runtime: "python", source: "`</script>'\"", testHarnessSource: "f()" },
    });
  });

  test("sends a run only after the previous one has finished", async () => {
    await requestRun("first");
    await requestRun("second");
    expect(page.listSources()).toEqual(["first"]);
    page.finish(createResult(""));
    await advanceTime();
    expect(page.listSources()).toEqual(["first", "second"]);
  });

  test("counts the timeout from the start of the learner's code", async () => {
    const getResult = await requestRun();
    await advanceTime(STARTUP_TIMEOUT_MS - 1);
    page.send({ type: "started" });
    await advanceTime(RUN_TIMEOUT_MS - 1);
    expect(await getResult()).toBeUndefined();
    await advanceTime(1);
    expect((await getResult()).error.kind).toBe("timeout");
  });

  test("returns the output that precedes a timeout", async () => {
    const getResult = await requestRun();
    page.send({ type: "started" });
    page.send({ type: "progress", result: createResult("before") });
    await advanceTime(RUN_TIMEOUT_MS);
    expect((await getResult()).output).toBe("before");
  });

  test("after a timeout, runs on a new page and ignores the old one", async () => {
    await requestRun();
    page.send({ type: "started" });
    await advanceTime(RUN_TIMEOUT_MS);
    const getResult = await requestRun();
    page.finish(createResult("stale"));
    page.endpoint.reportTermination();
    loadPage().finish(createResult("fresh"));
    expect(await getResult()).toEqual(createResult("fresh"));
  });

  test("reports a start-up timeout as unavailable", async () => {
    const getResult = await requestRun();
    await advanceTime(STARTUP_TIMEOUT_MS);
    expect((await getResult()).error.kind).toBe("unavailable");
  });

  test("reports a termination before the code starts as unavailable", async () => {
    const getResult = await requestRun();
    page.endpoint.reportTermination();
    expect((await getResult()).error.kind).toBe("unavailable");
  });

  test("reports a termination after the code starts as a crash", async () => {
    const getResult = await requestRun();
    page.send({ type: "started" });
    page.endpoint.reportTermination();
    expect((await getResult()).error.kind).toBe("crash");
  });

  test.each(["crash", "outputLimit", "unavailable"])("remounts after %s", async (kind) => {
    await requestRun();
    page.finish(createResult("", { kind, message: "", line: null }));
    await advanceTime();
    expect(runner.getPage().id).not.toBe(page.endpoint.id);
    expect(loadPage().hostMessages).toContainEqual({ type: "prepare", runtime: "python" });
  });

  test("keeps the page, and no timer, after a program error", async () => {
    await requestRun();
    page.send({ type: "started" });
    page.finish(createResult("", { kind: "program", message: "NameError", line: 1 }));
    await advanceTime();
    expect(runner.getPage()).toBe(page.endpoint);
    expect(jest.getTimerCount()).toBe(0);
  });

  test("remounts a page that terminates while idle", () => {
    page.endpoint.reportTermination();
    expect(runner.getPage().id).not.toBe(page.endpoint.id);
  });

  test("stops remounting a page that keeps terminating, until the next run", async () => {
    for (let count = 0; count <= MAX_IDLE_REMOUNTS; count++) runner.getPage().reportTermination();
    expect(runner.getPage()).toBeNull();
    const getResult = await requestRun();
    loadPage().finish(createResult("1\n"));
    expect(await getResult()).toEqual(createResult("1\n"));
  });
});
