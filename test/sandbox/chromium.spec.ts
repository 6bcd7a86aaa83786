import { defineSharedTests } from "./suites";
import { test } from "./chromiumHost";

defineSharedTests(test);
