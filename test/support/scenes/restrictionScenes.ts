import { EMPTY_SELECTION } from "@/domain/restrictions";

import type { Scene } from "./scene";
import {
  createAppTokens,
  DOWNGRADED_USER,
  FIFTY_APPS,
  NEW_USER,
  PLUS_USER,
  revokeAuthorization,
  TWO_APPS,
} from "./setups";

const RESTRICTIONS = /^Restrictions/;
const CHOOSE_APPS = /^Choose apps/;
const openRestrictions = (app) => app.pressButtons(RESTRICTIONS);

async function pickDraft(app, ...names: string[]) {
  await app.pressButtons(RESTRICTIONS, CHOOSE_APPS);
  await app.pickItems(...names);
}

export const RESTRICTION_SCENES: Scene[] = [
  {
    name: "restrictions-empty",
    setup: NEW_USER,
    navigate: openRestrictions,
    expectedText: "No apps chosen",
  },
  {
    name: "restrictions-free",
    setup: TWO_APPS,
    navigate: openRestrictions,
    expectedText: /^2 of 2$/,
  },
  {
    name: "restrictions-plus",
    setup: PLUS_USER,
    navigate: openRestrictions,
    expectedText: "5 of 50",
  },
  {
    name: "restrictions-50-apps",
    setup: FIFTY_APPS,
    navigate: openRestrictions,
    expectedText: "50 of 50",
  },
  {
    name: "restrictions-downgraded",
    setup: DOWNGRADED_USER,
    navigate: openRestrictions,
    expectedText: "Everything stays locked",
  },
  {
    name: "restrictions-revoked",
    setup: [...TWO_APPS, revokeAuthorization],
    navigate: openRestrictions,
    expectedText: "Unlatch needs it to lock",
  },
  {
    name: "restrictions-app-limit",
    setup: TWO_APPS,
    navigate: (app) => pickDraft(app, "Snapshots"),
    expectedText: "Free covers 2 apps",
  },
  {
    name: "restrictions-kind-limit",
    setup: TWO_APPS,
    navigate: (app) => pickDraft(app, "Social", "forum.example"),
    expectedText: "Categories and websites need Plus",
  },
  {
    name: "restrictions-system-limit",
    setup: FIFTY_APPS,
    async navigate(app) {
      await openRestrictions(app);
      await app.page.evaluate(
        (selection) => {
          window.device.services.screenTime.pickSelection = async () => selection;
        },
        { ...EMPTY_SELECTION, appTokens: createAppTokens(51) },
      );
      await app.pressButtons(CHOOSE_APPS);
    },
    expectedText: "iPhone locks up to 50",
  },
  {
    name: "restrictions-save-refused",
    setup: TWO_APPS,
    async navigate(app) {
      await pickDraft(app, "Snapshots");
      await app.pressButtons("Save");
    },
    expectedText: "Not saved",
  },
  {
    name: "restrictions-notification-prompt",
    setup: NEW_USER,
    async navigate(app) {
      await pickDraft(app, "Clips", "Chatter");
      await app.pressButtons("Save");
    },
    expectedText: "Allow notifications",
  },
  {
    name: "restrictions-removal",
    setup: TWO_APPS,
    navigate: (app) => app.pressButtons(RESTRICTIONS, "Remove app 1", "Save"),
    expectedText: "Remove in 10",
  },
  {
    name: "restrictions-removal-downgraded",
    setup: DOWNGRADED_USER,
    navigate: (app) => app.pressButtons(RESTRICTIONS, "Remove app 5", "Remove category 1", "Save"),
    expectedText: "Stop locking these?",
  },
  {
    name: "restrictions-discard",
    setup: TWO_APPS,
    navigate: (app) => app.pressButtons(RESTRICTIONS, "Remove app 1", "Back"),
    expectedText: "Leave without saving?",
  },
];
