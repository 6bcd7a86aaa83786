import { useState, type PropsWithChildren } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { FontScaleContext } from "@/context/FontScaleContext";
import { readLocalTime } from "@/store/storeContext";
import { formatLocalTime } from "@/utils/formatting";

import { Controls } from "./Controls";
import { device, useDeviceValue } from "./device";
import { StandInHomeScreen } from "./StandInHomeScreen";
import { StandInPicker } from "./StandInPicker";

const SMALL_PHONE_MAX_WIDTH = 375;
const SMALL_PHONE_MAX_HEIGHT = 700;
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const LARGE_PHONE_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

function StatusBarTime() {
  const [time] = useDeviceValue(() =>
    formatLocalTime(readLocalTime(device.services.clock), "time"),
  );
  return <time>{time}</time>;
}

/** The phone's frame, its stand-in system screens, and the controls. `children` is the app. */
export function Preview({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const isSmallPhone = width <= SMALL_PHONE_MAX_WIDTH && height <= SMALL_PHONE_MAX_HEIGHT;
  const insets = isSmallPhone ? SMALL_PHONE_INSETS : LARGE_PHONE_INSETS;
  const [fontScale] = useDeviceValue(() => device.state.fontScale);
  const [isOnHomeScreen, setIsOnHomeScreen] = useState(false);
  const [areControlsOpen, setAreControlsOpen] = useState(false);

  const showHomeScreen = () => {
    device.services.speech.cancelRecording();
    setIsOnHomeScreen(true);
    setAreControlsOpen(false);
  };

  const openUnlatch = () => {
    setIsOnHomeScreen(false);
    device.services.application.enterForeground();
  };

  return (
    <>
      <div className="phone">
        <div className="app" data-font-scale={fontScale} hidden={isOnHomeScreen}>
          <SafeAreaInsetsContext value={insets}>
            <FontScaleContext value={fontScale}>{children}</FontScaleContext>
          </SafeAreaInsetsContext>
        </div>
        {isOnHomeScreen && <StandInHomeScreen onOpenUnlatch={openUnlatch} />}
        <StandInPicker />
        <div
          className={isOnHomeScreen ? "status-bar light" : "status-bar"}
          style={{ height: insets.top }}
        >
          <StatusBarTime />
          <button
            aria-expanded={areControlsOpen}
            onClick={() => setAreControlsOpen(!areControlsOpen)}
          >
            Controls
          </button>
        </div>
      </div>
      <aside aria-label="Controls" className={areControlsOpen ? "controls open" : "controls"}>
        <Controls onShowHomeScreen={showHomeScreen} />
      </aside>
    </>
  );
}
