import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, type PropsWithChildren, type ReactNode } from "react";
import { Animated, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACING } from "@/constants/theme";
import { useOverflow } from "@/hooks/useOverflow";
import { useSpring } from "@/hooks/useSpring";
import { createThemedStyles } from "@/hooks/useTheme";

import { detectDoubleTap } from "./doubleTap";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const HIDDEN_OFFSET = 700;
const HEADER_HEIGHT = 64;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 700;

interface SheetProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
}

/** A bottom sheet, open while it is mounted. A swipe down or a tap outside closes it. */
export function Sheet({ title, onClose, footer, children }: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const [offset, springTo] = useSpring(HIDDEN_OFFSET);
  const { isOverflowing, setHeight } = useOverflow();
  const backdropOpacity = offset.interpolate({
    inputRange: [0, HIDDEN_OFFSET],
    outputRange: [1, 0],
  });

  useEffect(() => springTo(0, { overshootClamping: true }), [springTo]);
  useEffect(() => navigation?.addListener("blur", onClose), [navigation, onClose]);

  const dismiss = () => springTo(HIDDEN_OFFSET, { overshootClamping: true, damping: 20 }, onClose);

  const swipe = Gesture.Pan()
    .withTestId("sheetSwipe")
    .runOnJS(true)
    // Content that scrolls keeps its own drags, so only the header then moves the sheet.
    .hitSlop(isOverflowing ? { top: 0, height: HEADER_HEIGHT } : 0)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) dismiss();
      else springTo(0);
    });

  return (
    <Modal transparent aria-label={title} onRequestClose={dismiss}>
      <GestureHandlerRootView style={[styles.root, { paddingTop: insets.top + SPACING.md }]}>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: backdropOpacity }]}
        >
          <Pressable
            testID="sheetBackdrop"
            accessible={false}
            tabIndex={-1}
            onPress={(event) => {
              if (!detectDoubleTap(event)) dismiss();
            }}
            style={styles.root}
          />
        </Animated.View>
        <GestureDetector gesture={swipe}>
          <Animated.View
            accessibilityViewIsModal
            onAccessibilityEscape={dismiss}
            style={[
              styles.sheet,
              { paddingBottom: insets.bottom + SPACING.sm, transform: [{ translateY: offset }] },
            ]}
          >
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text variant="prompt" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={dismiss} />
            </View>
            <ScrollView
              tabIndex={0}
              alwaysBounceVertical={false}
              onLayout={({ nativeEvent }) => setHeight("viewport", nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setHeight("content", height)}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, justifyContent: "flex-end" },
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginTop: 6,
    borderRadius: 3,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
