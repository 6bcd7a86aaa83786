import { useEffect, useReducer, type PropsWithChildren } from "react";
import { Animated } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import { ToastContext, type ToastMessage } from "@/context/ToastContext";
import { useSpringToward } from "@/hooks/useSpring";
import { createThemedStyles } from "@/hooks/useTheme";

import { Banner } from "./Banner";

const DURATIONS_MS = { primary: 3_500, danger: 6_000 };

function Toast({ text, tone }: ToastMessage) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACING.xs;
  const translateY = useSpringToward(0, -(top + MIN_TOUCH_SIZE));
  return (
    <Animated.View style={[styles.toast, { top, transform: [{ translateY }] }]}>
      <Banner
        message={text}
        tone={tone}
        icon={tone === "danger" ? "alert-circle" : "checkmark-circle"}
      />
    </Animated.View>
  );
}

interface ToastState {
  message: ToastMessage | null;
  /** Changes with each message, so that a repeated one is animated and announced again. */
  key: number;
}

function replaceMessage({ key }: ToastState, message: ToastMessage | null): ToastState {
  return { message, key: key + 1 };
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [{ message, key }, setMessage] = useReducer(replaceMessage, { message: null, key: 0 });

  useEffect(() => {
    if (!message) return;
    const timeout = setTimeout(() => setMessage(null), DURATIONS_MS[message.tone]);
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && <Toast key={key} {...message} />}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    borderRadius: RADIUS.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    pointerEvents: "none",
  },
}));
