import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Footer, Screen } from "@/components/ui/Screen";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useOpenSettings } from "@/hooks/useOpenSettings";
import { useStoreActions } from "@/hooks/useStore";

/** The blocked state. Its parent replaces it once the store's authorization is approved. */
export function AccessDeniedScreen({ header }: { header?: ReactNode }) {
  const { requestAuthorization } = useStoreActions();
  const [retry, isRetrying] = useAsyncAction(requestAuthorization);
  const openSettings = useOpenSettings();
  return (
    <Screen
      header={header}
      footer={
        <Footer>
          <Button label="Retry" isBusy={isRetrying} onPress={retry} />
          <Button variant="secondary" label="Open Settings" onPress={openSettings} />
        </Footer>
      }
    >
      <EmptyState
        icon="hourglass"
        tone="warning"
        title="Screen Time access is off"
        message="Unlatch needs it to lock the apps you choose. It never sees what you do in them."
      />
    </Screen>
  );
}
