import { useRef, useState } from "react";

import { getErrorMessage } from "@/constants/errorMessages";

import { useToast } from "./useToast";

/**
 * Wraps an event handler so that a call is ignored while the previous one is pending. A failure
 * is shown as a toast, or passed to `onError` as a message for the user.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (message: string, error: unknown) => void,
): [run: (...args: Args) => void, isPending: boolean] {
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  const reportError = (error: unknown) => {
    const text = getErrorMessage(error);
    if (onError) onError(text, error);
    else showToast({ text, tone: "danger" });
  };

  const run = (...args: Args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    void action(...args)
      .catch(reportError)
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  };

  return [run, isPending];
}
