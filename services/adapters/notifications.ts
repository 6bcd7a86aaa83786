import type { NotificationsModule } from "@/modules/system-services/types";

import type { Notifications } from "../notifications";
import { translateErrors } from "./nativeErrors";

export function createNotifications(notificationsModule: NotificationsModule): Notifications {
  return {
    getPermission: () => translateErrors(notificationsModule.getPermission()),
    requestPermission: () => translateErrors(notificationsModule.requestPermission()),
    schedule: (notification) => translateErrors(notificationsModule.schedule(notification)),
    cancel: (id) => translateErrors(notificationsModule.cancel(id)),
  };
}
