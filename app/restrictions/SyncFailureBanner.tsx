import { Banner } from "@/components/ui/Banner";
import { useStoreActions, useStoreState } from "@/hooks/useStore";

const STORAGE_NOTICE = {
  title: "Your minutes couldn’t be updated",
  message: "Free up some space on your iPhone. Nothing is lost.",
};

const SCREEN_TIME_NOTICE = {
  title: "Your locks couldn’t be checked",
  message: "Screen Time didn’t respond, so your apps may be open.",
};

export function SyncFailureBanner() {
  const { syncShield } = useStoreActions();
  const syncFailure = useStoreState((state) => state.syncFailure);
  const isRevoked = useStoreState((state) => state.authorization === "denied");
  const isStorageFailure = syncFailure === "storageFailed";
  // A revocation has its own banner.
  if (!syncFailure || (isRevoked && !isStorageFailure)) return null;
  return (
    <Banner
      tone="danger"
      {...(isStorageFailure ? STORAGE_NOTICE : SCREEN_TIME_NOTICE)}
      actions={[{ label: "Retry", onPress: () => void syncShield() }]}
    />
  );
}
