import { ToastContext, type ToastMessage } from "@/context/ToastContext";

import { useRequiredContext } from "./useRequiredContext";

export function useToast(): (message: ToastMessage) => void {
  return useRequiredContext(ToastContext, "ToastContext");
}
