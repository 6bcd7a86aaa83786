import { createContext } from "react";

export interface ToastMessage {
  text: string;
  tone: "primary" | "danger";
}

export const ToastContext = createContext<((message: ToastMessage) => void) | null>(null);
