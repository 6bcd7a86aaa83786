import { useEffect, useEffectEvent, useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { LeaveConfirmation } from "@/components/ui/LeaveConfirmation";
import { Footer, Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import {
  addItem,
  countItems,
  findPlanRefusal,
  findSaveRefusal,
  getActiveSelection,
  removeItem,
  subtractItems,
} from "@/domain/restrictions";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";
import { useStoreActions, useStoreState } from "@/hooks/useStore";
import { useToast } from "@/hooks/useToast";

import { DraftList } from "./DraftList";
import { LimitBanner } from "./LimitBanner";
import { NotificationPrompt } from "./NotificationPrompt";
import { RemovalConfirmation } from "./RemovalConfirmation";
import { SyncFailureBanner } from "./SyncFailureBanner";
import { useAppNavigation } from "../navigation/routes";

type Step = "editing" | "confirmingRemoval" | "askingForNotifications" | "saved";

export function RestrictionsEditor({
  header,
  opensPicker,
}: {
  header: ReactNode;
  opensPicker: boolean;
}) {
  const navigation = useAppNavigation();
  const { screenTime, haptics } = useServices();
  const { saveRestrictions } = useStoreActions();
  const showToast = useToast();
  const plan = useStoreState((state) => state.plan);
  const canAskForNotifications = useStoreState(
    (state) => state.notificationPermission === "undetermined",
  );
  const isSynced = useStoreState((state) => state.syncFailure === null);
  const restrictions = useStoreState((state) => state.document.restrictions);
  const saved = getActiveSelection(restrictions);
  const [draft, setDraft] = useState(saved);
  const [step, setStep] = useState<Step>("editing");

  const droppedItems = subtractItems(saved, draft);
  const hasChanges = droppedItems.length + subtractItems(draft, saved).length > 0;
  const refusal = findSaveRefusal(draft, saved, plan);
  const isDowngraded = findPlanRefusal(saved, plan) !== null;
  const mustTrim = isDowngraded && findPlanRefusal(draft, plan) !== null;

  const [openPicker] = useAsyncAction(async () => {
    const selection = await screenTime.pickSelection(draft);
    if (selection) setDraft(selection);
  });

  const reportRefusal = () => {
    haptics.play("wrong");
    showToast({ text: "Not saved. That’s more than you can lock.", tone: "danger" });
    setStep("editing");
  };

  const saveDraft = async () => {
    const isFirstSave = countItems(saved) === 0 && countItems(draft) > 0;
    if ((await saveRestrictions(draft)) !== "saved") reportRefusal();
    else setStep(isFirstSave && canAskForNotifications ? "askingForNotifications" : "saved");
  };

  const [requestSave] = useAsyncAction(async () => {
    if (refusal) reportRefusal();
    else if (droppedItems.length > 0) setStep("confirmingRemoval");
    else await saveDraft();
  });

  const keepDroppedItems = () => {
    setDraft(droppedItems.reduce(addItem, draft));
    setStep("editing");
  };

  const openPickerIfAsked = useEffectEvent(() => opensPicker && openPicker());
  useEffect(() => void openPickerIfAsked(), []);
  useEffect(() => {
    if (step === "saved" && isSynced) navigation.goBack();
  }, [step, isSynced, navigation]);

  return (
    <Screen
      header={header}
      footer={
        <Footer>
          <Button
            label="Save"
            isDisabled={!hasChanges && restrictions.isActive}
            onPress={requestSave}
          />
        </Footer>
      }
    >
      <SyncFailureBanner />
      {(refusal || mustTrim) && <LimitBanner draft={draft} reason={refusal ?? "downgrade"} />}
      {countItems(draft) === 0 && (
        <Card>
          <EmptyState
            isCompact
            icon="apps"
            title="No apps chosen"
            message="Pick the ones that pull you in. They stay locked until you spend minutes."
          />
        </Card>
      )}
      <DraftList draft={draft} plan={plan} onRemove={(item) => setDraft(removeItem(draft, item))} />
      <Button
        variant={countItems(draft) === 0 ? "primary" : "secondary"}
        icon="add"
        label={plan === "plus" ? "Choose apps, categories and websites" : "Choose apps"}
        isDisabled={mustTrim}
        onPress={openPicker}
      />
      <Text variant="caption" isMuted isCentered>
        Unlatch can’t see your apps or what you do in them.
      </Text>
      {step === "confirmingRemoval" && (
        <RemovalConfirmation
          items={droppedItems}
          hasDelay={!isDowngraded}
          onKeep={keepDroppedItems}
          onRemove={saveDraft}
        />
      )}
      {step === "askingForNotifications" && isSynced && (
        <NotificationPrompt onDone={() => setStep("saved")} />
      )}
      <LeaveConfirmation
        hasUnsavedChanges={hasChanges}
        title="Leave without saving?"
        message="Your locks stay as they were."
      />
    </Screen>
  );
}
