import { createContext, useEffect, useState, type PropsWithChildren } from "react";
import { AccessibilityInfo } from "react-native";

export const ReduceMotionContext = createContext(false);

export function ReduceMotionProvider({ children }: PropsWithChildren) {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced);
    return () => subscription.remove();
  }, []);

  return <ReduceMotionContext value={isReduced}>{children}</ReduceMotionContext>;
}
