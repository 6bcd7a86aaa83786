import type { SandboxTest } from "../hostedRunner";
import { defineErrorTests } from "./errors";
import { defineIsolationTests } from "./isolation";
import { defineLimitTests } from "./limits";
import { defineResultTests } from "./results";

/** Defines the tests that run in both Chromium and WebKit. */
export function defineSharedTests(test: SandboxTest): void {
  defineResultTests(test);
  defineErrorTests(test);
  defineLimitTests(test);
  defineIsolationTests(test);
}
