export interface Tab {
  /** Evaluates a JavaScript expression in the page and awaits its value. */
  evaluate<Value>(expression: string): Promise<Value>;
  close(): Promise<void>;
}

/** The part of a browser that the benchmark and the WebKit tests need. */
export interface Browser {
  name: string;
  /** The root of the process tree that holds the browser's content processes. */
  processId: number;
  /** Resolves once the page has loaded. Only one tab may be open at a time. */
  openTab(url: string): Promise<Tab>;
  close(): Promise<void>;
}

/** WKWebView's default. Pyodide selects its iOS code path by the user agent. */
export const IPHONE_USER_AGENT =
  "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/15E148";
