import { useState } from "react";

import { Badge } from "@/components/ui/Badge";
import { TitleHeader } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { countItems } from "@/domain/restrictions";
import { useStoreState } from "@/hooks/useStore";
import { useStreakLength } from "@/hooks/useStreakLength";

import { BalanceHero } from "./BalanceHero";
import { ChooseAppsCard } from "./ChooseAppsCard";
import { CountdownHero } from "./CountdownHero";
import { HomeBanners } from "./HomeBanners";
import { NextLessonSection } from "./NextLessonSection";
import { RestrictedAppsSection } from "./RestrictedAppsSection";
import { useAppNavigation } from "../navigation/routes";
import { UnlockSheet } from "../unlock/UnlockSheet";

export function HomeScreen() {
  const navigation = useAppNavigation();
  const session = useStoreState((state) => state.document.activeUnlock);
  const hasRestrictions = useStoreState((state) => countItems(state.document.restrictions) > 0);
  const streakLength = useStreakLength();
  const [isUnlocking, setIsUnlocking] = useState(false);
  const openEarn = () => navigation.navigate("Tabs", { screen: "Earn" });

  return (
    <Screen
      header={
        <TitleHeader
          title="Unlatch"
          accessory={
            streakLength > 0 && (
              <Badge tone="warning" icon="flame" label={`${streakLength}-day streak`} />
            )
          }
        />
      }
    >
      <HomeBanners />
      {session ? (
        <CountdownHero key={session.id} session={session} onEarn={openEarn} />
      ) : (
        <BalanceHero onEarn={openEarn} onUnlock={() => setIsUnlocking(true)} />
      )}
      {!hasRestrictions && <ChooseAppsCard />}
      <NextLessonSection />
      {hasRestrictions && <RestrictedAppsSection />}
      {isUnlocking && <UnlockSheet onClose={() => setIsUnlocking(false)} />}
    </Screen>
  );
}
