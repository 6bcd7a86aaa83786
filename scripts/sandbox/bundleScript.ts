import { build } from "esbuild";

import { PROJECT_ROOT } from "./paths";

/** Bundles `entryPoint`, a path from the project root, into a classic script for iOS 16.4. */
export async function bundleScript(entryPoint: string): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [entryPoint],
    bundle: true,
    write: false,
    minify: true,
    format: "iife",
    target: "safari16.4",
    // Strict mode also hides the sandbox's functions from `caller` in the learner's code.
    banner: { js: '"use strict";' },
    // Pyodide imports these only when it runs in Node.
    external: ["node:*", "ws", "fs", "path", "crypto", "url", "child_process"],
    // sqlite-wasm resolves the URL of its module against this.
    define: { "import.meta.url": '"sandbox:/"' },
  });
  return outputFiles.map((file) => file.text).join("");
}
