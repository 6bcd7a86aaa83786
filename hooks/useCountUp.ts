import { useContext, useEffect, useState } from "react";

import { ReduceMotionContext } from "@/context/ReduceMotionProvider";

const DURATION_MS = 600;
const FRAME_MS = 30;

/** Returns an integer that counts toward `target`, starting from `initialValue`. */
export function useCountUp(target: number, initialValue = target): number {
  const isMotionReduced = useContext(ReduceMotionContext);
  const [count, setCount] = useState({ value: initialValue, origin: initialValue });
  const isCounting = !isMotionReduced && count.value !== target;

  useEffect(() => {
    if (!isCounting) return;
    const interval = setInterval(() => {
      setCount(({ value, origin }) => {
        const step = Math.max(1, Math.ceil((Math.abs(target - origin) * FRAME_MS) / DURATION_MS));
        const next =
          value < target ? Math.min(target, value + step) : Math.max(target, value - step);
        return { value: next, origin: next === target ? target : origin };
      });
    }, FRAME_MS);
    return () => clearInterval(interval);
  }, [isCounting, target]);

  return isCounting ? count.value : target;
}
