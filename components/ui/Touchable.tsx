import { useContext, useState, type ReactNode } from "react";
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { ReduceMotionContext } from "@/context/ReduceMotionProvider";
import { useSpring } from "@/hooks/useSpring";

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that shrinks and dims while it is pressed. Under Reduce Motion it only dims. */
export function Touchable({ style, ...props }: TouchableProps) {
  const [scale, springTo] = useSpring(1);
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useContext(ReduceMotionContext);

  const showPress = (isDown: boolean) => {
    setIsPressed(isDown);
    if (!isMotionReduced) springTo(isDown ? PRESSED_SCALE : 1, { stiffness: 900, damping: 55 });
  };

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => showPress(true)}
      onPressOut={() => showPress(false)}
      style={[style, { transform: [{ scale }] }, isPressed && { opacity: PRESSED_OPACITY }]}
      {...props}
    />
  );
}
