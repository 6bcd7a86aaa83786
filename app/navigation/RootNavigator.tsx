import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from "@react-navigation/native";
import { useState } from "react";

import { DARK_COLORS, type Colors } from "@/constants/theme";
import { useStoreState } from "@/hooks/useStore";
import { useColors } from "@/hooks/useTheme";

import { createStackNavigator } from "./createStackNavigator";
import type { RootRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";
import { useEarnRequests } from "./useEarnRequests";
import { EarnResultScreen } from "../earn/EarnResultScreen";
import { EarnTestScreen } from "../earn/EarnTestScreen";
import { LessonScreen } from "../learn/LessonScreen";
import { OnboardingScreen } from "../onboarding/OnboardingScreen";
import { PlanScreen } from "../plan/PlanScreen";
import { ReviewScreen } from "../progress/ReviewScreen";
import { RestrictionsScreen } from "../restrictions/RestrictionsScreen";
import { LicensesScreen } from "../settings/LicensesScreen";
import { PrivacyScreen } from "../settings/PrivacyScreen";

const Stack = createStackNavigator<RootRoutes>();

function buildNavigationTheme(colors: Colors): Theme {
  const { primary, background, surface, text, border } = colors;
  return {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: { ...DefaultTheme.colors, primary, background, card: surface, text, border },
  };
}

export function RootNavigator({ handlesInitialUrl }: { handlesInitialUrl: boolean }) {
  const theme = buildNavigationTheme(useColors());
  const isOnboarded = useStoreState((state) => state.document.settings.isOnboarded);
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  useEarnRequests(navigation, { isReady, handlesInitialUrl });

  return (
    <NavigationContainer ref={navigation} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Restrictions" component={RestrictionsScreen} />
            <Stack.Screen name="EarnTest" component={EarnTestScreen} />
            <Stack.Screen name="EarnResult" component={EarnResultScreen} />
            <Stack.Screen name="Lesson" component={LessonScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="Plan" component={PlanScreen} options={{ presentation: "modal" }} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
