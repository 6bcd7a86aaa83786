import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useServices";
import type { Offer } from "@/types/entitlement";

type OffersState = Offer[] | "loading" | "unavailable";

/** Loads the store's offers, and loads them again when the connection returns. */
export function useOffers(): { offers: OffersState; retry(): void } {
  const { billing, network } = useServices();
  const [offers, setOffers] = useState<OffersState>("loading");
  const isLoading = offers === "loading";

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    // StoreKit can list cached products offline, although it cannot sell them.
    const loadOffers = async (): Promise<OffersState> =>
      (await network.isOnline()) ? billing.getOffers() : "unavailable";
    void loadOffers()
      .catch((): OffersState => "unavailable")
      .then((result) => isCurrent && setOffers(result));
    return () => {
      isCurrent = false;
    };
  }, [billing, network, isLoading]);

  useEffect(
    () =>
      network.subscribe((isOnline) => {
        if (isOnline) setOffers((previous) => (previous === "unavailable" ? "loading" : previous));
      }),
    [network],
  );

  return { offers, retry: () => setOffers("loading") };
}
