import { defineSharedTests } from "../sandbox/suites";
import { test } from "./webkitHost";

defineSharedTests(test);
