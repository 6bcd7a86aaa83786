import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ToastProvider } from "@/components/ui/ToastProvider";
import { FONT_FILES } from "@/constants/fontFiles";
import { ReduceMotionProvider } from "@/context/ReduceMotionProvider";
import { ServicesContext } from "@/context/ServicesContext";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Services } from "@/services/services";

import { RecoverableNavigator } from "./launch/RecoverableNavigator";
import { StoreGate } from "./launch/StoreGate";

/** The entry point provides the safe-area insets and the font scale above this component. */
export function App({ services }: { services: Services }) {
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const { SandboxHost } = services.views;

  if (!areFontsLoaded && !fontError) return <View style={styles.root} />;
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <ReduceMotionProvider>
          <ToastProvider>
            <StoreGate>
              <RecoverableNavigator />
            </StoreGate>
          </ToastProvider>
        </ReduceMotionProvider>
      </ServicesContext>
      <SandboxHost />
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
