import * as fc from "fast-check";

import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/domain/time";
import { FREE_CHOICE, PLUS_CHOICE } from "@/test/support/storeDriver";
import type { EarnChoice } from "@/types/earnTest";
import { ITEM_TYPES } from "@/types/item";

import { FAULT_MODES, type Fault } from "./faultInjection";

function defineCommand<const Type extends string, Fields extends object>(
  type: Type,
  weight: number,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  const arbitrary = fc.record<Fields>(fields).map((values) => ({ type, ...values }));
  return { weight, arbitrary };
}

const choice = fc.constantFrom<EarnChoice>(FREE_CHOICE, FREE_CHOICE, PLUS_CHOICE, {
  subjectId: "spanish",
  level: "applied",
  length: 10,
});
const isCorrect = fc.constantFrom(true, true, true, false);
const selection = fc.record({
  appTokens: fc.subarray(["clips", "chatter", "arcade"]),
  categoryTokens: fc.constantFrom<string[]>([], [], ["social"]),
  webDomainTokens: fc.constantFrom<string[]>([], [], [], ["forum"]),
});
const durationMs = fc.oneof(
  fc.integer({ min: 1, max: 6 * MINUTE_MS }),
  fc.constantFrom(MINUTE_MS, 5 * MINUTE_MS - 3 * SECOND_MS, 31 * MINUTE_MS, DAY_MS, 11 * DAY_MS),
);

/** What the user does in the app. The app is launched first if it is not running. */
const action = fc.oneof(
  defineCommand("startTest", 2, { choice }),
  defineCommand("answer", 6, { choice, results: fc.array(isCorrect, { maxLength: 6 }) }),
  defineCommand("excludeType", 1, { itemType: fc.constantFrom(...ITEM_TYPES) }),
  defineCommand("leaveTest", 2, {}),
  defineCommand("unlock", 8, {
    /** An index into the restricted items. Past their end it selects all of them. */
    targetIndex: fc.nat(3),
    minutes: fc.constantFrom<number | "balance">(5, 5, 1, 10, 15, 30, "balance", 0, 601),
  }),
  defineCommand("endEarly", 4, {}),
  defineCommand("saveRestrictions", 2, { selection }),
  defineCommand("requestAuthorization", 2, {}),
  defineCommand("reset", 1, {}),
  defineCommand("purchase", 1, { isRestore: fc.boolean() }),
  defineCommand("study", 1, { itemIndex: fc.nat(7), isCorrect }),
  defineCommand("review", 1, { isCorrect }),
  defineCommand("changeSettings", 1, { isEnabled: fc.boolean() }),
  defineCommand("foreground", 4, {}),
);

/** What happens outside the app, whether or not it is running. */
const event = fc.oneof(
  defineCommand("wait", 8, { durationMs, missesCallback: fc.boolean() }),
  defineCommand("shiftClock", 3, { durationMs, direction: fc.constantFrom(-1, -1, 1) }),
  defineCommand("setTimeZone", 1, { utcOffsetMinutes: fc.constantFrom(-480, 0, 345, 840) }),
  defineCommand("terminate", 2, {}),
  defineCommand("reboot", 2, {}),
  defineCommand("revoke", 1, {}),
  defineCommand("setPlus", 2, { isPlus: fc.boolean() }),
  defineCommand("setOffline", 1, { isOffline: fc.boolean() }),
);

const fault = fc.record<Fault>({
  mode: fc.constantFrom(...FAULT_MODES),
  scope: fc.constantFrom("any", "storage", "screenTime"),
  callIndex: fc.oneof(fc.nat(1), fc.nat(6), fc.nat(30)),
});

const step = fc.oneof(
  defineCommand("actions", 2, {
    /** Two actions start in the same tick. */
    actions: fc.oneof(
      { weight: 6, arbitrary: action.map((first) => [first]) },
      { weight: 1, arbitrary: action.map((first) => [first, first]) },
      { weight: 2, arbitrary: fc.array(action, { minLength: 2, maxLength: 2 }) },
    ),
    fault: fc.option(fault, { freq: 2 }),
    /** Whether iOS reports `notDetermined` during this step, if the step launches the app. */
    isColdStart: fc.constantFrom(false, false, true),
  }),
  defineCommand("event", 1, { event }),
);

export const stepsArbitrary = fc.array(step, { minLength: 1, maxLength: 24, size: "max" });

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Action = ValueOf<typeof action>;
export type DeviceEvent = ValueOf<typeof event>;
export type Step = ValueOf<typeof step>;
