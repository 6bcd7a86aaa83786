import { Banner } from "@/components/ui/Banner";
import { findPlanRefusal, getActiveSelection } from "@/domain/restrictions";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useOpenSettings } from "@/hooks/useOpenSettings";
import { useStoreActions, useStoreState } from "@/hooks/useStore";

import { useAppNavigation } from "../navigation/routes";
import { SyncFailureBanner } from "../restrictions/SyncFailureBanner";

/** Says so whenever the locks or the stored data are not what the user expects. */
export function HomeBanners() {
  const navigation = useAppNavigation();
  const { requestAuthorization, dismissDamagedProgressNotice } = useStoreActions();
  const isRevoked = useStoreState((state) => state.authorization === "denied");
  const areTokensValid = useStoreState((state) => state.document.restrictions.isActive);
  const hasDamagedProgress = useStoreState((state) => state.hasDamagedProgress);
  const isOverFreeLimit = useStoreState(
    (state) =>
      state.entitlement !== null &&
      findPlanRefusal(getActiveSelection(state.document.restrictions), state.plan) !== null,
  );
  const openSettings = useOpenSettings();
  const openPicker = () => navigation.navigate("Restrictions", { opensPicker: true });

  const [allowAccess] = useAsyncAction(async () => {
    if (await requestAuthorization()) openPicker();
  });

  return (
    <>
      {isRevoked && (
        <Banner
          title="Screen Time access is off"
          message="Your apps aren’t locked. You can still learn and earn."
          actions={[
            { label: "Allow access", onPress: allowAccess },
            { label: "Open Settings", onPress: openSettings },
          ]}
        />
      )}
      {!isRevoked && !areTokensValid && (
        <Banner
          title="Choose your apps again"
          message="Your iPhone forgot them when access was turned off, so nothing is locked."
          actions={[{ label: "Choose apps", onPress: openPicker }]}
        />
      )}
      <SyncFailureBanner />
      {isOverFreeLimit && (
        <Banner
          tone="plus"
          icon="sparkles"
          title="Plus has ended"
          message="Everything stays locked, but your list is longer than Free covers."
          actions={[{ label: "See the list", onPress: () => navigation.navigate("Restrictions") }]}
        />
      )}
      {hasDamagedProgress && (
        <Banner
          title="Some progress couldn’t be read"
          message="Part of your lesson or review progress starts over. Your minutes and locks are safe."
          actions={[{ label: "OK", onPress: dismissDamagedProgressNotice }]}
        />
      )}
    </>
  );
}
