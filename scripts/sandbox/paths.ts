import path from "node:path";

export const PROJECT_ROOT = path.resolve(__dirname, "../..");
export const SANDBOX_PAGE_PATH = path.join(PROJECT_ROOT, "sandbox/build/runner.html");
export const PYODIDE_DIRECTORY = path.dirname(require.resolve("pyodide/package.json"));
