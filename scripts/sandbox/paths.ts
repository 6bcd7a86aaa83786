import path from "node:path";
import { pathToFileURL } from "node:url";

export const PROJECT_ROOT = path.resolve(__dirname, "../..");
export const SANDBOX_PAGE_PATH = path.join(PROJECT_ROOT, "sandbox/build/runner.html");
export const SANDBOX_PAGE_URL = pathToFileURL(SANDBOX_PAGE_PATH).href;
export const PYODIDE_DIRECTORY = path.dirname(require.resolve("pyodide/package.json"));
