import { DOCUMENT_KEY, LESSONS_KEY } from "@/store/persistence/keys";
import { DOCUMENT_VERSION } from "@/types/storedDocument";

import { setFakeState } from "../browserState";
import type { Scene } from "./scene";
import { FREE_USER, NEW_USER, TWO_APPS } from "./setups";

const ALLOW_ACCESS = "Allow Screen Time access";
const UNREADABLE_DOCUMENT = [setFakeState("storage", { entries: { [DOCUMENT_KEY]: "{" } })];

export const LAUNCH_SCENES: Scene[] = [
  { name: "onboarding-welcome", setup: [], expectedText: "Earn your screen time" },
  {
    name: "onboarding-denied",
    setup: [setFakeState("screenTime", { promptAnswer: "denied" })],
    navigate: (app) => app.pressButtons(ALLOW_ACCESS),
    expectedText: "Screen Time access is off",
  },
  {
    name: "onboarding-subject",
    setup: [],
    navigate: (app) => app.pressButtons(ALLOW_ACCESS),
    expectedText: "Pick a subject",
  },
  {
    name: "onboarding-subject-selected",
    setup: [],
    async navigate(app) {
      await app.pressButtons(ALLOW_ACCESS);
      await app.selectRadio("Spanish");
    },
    expectedText: "Start with Spanish",
  },
  {
    name: "storage-unreadable",
    setup: UNREADABLE_DOCUMENT,
    expectedText: "Your data can’t be read",
  },
  {
    name: "storage-retry-failed",
    setup: UNREADABLE_DOCUMENT,
    navigate: (app) => app.pressButtons("Retry"),
    expectedText: "It still can’t be opened",
  },
  {
    name: "storage-start-fresh",
    setup: UNREADABLE_DOCUMENT,
    navigate: (app) => app.pressButtons("Start fresh"),
    expectedText: "Start fresh?",
  },
  {
    name: "storage-newer-version",
    setup: [
      setFakeState("storage", {
        entries: { [DOCUMENT_KEY]: JSON.stringify({ version: DOCUMENT_VERSION + 1 }) },
      }),
    ],
    expectedText: "Update Unlatch",
  },
  {
    name: "storage-failed",
    setup: [setFakeState("storage", { entries: { [LESSONS_KEY]: "{" }, isFull: true })],
    expectedText: "Your data didn’t open",
  },
  {
    name: "recovery",
    setup: NEW_USER,
    async navigate(app) {
      await app.openTab("Settings");
      // React throws when it renders an object as text.
      await app.page.evaluate(() => {
        window.device.services.billing.getOffers = async () => [
          { id: "yearly", period: "yearly", priceText: {} },
        ];
      });
      await app.pressButtons(/Free plan/);
    },
    expectedText: "Something went wrong",
    expectedErrors: [/React error #31/],
  },
  {
    name: "shield",
    setup: FREE_USER,
    navigate: (app) => app.openInstalledApp("Clips"),
    expectedText: "You have 14 minutes",
  },
  {
    name: "shield-balance-0",
    setup: TWO_APPS,
    navigate: (app) => app.openInstalledApp("Clips"),
    expectedText: "You have 0 minutes",
  },
];
