import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";

import { Confirmation } from "./Confirmation";

interface LeaveConfirmationProps {
  hasUnsavedChanges: boolean;
  title: string;
  message: string;
}

/** Asks before its screen is closed, by a button, a swipe or a link, with unsaved changes. */
export function LeaveConfirmation({ hasUnsavedChanges, title, message }: LeaveConfirmationProps) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setPendingAction(data.action));

  if (!pendingAction) return null;
  return (
    <Confirmation
      title={title}
      message={message}
      cancelLabel="Keep editing"
      confirmLabel="Discard changes"
      onCancel={() => setPendingAction(null)}
      onConfirm={() => navigation.dispatch(pendingAction)}
    />
  );
}
