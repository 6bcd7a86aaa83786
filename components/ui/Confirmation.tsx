import { useEffect, useState, type PropsWithChildren } from "react";

import { SECOND_MS } from "@/domain/time";
import { useAsyncAction } from "@/hooks/useAsyncAction";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface ConfirmationProps {
  title: string;
  message: string;
  /** The safe choice, shown as the primary action. */
  cancelLabel: string;
  confirmLabel: string;
  /** Keeps the confirm button disabled, with a visible count, for this long. */
  delaySeconds?: number;
  onCancel(): void;
  onConfirm(): Promise<unknown> | void;
}

/** Asks before a destructive action, and shows the action's failure in place. */
export function Confirmation(props: PropsWithChildren<ConfirmationProps>) {
  const { title, message, cancelLabel, confirmLabel, onCancel, children } = props;
  const [remainingSeconds, setRemainingSeconds] = useState(props.delaySeconds ?? 0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [confirm] = useAsyncAction(async () => props.onConfirm(), setErrorMessage);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const interval = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), SECOND_MS);
    return () => clearInterval(interval);
  }, [isWaiting]);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={cancelLabel} onPress={onCancel} />
          <Button
            variant="danger"
            label={isWaiting ? `${confirmLabel} in ${remainingSeconds}` : confirmLabel}
            isDisabled={isWaiting}
            onPress={confirm}
          />
        </>
      }
    >
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Text isMuted>{message}</Text>
      {children}
    </Sheet>
  );
}
