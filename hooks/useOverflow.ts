import { useRef, useState } from "react";

import { SPACING } from "@/constants/theme";

/** Tracks whether a scroll view hides part of its content, other than its bottom padding. */
export function useOverflow() {
  const heightsRef = useRef({ viewport: 0, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  const setHeight = (part: "viewport" | "content", height: number) => {
    heightsRef.current[part] = height;
    const { viewport, content } = heightsRef.current;
    setIsOverflowing(viewport > 0 && content > viewport + SPACING.lg);
  };

  return { isOverflowing, setHeight };
}
