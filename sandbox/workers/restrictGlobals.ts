const MAX_WASM_MEMORY_BYTES = 256 * 1024 * 1024;
const WASM_PAGE_BYTES = 64 * 1024;

const LANGUAGE_GLOBALS = `
  AggregateError Array ArrayBuffer Atomics BigInt BigInt64Array BigUint64Array Boolean DataView Date
  Error EvalError FinalizationRegistry Float32Array Float64Array Function Infinity Int16Array
  Int32Array Int8Array Intl Iterator JSON Map Math NaN Number Object Promise Proxy RangeError
  ReferenceError Reflect RegExp Set String Symbol SyntaxError TypeError URIError Uint16Array
  Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet WebAssembly decodeURI
  decodeURIComponent encodeURI encodeURIComponent eval globalThis isFinite isNaN parseFloat parseInt
  undefined`;
/** Web APIs that have no I/O and no storage. */
const WEB_GLOBALS = `
  AbortController AbortSignal DOMException Event EventTarget TextDecoder TextEncoder URL
  URLSearchParams atob btoa clearInterval clearTimeout console crypto performance queueMicrotask
  reportError self setInterval setTimeout structuredClone`;
const ALLOWED_GLOBALS = new Set(`${LANGUAGE_GLOBALS} ${WEB_GLOBALS}`.trim().split(/\s+/));

/**
 * Deletes every global that is not allowlisted, including those on the global object's prototypes.
 * That removes the network, storage, nested workers and `postMessage`.
 */
export function restrictGlobals(): void {
  let scope: object = globalThis;
  while (scope !== EventTarget.prototype) {
    for (const name of Object.getOwnPropertyNames(scope)) {
      if (!ALLOWED_GLOBALS.has(name)) Reflect.deleteProperty(scope, name);
    }
    scope = Object.getPrototypeOf(scope);
  }
}

/** Makes allocations past `MAX_WASM_MEMORY_BYTES` fail, as `MemoryError` or `SQLITE_NOMEM`. */
export function limitWasmMemory(): void {
  const { grow } = WebAssembly.Memory.prototype;
  WebAssembly.Memory.prototype.grow = function (pageCount) {
    if (this.buffer.byteLength + pageCount * WASM_PAGE_BYTES > MAX_WASM_MEMORY_BYTES) {
      throw new RangeError(`WebAssembly memory is limited to ${MAX_WASM_MEMORY_BYTES} bytes.`);
    }
    return grow.call(this, pageCount);
  };
}
