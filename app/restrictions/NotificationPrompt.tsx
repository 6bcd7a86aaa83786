import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Sheet } from "@/components/ui/Sheet";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useStoreActions } from "@/hooks/useStore";

/** Gives the reason before the system's prompt. The shield extension cannot ask for itself. */
export function NotificationPrompt({ onDone }: { onDone(): void }) {
  const { setNotificationsEnabled } = useStoreActions();
  const [allowNotifications] = useAsyncAction(() => setNotificationsEnabled(true).finally(onDone));
  return (
    <Sheet
      title="Your apps are locked"
      onClose={onDone}
      footer={
        <>
          <Button label="Allow notifications" onPress={allowNotifications} />
          <Button variant="secondary" label="Not now" onPress={onDone} />
        </>
      }
    >
      <EmptyState
        isCompact
        icon="notifications"
        title="Get a heads-up"
        message="A notification takes you from a locked app to a test, and warns you a minute before it locks again."
      />
    </Sheet>
  );
}
