import { useEffect, useState } from "react";

import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";
import { useStoreActions, useStoreState } from "@/hooks/useStore";
import type { SpeechAccess } from "@/store/actions/speechAccess";

/** Tracks whether `locale` can be recognized, also after a visit to the Settings app. */
export function useSpeechAccess(locale: string) {
  const { application, speech } = useServices();
  const { getSpeechAccess, setSpeechNetworkConsent } = useStoreActions();
  const hasConsent = useStoreState((state) => state.document.settings.speechNetworkConsent[locale]);
  // If the check fails, the first recording reports why.
  const [access, setAccess] = useState<SpeechAccess>("granted");

  useEffect(() => {
    const refreshAccess = () => void getSpeechAccess(locale).then(setAccess, () => undefined);
    refreshAccess();
    return application.subscribeToForeground(refreshAccess);
  }, [application, getSpeechAccess, locale]);

  const [requestPermission] = useAsyncAction(async () => {
    await speech.requestPermission();
    setAccess(await getSpeechAccess(locale));
  });

  const [answerConsent] = useAsyncAction(async (isAllowed: boolean) => {
    await setSpeechNetworkConsent(locale, isAllowed);
    setAccess(isAllowed ? "granted" : "consentDenied");
  });

  return {
    access,
    allowsNetwork: hasConsent === true,
    requestPermission,
    answerConsent,
    /** The recognizer can refuse although the check passed, such as when its model is missing. */
    reportMissingConsent: () => setAccess(hasConsent === false ? "consentDenied" : "needsConsent"),
    reportMissingPermission: () => setAccess("permissionDenied"),
  };
}

export type SpeechAccessControls = ReturnType<typeof useSpeechAccess>;
