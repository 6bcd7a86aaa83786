import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { HeroCard } from "@/components/ui/Card";
import { Dial } from "@/components/ui/Dial";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Footer, Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useTheme";

const MIN_HERO_HEIGHT = 120;
const DIAL_TO_HERO_RATIO = 0.72;

const STEPS = [
  { icon: "lock-closed", title: "Lock what distracts you", subtitle: "You choose the apps." },
  { icon: "flash", title: "Answer quick questions", subtitle: "Every right answer earns minutes." },
  {
    icon: "time",
    title: "Spend minutes to unlock",
    subtitle: "The apps lock again by themselves.",
  },
] as const;

export function WelcomeStep({ isBusy, onContinue }: { isBusy: boolean; onContinue(): void }) {
  const { onHero } = useColors();
  const [heroHeight, setHeroHeight] = useState(0);
  const dialSize = heroHeight * DIAL_TO_HERO_RATIO;
  return (
    <Screen
      footer={
        <Footer>
          <Button label="Allow Screen Time access" isBusy={isBusy} onPress={onContinue} />
          <Text variant="caption" isMuted isCentered>
            No account. We never see what you do in your apps.
          </Text>
        </Footer>
      }
    >
      <HeroCard
        style={styles.hero}
        onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height)}
      >
        {heroHeight > 0 && (
          <View style={styles.dial}>
            <Dial size={dialSize} fraction={0.42} isOnHero fillsOnMount>
              <Icon name="lock-open" color={onHero} size={dialSize / 3} />
            </Dial>
          </View>
        )}
      </HeroCard>
      <Text variant="title" role="heading" style={styles.title}>
        {"Learn a little.\nEarn your screen time."}
      </Text>
      <View style={styles.steps}>
        {STEPS.map(({ icon, title, subtitle }) => (
          <Row key={title} title={title} subtitle={subtitle} leading={<IconTile icon={icon} />} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: MIN_HERO_HEIGHT, maxHeight: 340 },
  dial: { ...StyleSheet.absoluteFill, justifyContent: "center" },
  title: { marginTop: SPACING.sm },
  steps: { marginTop: -SPACING.sm },
});
