import { LESSONS_KEY } from "@/store/persistence/keys";

import { answerTest, earnBalance, setFakeState, unlockAll } from "../browserState";
import type { Scene } from "./scene";
import {
  DOWNGRADED_USER,
  FIFTY_APPS,
  FREE_USER,
  FULL_BALANCE,
  NEW_USER,
  PLUS_USER,
  revokeAuthorization,
  RUNNING_UNLOCK,
  TWO_APPS,
  WEEK_OF_USE,
} from "./setups";

const ONE_MINUTE = [...TWO_APPS, earnBalance(1)];
const openUnlockSheet = (app) => app.pressButtons("Unlock");

export const HOME_SCENES: Scene[] = [
  { name: "home-empty", setup: NEW_USER, expectedText: "Choose apps to restrict" },
  { name: "home", setup: WEEK_OF_USE, expectedText: "7-day streak" },
  { name: "home-plus", setup: PLUS_USER, expectedText: "5 apps · 1 category" },
  { name: "home-downgraded", setup: DOWNGRADED_USER, expectedText: "5 apps · 1 category" },
  { name: "home-balance-0", setup: TWO_APPS, expectedText: "Take a test to earn minutes" },
  { name: "home-balance-1", setup: ONE_MINUTE, expectedText: "+1 earned today" },
  { name: "home-balance-600", setup: FULL_BALANCE, expectedText: "Your balance is full" },
  { name: "home-50-apps", setup: FIFTY_APPS, expectedText: "50 apps", isScrolledToEnd: true },
  { name: "home-countdown", setup: RUNNING_UNLOCK, expectedText: "7:42" },
  {
    name: "home-countdown-600",
    setup: [...FULL_BALANCE, unlockAll(600)],
    expectedText: "get 600 minutes back",
  },
  {
    name: "home-ended-early",
    setup: RUNNING_UNLOCK,
    navigate: (app) => app.pressButtons("End early"),
    expectedText: "You got 7 minutes back",
  },
  {
    name: "home-banner-revoked",
    setup: [...FREE_USER, revokeAuthorization],
    expectedText: "Screen Time access is off",
  },
  {
    name: "home-banner-choose-again",
    setup: [...FREE_USER, revokeAuthorization, ({ actions }) => actions.requestAuthorization()],
    expectedText: "Choose your apps again",
  },
  {
    name: "home-banner-storage-failed",
    setup: [...FREE_USER, answerTest([true]), setFakeState("storage", { isFull: true })],
    expectedText: "Your minutes couldn’t be updated",
  },
  {
    name: "home-banner-sync-failed",
    setup: FREE_USER,
    async navigate(app) {
      await app.expectText("Your balance");
      await app.page.evaluate(() => {
        const { screenTime, application } = window.device.services;
        screenTime.getStatus = () => Promise.reject(new Error("getStatus failed."));
        application.enterForeground();
      });
    },
    expectedText: "Your locks couldn’t be checked",
  },
  {
    name: "home-banner-damaged-progress",
    setup: [...FREE_USER, ({ services }) => services.storage.write(LESSONS_KEY, "{")],
    expectedText: "Some progress couldn’t be read",
  },
  {
    name: "unlock",
    setup: FREE_USER,
    navigate: openUnlockSheet,
    expectedText: "Unlock for 5 minutes",
  },
  {
    name: "unlock-one-app",
    setup: PLUS_USER,
    async navigate(app) {
      await openUnlockSheet(app);
      await app.selectRadio("Only app 1");
      await app.selectRadio("10 minutes");
    },
    expectedText: "Unlock for 10 minutes",
  },
  {
    name: "unlock-category",
    setup: PLUS_USER,
    async navigate(app) {
      await openUnlockSheet(app);
      await app.selectRadio("Only category 1");
    },
    expectedText: "Anything you also picked by itself stays locked",
  },
  {
    name: "unlock-balance-1",
    setup: ONE_MINUTE,
    navigate: openUnlockSheet,
    expectedText: "Unlock for 1 minute",
  },
  {
    name: "unlock-balance-600",
    setup: FULL_BALANCE,
    async navigate(app) {
      await openUnlockSheet(app);
      await app.selectRadio(/^Whole balance/);
    },
    expectedText: "Unlock for 600 minutes",
  },
  { name: "unlock-50-apps", setup: FIFTY_APPS, navigate: openUnlockSheet, expectedText: "App 50" },
  {
    name: "unlock-failed",
    setup: [...FREE_USER, setFakeState("screenTime", { failsToSchedule: true })],
    navigate: (app) => app.pressButtons("Unlock", "Unlock for 5 minutes"),
    expectedText: "The lock timer couldn’t be set",
  },
];
