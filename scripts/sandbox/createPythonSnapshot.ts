import { readFile } from "node:fs/promises";
import path from "node:path";

import { loadPyodide } from "pyodide";

import { PROJECT_ROOT, PYODIDE_DIRECTORY } from "./paths";

/** The standard library ships as source, so compiling these during a run would use its 5 seconds. */
const PRELOADED_MODULES = `
  bisect, collections, contextlib, copy, csv, dataclasses, datetime, decimal, enum, fractions,
  functools, heapq, itertools, json, math, operator, pathlib, re, statistics, string, textwrap, typing`;

/** Returns the memory of a started CPython that has imported python_runner.py. */
export async function createPythonSnapshot(): Promise<Uint8Array> {
  const pyodide = await loadPyodide({
    indexURL: PYODIDE_DIRECTORY,
    jsglobals: {},
    // A fixed seed gives a set of strings the same order in every build.
    env: { PYTHONHASHSEED: "0" },
    _makeSnapshot: true,
  });
  const runnerPath = path.join(PROJECT_ROOT, "sandbox/interpreters/python_runner.py");
  pyodide.FS.writeFile("python_runner.py", await readFile(runnerPath));
  pyodide.runPython(`import python_runner, ${PRELOADED_MODULES.replace(/\s+/g, " ")}`);
  return pyodide.makeMemorySnapshot();
}
