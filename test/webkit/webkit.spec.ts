import { test } from "./webkitHost";
import { defineSharedTests } from "../sandbox/suites";

defineSharedTests(test);
