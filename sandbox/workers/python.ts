import { loadPyodide } from "pyodide";
import "pyodide/pyodide.asm.js";
import lockFile from "pyodide/pyodide-lock.json";

import { createPythonInterpreter } from "../interpreters/python";
import { unpackSnapshot } from "../packedSnapshot";
import type { WorkerAssets } from "../protocol";
import { provideWasmFiles } from "./provideWasmFiles";
import { serveInterpreter } from "./serveInterpreter";

serveInterpreter(async ({ module, snapshotParts, standardLibrary }: WorkerAssets["python"]) => {
  provideWasmFiles(module, { "python_stdlib.zip": standardLibrary });
  const pyodide = await loadPyodide({
    indexURL: "sandbox:/",
    lockFileContents: JSON.stringify({ info: lockFile.info, packages: {} }),
    jsglobals: {},
    _loadSnapshot: unpackSnapshot(snapshotParts),
  });
  return createPythonInterpreter(pyodide);
});
