import { useState } from "react";

import type { BannerProps } from "@/components/ui/Banner";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useStoreActions } from "@/hooks/useStore";
import { useToast } from "@/hooks/useToast";
import { getErrorCode, type ServiceErrorCode } from "@/services/serviceError";

import { useAppNavigation } from "../navigation/routes";

const NOTICE_STYLES: Partial<Record<ServiceErrorCode, Pick<BannerProps, "tone" | "icon">>> = {
  purchaseCancelled: { tone: "neutral" },
  purchasePending: { tone: "warning", icon: "hourglass" },
};

/** Buys or restores Plus. Success returns to the previous screen, and anything else is a notice. */
export function usePurchase() {
  const navigation = useAppNavigation();
  const { purchasePlan, restorePlan } = useStoreActions();
  const showToast = useToast();
  const [notice, setNotice] = useState<BannerProps | null>(null);

  const showFailure = (message: string, error: unknown) =>
    setNotice({ message, tone: "danger", ...NOTICE_STYLES[getErrorCode(error)] });

  const closeWithMessage = (text: string) => {
    showToast({ text, tone: "primary" });
    if (navigation.isFocused()) navigation.goBack();
  };

  const [purchase, isPurchasing] = useAsyncAction(async (offerId: string) => {
    setNotice(null);
    await purchasePlan(offerId);
    closeWithMessage("Welcome to Unlatch Plus.");
  }, showFailure);

  const [restore, isRestoring] = useAsyncAction(async () => {
    setNotice(null);
    if (await restorePlan()) closeWithMessage("Unlatch Plus is restored.");
    else
      setNotice({ tone: "neutral", message: "This Apple Account has no Unlatch Plus to restore." });
  }, showFailure);

  return { notice, purchase, isPurchasing, restore, isRestoring };
}
