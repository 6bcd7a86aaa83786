/**
 * Makes an Emscripten loader use the page's assets. `fetch` answers from `files`, by file name, and
 * streaming instantiation uses `module`, which the page compiles once for all workers.
 */
export function provideWasmFiles(
  module: WebAssembly.Module,
  files: Record<string, ArrayBuffer> = {},
): void {
  globalThis.fetch = async (url) => new Response(files[String(url).replace(/.*\//, "")]);
  WebAssembly.instantiateStreaming = async (_response, imports) => ({
    module,
    instance: await WebAssembly.instantiate(module, imports),
  });
}
