import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button, ButtonRow } from "@/components/ui/Button";
import { Footer, Screen } from "@/components/ui/Screen";
import { StatTiles } from "@/components/ui/StatTiles";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { countCorrectAnswers, getEarnedMinutes } from "@/domain/earnTest";
import { limitChoice } from "@/domain/entitlement";
import { MAX_BALANCE } from "@/domain/ledger";
import { useStoreState } from "@/hooks/useStore";
import { useUnlockBlocker } from "@/hooks/useUnlockBlocker";
import type { EarnTest } from "@/types/earnTest";

import { MissedQuestions } from "./MissedQuestions";
import { ResultDial } from "./ResultDial";
import { useEarnTest } from "./useEarnTest";
import { useStartTest } from "./useStartTest";
import { useAppNavigation, type RouteProps } from "../navigation/routes";
import { CountdownCard } from "../unlock/CountdownCard";
import { UnlockSheet } from "../unlock/UnlockSheet";

function getHeadline(test: EarnTest): string {
  const score = countCorrectAnswers(test) / test.length;
  if (test.status === "abandoned") return "Test ended";
  if (score === 1) return "Perfect score";
  if (score >= 0.6) return "Nicely done";
  return score > 0 ? "Good start" : "Not this time";
}

export function EarnResultScreen({ route }: RouteProps<"EarnResult">) {
  const navigation = useAppNavigation();
  const test = useEarnTest(route.params.testId);
  const balance = useStoreState((state) => state.document.balance);
  const session = useStoreState((state) => state.document.activeUnlock);
  const nextChoice = limitChoice(
    useStoreState((state) => state.document.settings.earnChoice),
    useStoreState((state) => state.plan),
  );
  const canUnlock = useUnlockBlocker() === null;
  const startTest = useStartTest("replace");
  const [creditedBalance] = useState(balance);
  const [isUnlocking, setIsUnlocking] = useState(false);
  if (!test) return <Screen />;

  const correctCount = countCorrectAnswers(test);
  const earnedMinutes = getEarnedMinutes(test);

  return (
    <Screen
      footer={
        <Footer>
          {canUnlock && (
            <Button icon="lock-open" label="Unlock apps" onPress={() => setIsUnlocking(true)} />
          )}
          <ButtonRow>
            <Button
              variant={canUnlock ? "secondary" : "primary"}
              label="Another test"
              onPress={() => startTest(nextChoice)}
            />
            <Button
              variant="secondary"
              label="Home"
              onPress={() => navigation.popTo("Tabs", { screen: "Home" })}
            />
          </ButtonRow>
        </Footer>
      }
    >
      {session && <CountdownCard key={session.id} session={session} />}
      <View style={styles.headline}>
        <ResultDial minutes={test.minutesAwarded} fraction={correctCount / test.length} />
        <Text variant="title" isCentered role="heading">
          {getHeadline(test)}
        </Text>
      </View>
      {test.minutesAwarded < earnedMinutes && (
        <Banner
          tone="primary"
          icon="time"
          message={`Your balance stops at ${MAX_BALANCE} minutes, so you got ${test.minutesAwarded} of the ${earnedMinutes} you earned.`}
        />
      )}
      <StatTiles
        stats={[
          {
            icon: "checkmark-done",
            value: `${correctCount} of ${test.answers.length}`,
            label: "Correct",
          },
          {
            icon: "time",
            value: `${balance} min`,
            label: balance === creditedBalance ? "New balance" : "Balance",
          },
        ]}
      />
      <MissedQuestions answers={test.answers.filter((answer) => !answer.correct)} />
      {isUnlocking && <UnlockSheet onClose={() => setIsUnlocking(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, justifyContent: "center", gap: SPACING.lg, paddingVertical: SPACING.xs },
});
