import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useColorScheme, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ToastProvider } from "@/components/ui/ToastProvider";
import { FONT_FILES } from "@/constants/fontFiles";
import { DARK_COLORS, LIGHT_COLORS } from "@/constants/theme";
import { ColorsContext } from "@/context/ColorsContext";
import { ReduceMotionProvider } from "@/context/ReduceMotionProvider";
import { ServicesContext } from "@/context/ServicesContext";
import type { Services } from "@/services/services";

import { RecoverableNavigator } from "./launch/RecoverableNavigator";
import { StoreGate } from "./launch/StoreGate";

/** The entry point provides the safe-area insets and the font scale above this component. */
export function App({ services }: { services: Services }) {
  const colors = useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const { SandboxHost } = services.views;
  const rootStyle = { flex: 1, backgroundColor: colors.background };

  if (!areFontsLoaded && !fontError) return <View style={rootStyle} />;
  return (
    <GestureHandlerRootView style={rootStyle}>
      <ServicesContext value={services}>
        <ColorsContext value={colors}>
          <ReduceMotionProvider>
            <ToastProvider>
              <StoreGate>
                <RecoverableNavigator />
              </StoreGate>
            </ToastProvider>
          </ReduceMotionProvider>
        </ColorsContext>
      </ServicesContext>
      <SandboxHost />
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}
