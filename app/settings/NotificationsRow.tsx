import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Toggle } from "@/components/ui/Toggle";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useOpenSettings } from "@/hooks/useOpenSettings";
import { useStoreActions, useStoreState } from "@/hooks/useStore";
import { areNotificationsOn } from "@/store/actions/syncNotifications";

export function NotificationsRow() {
  const isOn = useStoreState(areNotificationsOn);
  const isBlockedBySystem = useStoreState((state) => state.notificationPermission === "denied");
  const [setEnabled] = useAsyncAction(useStoreActions().setNotificationsEnabled);
  const openSettings = useOpenSettings();

  if (isBlockedBySystem) {
    return (
      <Row
        title="Notifications"
        subtitle="Off in iOS Settings. Tap to turn them on."
        leading={<IconTile icon="notifications-off" tone="neutral" />}
        onPress={openSettings}
      />
    );
  }
  return (
    <Row
      title="Notifications"
      subtitle="Before apps lock or a trial ends"
      leading={<IconTile icon="notifications" tone="warning" />}
      trailing={<Toggle label="Notifications" isOn={isOn} onChange={setEnabled} />}
    />
  );
}
