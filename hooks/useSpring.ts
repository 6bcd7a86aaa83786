import { useCallback, useContext, useEffect, useState } from "react";
import { Animated } from "react-native";

import { ReduceMotionContext } from "@/context/ReduceMotionProvider";

import { useServices } from "./useServices";

const SPRING = { stiffness: 420, damping: 36, mass: 1 };

type SpringOptions = Partial<typeof SPRING> & { velocity?: number; overshootClamping?: boolean };
type SpringTo = (toValue: number, options?: SpringOptions, onEnd?: () => void) => void;

/** Returns an animated value and the function that moves it. Under Reduce Motion it jumps. */
export function useSpring(initialValue: number): [Animated.Value, SpringTo] {
  const [value] = useState(() => new Animated.Value(initialValue));
  const isMotionReduced = useContext(ReduceMotionContext);
  const useNativeDriver = useServices().views.hasNativeAnimationDriver;

  const springTo = useCallback<SpringTo>(
    (toValue, options, onEnd) => {
      if (isMotionReduced) {
        value.setValue(toValue);
        onEnd?.();
      } else {
        Animated.spring(value, { ...SPRING, ...options, toValue, useNativeDriver }).start(onEnd);
      }
    },
    [value, isMotionReduced, useNativeDriver],
  );

  return [value, springTo];
}

/** Returns an animated value that follows `target`, starting from `initialValue`. */
export function useSpringToward(target: number, initialValue = target): Animated.Value {
  const isMotionReduced = useContext(ReduceMotionContext);
  const [value, springTo] = useSpring(isMotionReduced ? target : initialValue);
  useEffect(() => springTo(target), [springTo, target]);
  return value;
}
