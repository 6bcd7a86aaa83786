import { getErrorCode } from "../serviceError";
import { createScreenTime } from "./screenTime";

test("getStatus reconciles the shield and reports the authorization", async () => {
  const unlock = { wasLifted: true, endedAt: null };
  const screenTime = createScreenTime({
    getAuthorization: async () => "approved",
    reconcileShield: async () => ({ unlock }),
  });
  expect(await screenTime.getStatus()).toEqual({ authorization: "approved", unlock });
});

test.each([
  ["notDetermined", true, "approved"],
  ["notDetermined", false, "notDetermined"],
  ["denied", true, "denied"],
])("status %s with probe result %s is reported as %s", async (status, probeResult, expected) => {
  const screenTime = createScreenTime({
    getAuthorization: async () => status,
    probeAuthorization: async () => probeResult,
    reconcileShield: async () => ({ unlock: null }),
  });
  expect((await screenTime.getStatus()).authorization).toBe(expected);
});

test("pickSelection resolves to null when the picker is cancelled", async () => {
  const screenTime = createScreenTime({ pickSelection: async () => ({ selection: null }) });
  const current = { appTokens: ["clips"], categoryTokens: [], webDomainTokens: [] };
  expect(await screenTime.pickSelection(current)).toBeNull();
});

test("a Swift error rejects as a ServiceError with its code", async () => {
  const error = Object.assign(new Error("No pending relock"), { code: "relockNotScheduled" });
  const screenTime = createScreenTime({ clearShield: () => Promise.reject(error) });
  expect(await screenTime.clearShield({ kind: "all" }).catch(getErrorCode)).toBe(
    "relockNotScheduled",
  );
});
