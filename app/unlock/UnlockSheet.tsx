import { useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { SplitLine } from "@/components/ui/SplitLine";
import { Text } from "@/components/ui/Text";
import { UNLOCK_BLOCKER_REASONS } from "@/constants/labels";
import { UNLOCK_DURATIONS } from "@/domain/unlockSession";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";
import { useStoreActions, useStoreState } from "@/hooks/useStore";
import { useToast } from "@/hooks/useToast";
import type { UnlockTarget } from "@/types/unlockSession";
import { formatCount } from "@/utils/formatting";

import { DurationPicker, type Duration } from "./DurationPicker";
import { RelockTime } from "./RelockTime";
import { TargetPicker } from "./TargetPicker";

export function UnlockSheet({ onClose }: { onClose(): void }) {
  const { haptics } = useServices();
  const { startUnlock } = useStoreActions();
  const showToast = useToast();
  const restrictions = useStoreState((state) => state.document.restrictions);
  // Read once, so that the sheet does not change between the charge and its closing.
  const [balance] = useState(useStoreState((state) => state.document.balance));
  const [target, setTarget] = useState<UnlockTarget>({ kind: "all" });
  const [duration, setDuration] = useState<Duration>(
    UNLOCK_DURATIONS.find((preset) => preset <= balance) ?? "wholeBalance",
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const minutes = duration === "wholeBalance" ? balance : duration;

  const [unlock, isUnlocking] = useAsyncAction(async () => {
    const result = await startUnlock(target, minutes);
    if (result === "started") haptics.play("unlock");
    else if (result === "invalidRequest")
      showToast({ text: "Your balance has changed. Please try again.", tone: "danger" });
    else showToast({ text: `${UNLOCK_BLOCKER_REASONS[result]}.`, tone: "danger" });
    onClose();
  }, setErrorMessage);

  return (
    <Sheet
      title="Unlock"
      onClose={onClose}
      footer={
        <>
          {errorMessage && <Banner tone="danger" message={errorMessage} />}
          {target.kind === "category" &&
            restrictions.appTokens.length + restrictions.webDomainTokens.length > 0 && (
              <Banner tone="neutral" message="Anything you also picked by itself stays locked." />
            )}
          <SplitLine>
            <RelockTime minutes={minutes} />
            <Text variant="caption" isMuted>{`${balance - minutes} min left after this`}</Text>
          </SplitLine>
          <Button
            icon="lock-open"
            label={`Unlock for ${formatCount(minutes, "minute")}`}
            isBusy={isUnlocking}
            onPress={unlock}
          />
        </>
      }
    >
      <Section title="For how long">
        <DurationPicker balance={balance} duration={duration} onSelect={setDuration} />
      </Section>
      <Section title="What">
        <TargetPicker selection={restrictions} target={target} onSelect={setTarget} />
      </Section>
    </Sheet>
  );
}
