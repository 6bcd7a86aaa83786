import { Confirmation } from "@/components/ui/Confirmation";
import { useStoreActions, useStoreState } from "@/hooks/useStore";
import { useToast } from "@/hooks/useToast";

export function ResetConfirmation({ onClose }: { onClose(): void }) {
  const { resetProgress } = useStoreActions();
  const showToast = useToast();
  const hasUnlock = useStoreState((state) => state.document.activeUnlock !== null);
  const unlockNote = hasUnlock ? " Your running unlock ends now, with no minutes back." : "";

  const reset = async () => {
    await resetProgress();
    showToast({ text: "Your progress has been reset.", tone: "primary" });
    onClose();
  };

  return (
    <Confirmation
      title="Reset progress?"
      message={`This clears your balance, history, streak, lessons and reviews for good.${unlockNote} Your plan, restrictions and settings stay.`}
      cancelLabel="Keep my progress"
      confirmLabel="Reset everything"
      onCancel={onClose}
      onConfirm={reset}
    />
  );
}
