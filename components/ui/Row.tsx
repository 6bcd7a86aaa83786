import { Children, Fragment, isValidElement, useContext, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { SPACING } from "@/constants/theme";
import { FontScaleContext } from "@/context/FontScaleContext";
import { useDeferredItems } from "@/hooks/useDeferredItems";
import { createThemedStyles, useColors } from "@/hooks/useTheme";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export const ROW_MIN_HEIGHT = 56;
const MIN_TEXT_WIDTH = 108;
const FIRST_SCREEN_ROW_COUNT = 12;

interface RowProps {
  title: string;
  subtitle?: string;
  titleColor?: string;
  leading?: ReactNode;
  /** Beside the text, or under it when both do not fit. */
  accessory?: ReactNode;
  /** At the row's end. A row with `onPress` shows a chevron by default. */
  trailing?: ReactNode;
  /** Under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  /** Makes the row an option of a radio group. */
  isSelected?: boolean;
}

export function Row({
  title,
  subtitle,
  titleColor,
  leading,
  accessory,
  trailing,
  children,
  onPress,
  isSelected,
}: RowProps) {
  const colors = useColors();
  const styles = useStyles();
  const fontScale = useContext(FontScaleContext);
  const chevron = onPress && <Icon name="chevron-forward" color={colors.textMuted} size={18} />;
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" isMuted>
              {subtitle}
            </Text>
          )}
          {children && <View style={styles.details}>{children}</View>}
        </View>
        {accessory}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** A card of rows with a line between each two. */
export function RowGroup({ children, ...props }: ViewProps) {
  const styles = useStyles();
  const rows = useDeferredItems(Children.toArray(children), FIRST_SCREEN_ROW_COUNT);
  return (
    <Card style={styles.group} {...props}>
      {rows.map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 1,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
  details: { marginTop: SPACING.xs + 2 },
  group: { gap: 0, paddingVertical: 0 },
  separator: { height: 1, backgroundColor: colors.border },
}));
