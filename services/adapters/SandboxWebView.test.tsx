import { act, renderAsync, screen } from "@testing-library/react-native";
import { WebView } from "react-native-webview";

import { EMPTY_RESULT } from "@/sandbox/protocol";

import { createSandbox } from "./createSandbox";
import { SandboxWebView } from "./SandboxWebView";

jest.mock("react-native-webview", () => {
  const { Component } = jest.requireActual("react");
  return {
    WebView: class MockWebView extends Component {
      postMessage = jest.fn();
      render = () => null;
    },
  };
});

const PAGE_URI = "file:///Unlatch.app/runner.html";

const findWebView = () => screen.UNSAFE_queryByType(WebView);
const sendFromPage = (message) =>
  findWebView().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } });

let codeRunner;
let release;

beforeEach(async () => {
  const sandbox = createSandbox((props) => <SandboxWebView {...props} pageUri={PAGE_URI} />);
  codeRunner = sandbox.codeRunner;
  await renderAsync(<sandbox.SandboxHost />);
  await act(async () => void (release = codeRunner.acquire("sql")));
});

test("carries a run to the page and its result back", async () => {
  sendFromPage({ type: "loaded" });
  const result = codeRunner.run("sql", "SELECT 1");
  await act(async () => {});
  const [data] = findWebView().instance.postMessage.mock.lastCall;
  expect(JSON.parse(data).request).toEqual({ runtime: "sql", source: "SELECT 1" });

  sendFromPage({ type: "finished", result: { ...EMPTY_RESULT, output: "1\n" } });
  expect((await result).output).toBe("1\n");
});

test("removes the web view on release", async () => {
  expect(findWebView().props.source).toEqual({ uri: PAGE_URI });
  await act(async () => release());
  expect(findWebView()).toBeNull();
});

test("replaces the web view when its content process terminates", async () => {
  const { instance, props } = findWebView();
  await act(async () => props.onContentProcessDidTerminate());
  expect(findWebView().instance).not.toBe(instance);
});

test("refuses navigation to another origin", () => {
  const { onShouldStartLoadWithRequest } = findWebView().props;
  expect(onShouldStartLoadWithRequest({ url: PAGE_URI })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: "https://example.com/runner.html" })).toBe(false);
});
