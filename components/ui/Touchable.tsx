import { useContext, type ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { ReduceMotionContext } from "@/context/ReduceMotionProvider";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that shrinks and dims while it is pressed. Under Reduce Motion it only dims. */
export function Touchable({ style, ...props }: TouchableProps) {
  const isMotionReduced = useContext(ReduceMotionContext);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.shrunk,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.97 }] },
});
