import type { StoreContext } from "../storeContext";

export type SpeechAccess =
  "granted" | "needsPermission" | "needsConsent" | "permissionDenied" | "consentDenied";

/** Combines the system permissions with the user's consent to recognition over the network. */
export async function getSpeechAccess(
  context: StoreContext,
  locale: string,
): Promise<SpeechAccess> {
  const { speech } = context.services;
  const permission = await speech.getPermission();
  if (permission === "denied") return "permissionDenied";
  if (permission === "undetermined") return "needsPermission";

  const hasConsent = context.getState().document.settings.speechNetworkConsent[locale];
  if (hasConsent || (await speech.supportsOnDeviceRecognition(locale))) return "granted";
  return hasConsent === undefined ? "needsConsent" : "consentDenied";
}
