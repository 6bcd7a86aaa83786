import type { Settings } from "@/types/storedDocument";
import type { SubjectId } from "@/types/subject";

import { commitDocument } from "../persistence/documentStorage";
import type { StoreContext } from "../storeContext";
import { syncNotifications } from "./syncNotifications";

function commitSettings(context: StoreContext, changes: Partial<Settings>): Promise<void> {
  const { document } = context.getState();
  return commitDocument(context, { ...document, settings: { ...document.settings, ...changes } });
}

export function finishOnboarding(context: StoreContext, subjectId: SubjectId): Promise<void> {
  const { earnChoice } = context.getState().document.settings;
  return commitSettings(context, { isOnboarded: true, earnChoice: { ...earnChoice, subjectId } });
}

export function setSpeechNetworkConsent(
  context: StoreContext,
  locale: string,
  isAllowed: boolean,
): Promise<void> {
  const { speechNetworkConsent } = context.getState().document.settings;
  return commitSettings(context, {
    speechNetworkConsent: { ...speechNetworkConsent, [locale]: isAllowed },
  });
}

/** Enabling shows the system prompt if it is still undetermined, outside the queue. */
export async function setNotificationsEnabled(
  context: StoreContext,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled) await context.services.notifications.requestPermission();
  await context.enqueue(async () => {
    await commitSettings(context, { areNotificationsEnabled: isEnabled });
    await syncNotifications(context);
  });
}
