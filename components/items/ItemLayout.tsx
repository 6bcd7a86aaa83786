import { useEffect, useRef, type PropsWithChildren, type ReactNode, type RefObject } from "react";
import { Animated, Keyboard, StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import { useSpring } from "@/hooks/useSpring";

import type { ItemViewProps } from "./itemViewProps";
import { Footer, Screen } from "../ui/Screen";
import { Text } from "../ui/Text";

const SHAKE = { velocity: 700, stiffness: 1600, damping: 22 };

interface ItemLayoutProps {
  view: ItemViewProps;
  defaultCaption: string;
  actions: ReactNode;
  /** The part to keep in view above the keyboard or the feedback. */
  focusRef?: RefObject<View | null>;
}

/** The frame that every type of item shares. It plays the haptic and the shake of an outcome. */
export function ItemLayout({
  view,
  defaultCaption,
  actions,
  focusRef,
  children,
}: PropsWithChildren<ItemLayoutProps>) {
  const { haptics, screenReader } = useServices();
  const captionRef = useRef<View>(null);
  const [translateX, springTo] = useSpring(0);
  const isCorrect = view.outcome?.isCorrect;

  useEffect(() => {
    if (captionRef.current) screenReader.moveFocus(captionRef.current);
  }, [screenReader]);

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
      focusRef={focusRef}
    >
      <Animated.View style={[styles.content, { transform: [{ translateX }] }]}>
        <View ref={captionRef} accessible>
          <Text variant="label" isMuted>
            {view.caption ?? defaultCaption}
          </Text>
        </View>
        {children}
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
