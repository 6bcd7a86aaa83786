import { useState } from "react";

import { SubjectPicker } from "@/components/SubjectPicker";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { TitleHeader } from "@/components/ui/Header";
import { Footer, Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { MINUTES_PER_ANSWER } from "@/domain/earnTest";
import { isLengthAllowed, isLevelAllowed, limitChoice } from "@/domain/entitlement";
import { getCreditableMinutes, MAX_BALANCE } from "@/domain/ledger";
import { useStoreState } from "@/hooks/useStore";
import { useUnlockBlocker } from "@/hooks/useUnlockBlocker";
import type { EarnChoice } from "@/types/earnTest";

import { LengthPicker } from "./LengthPicker";
import { LevelPicker } from "./LevelPicker";
import { useStartTest } from "./useStartTest";
import { useAppNavigation } from "../navigation/routes";
import { CountdownCard } from "../unlock/CountdownCard";
import { UnlockSheet } from "../unlock/UnlockSheet";

export function EarnSetupScreen() {
  const navigation = useAppNavigation();
  const plan = useStoreState((state) => state.plan);
  const balance = useStoreState((state) => state.document.balance);
  const session = useStoreState((state) => state.document.activeUnlock);
  const rememberedChoice = useStoreState((state) => state.document.settings.earnChoice);
  const canUnlock = useUnlockBlocker() === null;
  const startTest = useStartTest("navigate");
  // A locked option stays in the draft, so that it is selected after a purchase.
  const [draft, setDraft] = useState(rememberedChoice);
  const [isUnlocking, setIsUnlocking] = useState(false);
  const choice = limitChoice(draft, plan);
  const maxMinutes = getCreditableMinutes(
    balance,
    choice.length * MINUTES_PER_ANSWER[choice.level],
  );

  const changeChoice = (changes: Partial<EarnChoice>, isAllowed = true) => {
    setDraft({ ...draft, ...changes });
    if (!isAllowed) navigation.navigate("Plan");
  };

  return (
    <Screen
      header={
        <TitleHeader
          title="Earn"
          accessory={
            canUnlock ? (
              <Button
                variant="secondary"
                isCompact
                icon="lock-open"
                label={`Unlock · ${balance} min`}
                onPress={() => setIsUnlocking(true)}
              />
            ) : (
              <Badge icon="time" label={`${balance} min`} />
            )
          }
        />
      }
      footer={
        <Footer>
          <Button
            icon="flash"
            label={maxMinutes > 0 ? `Start · earn up to ${maxMinutes} min` : "Start"}
            onPress={() => startTest(choice)}
          />
        </Footer>
      }
    >
      {session && <CountdownCard key={session.id} session={session} />}
      {balance === MAX_BALANCE && (
        <Banner
          tone="primary"
          icon="time"
          message={`Your balance is full at ${MAX_BALANCE} minutes. A test still counts toward your streak.`}
        />
      )}
      <Section title="Subject">
        <SubjectPicker
          selectedId={choice.subjectId}
          onSelect={(subjectId) => changeChoice({ subjectId })}
        />
      </Section>
      <Section title="Level">
        <LevelPicker
          plan={plan}
          selectedLevel={choice.level}
          onSelect={(level) => changeChoice({ level }, isLevelAllowed(level, plan))}
        />
      </Section>
      <Section title="Questions">
        <LengthPicker
          plan={plan}
          selectedLength={choice.length}
          onSelect={(length) => changeChoice({ length }, isLengthAllowed(length, plan))}
        />
      </Section>
      {isUnlocking && <UnlockSheet onClose={() => setIsUnlocking(false)} />}
    </Screen>
  );
}
