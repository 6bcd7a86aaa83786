import { StackActions, type NavigationContainerRef } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/hooks/useServices";
import { useStoreState } from "@/hooks/useStore";

import type { RootRoutes } from "./routes";

const EARN_URL = /^unlatch:\/\/\/?earn\/?(?:[?#].*)?$/i;

/** Opens Earn setup for the shield's button and for `unlatch://earn`. No other link is handled. */
export function useEarnRequests(
  navigation: NavigationContainerRef<RootRoutes>,
  { isReady, handlesInitialUrl }: { isReady: boolean; handlesInitialUrl: boolean },
): void {
  const { application, screenTime } = useServices();
  const hasActiveTest = useStoreState((state) => state.document.activeTest !== null);

  const openEarnSetup = useEffectEvent(() => {
    const routeNames = navigation.getRootState()?.routes.map((route) => route.name) ?? [];
    // A test from the previous process stays active until the first sync, and has no screen.
    const isTestRunning = hasActiveTest && routeNames.includes("EarnTest");
    if (!routeNames.includes("Tabs") || isTestRunning) return;
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Earn" }));
  });

  useEffect(() => {
    if (!isReady) return;

    const handleUrl = (url: string | null) => {
      if (url && EARN_URL.test(url)) openEarnSetup();
    };
    const checkShieldRequest = async () => {
      if (await screenTime.consumeEarnRequest().catch(() => false)) openEarnSetup();
    };

    void checkShieldRequest();
    if (handlesInitialUrl) void application.getInitialUrl().then(handleUrl, () => undefined);
    const unsubscribeFunctions = [
      application.subscribeToForeground(checkShieldRequest),
      application.subscribeToUrl(handleUrl),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [application, screenTime, isReady, handlesInitialUrl]);
}
