import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationRouteContext, useScrollToTop } from "@react-navigation/native";
import { useContext, useRef, type PropsWithChildren, type ReactNode, type RefObject } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type LayoutChangeEvent,
  type ViewProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

/** The home indicator's inset, which is 0 above a tab bar. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The background, the header and the keyboard handling, for a screen with its own list. */
export function ScreenFrame({ header, children }: PropsWithChildren<{ header?: ReactNode }>) {
  const styles = useScreenStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.header, { paddingTop: top + SPACING.xs }]}>{header}</View>
      {children}
    </KeyboardAvoidingView>
  );
}

/** The actions at the bottom of a screen. They stay above the keyboard and the home indicator. */
export function Footer({ style, ...props }: ViewProps) {
  const styles = useScreenStyles();
  const paddingBottom = useBottomInset() + SPACING.sm;
  return <View style={[styles.footer, { paddingBottom }, style]} {...props} />;
}

interface ScreenProps {
  header?: ReactNode;
  /** Usually a `Footer`. */
  footer?: ReactNode;
  /** Scrolls to the end when the keyboard or a larger footer takes space away. */
  keepsEndVisible?: boolean;
}

export function Screen({
  header,
  footer,
  keepsEndVisible,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useScreenStyles();
  const bottomInset = useBottomInset();
  const scrollRef = useRef<ScrollView>(null);
  const heightRef = useRef(0);
  const isInNavigator = useContext(NavigationRouteContext) !== undefined;

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (keepsEndVisible && layout.height < heightRef.current) scrollRef.current?.scrollToEnd();
    heightRef.current = layout.height;
  };

  return (
    <ScreenFrame header={header}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        onLayout={handleLayout}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: bottomInset + SPACING.lg },
        ]}
      >
        {children}
      </ScrollView>
      {footer}
      {isInNavigator && <ScrollToTopOnTabPress scrollRef={scrollRef} />}
    </ScreenFrame>
  );
}

function ScrollToTopOnTabPress({ scrollRef }: { scrollRef: RefObject<ScrollView | null> }) {
  useScrollToTop(scrollRef);
  return null;
}

export const useScreenStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
