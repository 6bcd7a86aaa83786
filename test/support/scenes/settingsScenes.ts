import { DAY_MS } from "@/domain/time";

import { advanceClock, grantPlus, setFakeState, type SetupStep } from "../browserState";
import type { Scene } from "./scene";
import { FREE_USER, PLUS_USER, RUNNING_UNLOCK } from "./setups";

const FREE_PLAN = /^Free plan/;
const PLUS_PLAN = /^Unlatch Plus/;

const enableNotifications: SetupStep = ({ actions }) => actions.setNotificationsEnabled(true);
const goOffline: SetupStep = (phone) => phone.setAirplaneMode(true);
const setBilling = (fields: object) => [...FREE_USER, setFakeState("billing", fields)];
const PAID_USER = [...setBilling({ isTrialEligible: false }), grantPlus];

/** Returns a `navigate` function that opens the Settings tab and presses `buttonNames`. */
function openSettings(...buttonNames: (string | RegExp)[]) {
  return async (app) => {
    await app.openTab("Settings");
    await app.pressButtons(...buttonNames);
  };
}

const openPaywall = openSettings(FREE_PLAN);
const subscribe = openSettings(FREE_PLAN, "Subscribe");

export const SETTINGS_SCENES: Scene[] = [
  { name: "settings-free", setup: FREE_USER, navigate: openSettings(), expectedText: "Free plan" },
  {
    name: "settings-plus",
    setup: [...PLUS_USER, enableNotifications],
    navigate: openSettings(),
    expectedText: "Free trial ends",
  },
  {
    name: "settings-notifications-denied",
    setup: [...FREE_USER, setFakeState("notifications", { permission: "denied" })],
    navigate: openSettings(),
    expectedText: "Off in iOS Settings",
  },
  {
    name: "settings-reset",
    setup: FREE_USER,
    navigate: openSettings(/^Reset progress/),
    expectedText: "Reset progress?",
  },
  {
    name: "settings-reset-during-unlock",
    setup: RUNNING_UNLOCK,
    navigate: openSettings(/^Reset progress/),
    expectedText: "Your running unlock ends now",
  },
  {
    name: "settings-reset-done",
    setup: FREE_USER,
    navigate: openSettings(/^Reset progress/, "Reset everything"),
    expectedText: "Your progress has been reset",
  },
  {
    name: "privacy",
    setup: FREE_USER,
    navigate: openSettings(/^Privacy/),
    expectedText: "Stays on this iPhone",
  },
  {
    name: "privacy-speech-consent",
    setup: [...FREE_USER, ({ actions }) => actions.setSpeechNetworkConsent("fr-FR", true)],
    navigate: openSettings(/^Privacy/),
    expectedText: "Send recordings to Apple",
    isScrolledToEnd: true,
  },
  {
    name: "licenses",
    setup: FREE_USER,
    navigate: openSettings(/^Licenses/),
    expectedText: "open-source work",
  },
  {
    name: "licenses-notice",
    setup: FREE_USER,
    navigate: openSettings(/^Licenses/, /^Inter/),
    expectedText: "The Inter Project Authors",
  },
];

export const PLAN_SCENES: Scene[] = [
  {
    name: "plan-loading",
    setup: setBilling({ slow: true }),
    navigate: openPaywall,
    expectedText: "Learn deeper",
  },
  { name: "plan-trial", setup: FREE_USER, navigate: openPaywall, expectedText: "7 days free" },
  {
    name: "plan-trial-reminder",
    setup: [...FREE_USER, enableNotifications],
    navigate: openPaywall,
    expectedText: /^Reminder$/,
  },
  {
    name: "plan-no-trial",
    setup: setBilling({ isTrialEligible: false }),
    navigate: openPaywall,
    expectedText: /^\$29\.99 a year/,
  },
  {
    name: "plan-unavailable",
    setup: [...FREE_USER, goOffline],
    navigate: openPaywall,
    expectedText: "Store unavailable",
  },
  {
    name: "plan-purchasing",
    setup: FREE_USER,
    async navigate(app) {
      await openPaywall(app);
      await app.expectText("7 days free");
      await app.page.evaluate(() => (window.device.state.billing.slow = true));
      await app.pressButtons("Subscribe");
    },
    expectedText: "Subscribe",
  },
  {
    name: "plan-pending",
    setup: setBilling({ sheetAnswer: "askToBuy" }),
    navigate: subscribe,
    expectedText: "waiting for approval",
  },
  {
    name: "plan-refused",
    setup: setBilling({ refuse: true }),
    navigate: subscribe,
    expectedText: "didn’t accept the purchase",
  },
  {
    name: "plan-cancelled",
    setup: setBilling({ sheetAnswer: "cancel" }),
    navigate: subscribe,
    expectedText: "You haven’t been charged",
  },
  {
    name: "plan-purchased",
    setup: FREE_USER,
    navigate: subscribe,
    expectedText: "Welcome to Unlatch Plus",
  },
  {
    name: "plan-restored",
    setup: [
      ...FREE_USER,
      ({ services }) => services.billing.grantPlus(),
      setFakeState("billing", { isSynchronized: false }),
    ],
    navigate: openSettings(FREE_PLAN, "Restore"),
    expectedText: "Unlatch Plus is restored",
  },
  {
    name: "plan-nothing-to-restore",
    setup: FREE_USER,
    navigate: openSettings(FREE_PLAN, "Restore"),
    expectedText: "no Unlatch Plus to restore",
  },
  {
    name: "plan-plus-trial",
    setup: PLUS_USER,
    navigate: openSettings(PLUS_PLAN),
    expectedText: "Manage subscription",
  },
  {
    name: "plan-plus-renewing",
    setup: PAID_USER,
    navigate: openSettings(PLUS_PLAN),
    expectedText: "Manage subscription",
  },
  {
    name: "plan-plus-ending",
    setup: PAID_USER,
    navigate: openSettings(PLUS_PLAN, "Manage subscription"),
    expectedText: /^Ends /,
  },
  {
    name: "plan-plus-offline-grace",
    setup: [...PLUS_USER, goOffline, advanceClock(8 * DAY_MS)],
    navigate: openSettings(PLUS_PLAN),
    expectedText: "Go online to confirm",
  },
];
