import { test } from "./chromiumHost";
import { defineSharedTests } from "./suites";

defineSharedTests(test);
