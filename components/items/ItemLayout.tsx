import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { Animated, Keyboard, StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import { useSpring } from "@/hooks/useSpring";

import { Footer, Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import type { ItemViewProps } from "./itemViewProps";

const SHAKE = { velocity: 700, stiffness: 1600, damping: 22 };

interface ItemLayoutProps {
  view: ItemViewProps;
  defaultCaption: string;
  actions: ReactNode;
  keepsEndVisible?: boolean;
}

/** The frame that every type of item shares. It plays the haptic and the shake of an outcome. */
export function ItemLayout({
  view,
  defaultCaption,
  actions,
  keepsEndVisible = true,
  children,
}: PropsWithChildren<ItemLayoutProps>) {
  const { haptics } = useServices();
  const [translateX, springTo] = useSpring(0);
  const isCorrect = view.outcome?.isCorrect;

  useEffect(() => {
    if (isCorrect === undefined) return;
    Keyboard.dismiss();
    haptics.play(isCorrect ? "correct" : "wrong");
    if (!isCorrect) springTo(0, SHAKE);
  }, [isCorrect, haptics, springTo]);

  return (
    <Screen
      header={view.header}
      footer={view.outcome ? view.feedback : <Footer>{actions}</Footer>}
      keepsEndVisible={keepsEndVisible}
    >
      <Animated.View style={[styles.content, { transform: [{ translateX }] }]}>
        <Text variant="label" isMuted>
          {view.caption ?? defaultCaption}
        </Text>
        {children}
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
