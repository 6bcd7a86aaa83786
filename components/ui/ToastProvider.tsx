import { useEffect, useState, type PropsWithChildren } from "react";
import { Animated, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import { ToastContext, type ToastMessage } from "@/context/ToastContext";
import { useSpringToward } from "@/hooks/useSpring";

import { Banner } from "./Banner";

const DURATIONS_MS = { primary: 3_500, danger: 6_000 };

function Toast({ text, tone }: ToastMessage) {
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

export function ToastProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!message) return;
    const timeout = setTimeout(() => setMessage(null), DURATIONS_MS[message.tone]);
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && <Toast key={message.text} {...message} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    borderRadius: RADIUS.card,
    pointerEvents: "none",
  },
});
