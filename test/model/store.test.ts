import * as fc from "fast-check";

import { createTestDevice } from "@/test/support/storeDriver";

import { runSequence } from "./runSequence";
import { buildStartingState, STARTING_STATES } from "./startingStates";
import { stepsArbitrary } from "./steps";

const RUN_COUNT = Number(process.env.MODEL_RUNS ?? 1_000);
const SEED = Number(process.env.MODEL_SEED ?? 20_270_110);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 200;

/** The sample is too weak unless some sequence reaches each of these. */
const REQUIRED_LABELS = [
  "archive page",
  "charge without a lift",
  "clock change during an unlock",
  "credit cut by the cap",
  "kill",
  "missed callback",
  "refund cut by the cap",
  "reset",
  "reset during an unlock",
  "reset with archive pages",
  "revocation during an unlock",
];

test(
  "no sequence of actions, faults and kills loses a minute or leaves an app open",
  async () => {
    const deviceStates = {};
    for (const name of STARTING_STATES) deviceStates[name] = await buildStartingState(name);
    const sequenceCounts = {};

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...STARTING_STATES), stepsArbitrary, async (name, steps) => {
        const labels = await runSequence(createTestDevice(JSON.parse(deviceStates[name])), steps);
        for (const label of labels) sequenceCounts[label] = (sequenceCounts[label] ?? 0) + 1;
      }),
      { numRuns: RUN_COUNT, seed: SEED, includeErrorInReport: true },
    );

    if (process.env.MODEL_RUNS) console.info({ seed: SEED, runCount: RUN_COUNT, sequenceCounts });
    expect(Object.keys(sequenceCounts).sort()).toEqual(REQUIRED_LABELS);
  },
  TIMEOUT_MS,
);
