import { AppState, Linking } from "react-native";

import type { ScreenTimeModule } from "@/modules/system-services/types";

import type { Application } from "../application";
import { translateErrors } from "./nativeErrors";

export function createApplication(screenTimeModule: ScreenTimeModule): Application {
  return {
    subscribeToForeground(listener) {
      const subscriptions = [
        AppState.addEventListener("change", (state) => {
          if (state === "active") listener();
        }),
        // iOS can deliver the tap on the shield's notification after the app has become active.
        screenTimeModule.addListener("onEarnRequest", () => listener()),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    getInitialUrl: () => translateErrors(Linking.getInitialURL()),
    subscribeToUrl(listener) {
      const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openUrl: (url) => translateErrors(Linking.openURL(url)),
    openSettings: () => translateErrors(Linking.openSettings()),
  };
}
