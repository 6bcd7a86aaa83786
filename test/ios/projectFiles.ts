import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const PROJECT_ROOT = path.join(__dirname, "../..");
export const MODULE_DIRECTORY = path.join(PROJECT_ROOT, "modules/system-services");

export function readText(...segments: string[]): string {
  return readFileSync(path.join(...segments), "utf8");
}

/** Returns the absolute path of every Swift file under `directory`. */
export function listSwiftFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((name) => name.endsWith(".swift"))
    .map((name) => path.join(directory, name));
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? "");
}

/** Runs one of Expo's command-line tools offline, and returns its standard output. */
export function runExpoTool(name: string, commandArguments: string[], cwd = PROJECT_ROOT): string {
  return execFileSync(path.join(PROJECT_ROOT, "node_modules/.bin", name), commandArguments, {
    cwd,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}
