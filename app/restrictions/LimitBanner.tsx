import { Banner } from "@/components/ui/Banner";
import { FREE_APP_LIMIT, SYSTEM_TOKEN_LIMIT, type SelectionRefusal } from "@/domain/restrictions";
import { useStoreState } from "@/hooks/useStore";
import type { TokenSelection } from "@/types/restrictionSet";

import { useAppNavigation } from "../navigation/routes";

interface LimitBannerProps {
  draft: TokenSelection;
  reason: SelectionRefusal | "downgrade";
}

export function LimitBanner({ draft, reason }: LimitBannerProps) {
  const navigation = useAppNavigation();
  const isFree = useStoreState((state) => state.plan === "free");
  const excessCount = draft.appTokens.length - FREE_APP_LIMIT;
  const notices = {
    freeAppLimit: {
      title: `Free covers ${FREE_APP_LIMIT} apps`,
      message: `Remove ${excessCount === 1 ? "one" : excessCount} to save, or lock more with Plus.`,
    },
    freeKindLimit: {
      title: "Categories and websites need Plus",
      message: `Free covers ${FREE_APP_LIMIT} apps. Remove the rest to save, or lock it all with Plus.`,
    },
    systemLimit: {
      title: `iPhone locks up to ${SYSTEM_TOKEN_LIMIT} of each kind`,
      message: "Remove some to save. A category covers any number of apps.",
    },
    downgrade: {
      title: "Everything stays locked",
      message: `You’re on Free now. To add anything, first trim this list to ${FREE_APP_LIMIT} apps.`,
    },
  };
  const upgradeAction = { label: "Upgrade to Plus", onPress: () => navigation.navigate("Plan") };
  return <Banner {...notices[reason]} actions={isFree ? [upgradeAction] : []} />;
}
