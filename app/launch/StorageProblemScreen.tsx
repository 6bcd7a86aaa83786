import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Confirmation } from "@/components/ui/Confirmation";
import { EmptyState } from "@/components/ui/EmptyState";
import { Footer, Screen } from "@/components/ui/Screen";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useToast } from "@/hooks/useToast";
import type { OpenProblem } from "@/store/openStore";

const NOTICES: Record<OpenProblem, { title: string; message: string }> = {
  unreadable: {
    title: "Your data can’t be read",
    message:
      "The saved copy of your minutes and restrictions is damaged. Unlatch hasn’t changed it.",
  },
  newerVersion: {
    title: "Update Unlatch",
    message:
      "Your data was saved by a newer version. Update the app to open it. Nothing has been changed.",
  },
  storageFailed: {
    title: "Your data didn’t open",
    message: "Nothing has been changed. Make sure your iPhone has some free space, then try again.",
  },
};

interface StorageProblemScreenProps {
  problem: OpenProblem;
  /** Resolves to true if the store opened. */
  onRetry(): Promise<boolean>;
  onStartFresh(): Promise<unknown>;
}

export function StorageProblemScreen({
  problem,
  onRetry,
  onStartFresh,
}: StorageProblemScreenProps) {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [retry, isRetrying] = useAsyncAction(async () => {
    if (!(await onRetry())) showToast({ text: "It still can’t be opened.", tone: "danger" });
  });

  return (
    <Screen
      footer={
        <Footer>
          <Button icon="refresh" label="Retry" isBusy={isRetrying} onPress={retry} />
          {problem !== "storageFailed" && (
            <Button variant="secondary" label="Start fresh" onPress={() => setIsConfirming(true)} />
          )}
        </Footer>
      }
    >
      <EmptyState icon="file-tray-full" tone="warning" {...NOTICES[problem]} />
      {isConfirming && (
        <Confirmation
          title="Start fresh?"
          message="Your balance, history and restrictions start over. Your lessons and plan stay, and a copy of the old data is kept on this iPhone."
          cancelLabel="Not now"
          confirmLabel="Start over"
          onCancel={() => setIsConfirming(false)}
          onConfirm={onStartFresh}
        />
      )}
    </Screen>
  );
}
