import type { ComponentType, ReactNode } from "react";

import type { RestrictedItem } from "@/types/restrictionSet";

export interface StackScreen {
  key: string;
  content: ReactNode;
  /** `modal` slides up and covers the stack. `push` slides in and can be swiped back. */
  presentation: "push" | "modal";
  isFocused: boolean;
  /** If true, a swipe-back is cancelled and reported through `onDismiss` instead. */
  preventsDismissal: boolean;
  /** Called when a gesture asks to remove `dismissCount` screens. */
  onDismiss(dismissCount: number): void;
}

/** Views that only the system can draw. The entry point hands them to the app. */
export interface SystemViews {
  /** The icon and name of a token. It fills the width of its parent and is 44 points high. */
  TokenLabel: ComponentType<{ item: RestrictedItem }>;
  /** Hosts the sandbox page while the code runner is acquired, and renders nothing otherwise. */
  SandboxHost: ComponentType;
  StackContainer: ComponentType<{ screens: StackScreen[] }>;
  /** Whether `Animated` can run these views' animations off the JavaScript thread. */
  hasNativeAnimationDriver: boolean;
}
