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
import { useOverflow } from "@/hooks/useOverflow";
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
  /** Scrolled into view when the keyboard or a larger footer takes space away. */
  focusRef?: RefObject<View | null>;
}

export function Screen({ header, footer, focusRef, children }: PropsWithChildren<ScreenProps>) {
  const styles = useScreenStyles();
  const bottomInset = useBottomInset();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const heightRef = useRef(0);
  const { isOverflowing, setHeight } = useOverflow();
  const isInNavigator = useContext(NavigationRouteContext) !== undefined;

  const scrollToFocus = (viewportHeight: number) => {
    if (!contentRef.current) return;
    focusRef?.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + SPACING.sm - viewportHeight);
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset });
    });
  };

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.height < heightRef.current) scrollToFocus(layout.height);
    heightRef.current = layout.height;
    setHeight("viewport", layout.height);
  };

  return (
    <ScreenFrame header={header}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setHeight("content", height)}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.scrollContent}
      >
        <View
          ref={contentRef}
          style={[styles.content, !footer && { paddingBottom: bottomInset + SPACING.lg }]}
        >
          {children}
        </View>
      </ScrollView>
      {footer && isOverflowing && <View style={styles.divider} />}
      {footer}
      {isInNavigator && <ScrollToTopOnTabPress scrollRef={scrollRef} />}
    </ScreenFrame>
  );
}

function ScrollToTopOnTabPress({ scrollRef }: { scrollRef: RefObject<ScrollView | null> }) {
  useScrollToTop(scrollRef);
  return null;
}

const useScreenStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  scroll: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  divider: { height: 1, marginBottom: -1, backgroundColor: colors.border },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
