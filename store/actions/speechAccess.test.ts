import { setUpStore } from "@/test/support/storeHarness";

test.each([
  ["undetermined", true, null, "needsPermission"],
  ["denied", true, true, "permissionDenied"],
  ["granted", true, false, "granted"],
  ["granted", false, null, "needsConsent"],
  ["granted", false, true, "granted"],
  ["granted", false, false, "consentDenied"],
])(
  "permission %s, on-device support %p and consent %p give %s",
  async (permission, supportsOnDevice, hasConsent, expected) => {
    const app = await setUpStore();
    Object.assign(app.device.state.speech, { permission, supportsOnDevice });
    if (hasConsent !== null) await app.actions.setSpeechNetworkConsent("fr-FR", hasConsent);
    await app.relaunch();
    expect(await app.actions.getSpeechAccess("fr-FR")).toBe(expected);
  },
);
