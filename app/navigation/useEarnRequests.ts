import { StackActions, type NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/hooks/useServices";

import type { RootRoutes } from "./routes";

const EARN_URL = /^unlatch:\/\/\/?earn\/?(?:[?#].*)?$/i;

/** Opens Earn setup for the shield's button and for `unlatch://earn`. No other link is handled. */
export function useEarnRequests(
  navigation: NavigationContainerRef<RootRoutes>,
  isReady: boolean,
): void {
  const { application, screenTime } = useServices();

  useEffect(() => {
    if (!isReady) return;

    const openEarnSetup = () => {
      const routeNames = navigation.getRootState()?.routes.map((route) => route.name) ?? [];
      if (!routeNames.includes("Tabs") || routeNames.includes("EarnTest")) return;
      navigation.dispatch(StackActions.popTo("Tabs", { screen: "Earn" }));
    };
    const handleUrl = (url: string | null) => {
      if (url && EARN_URL.test(url)) openEarnSetup();
    };
    const checkShieldRequest = async () => {
      if (await screenTime.consumeEarnRequest().catch(() => false)) openEarnSetup();
    };

    void checkShieldRequest();
    void application.getInitialUrl().then(handleUrl, () => undefined);
    const unsubscribeFunctions = [
      application.subscribeToForeground(checkShieldRequest),
      application.subscribeToUrl(handleUrl),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [application, screenTime, navigation, isReady]);
}
