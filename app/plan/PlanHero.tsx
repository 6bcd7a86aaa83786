import { StyleSheet, View } from "react-native";

import { HeroCard } from "@/components/ui/Card";
import { Dial } from "@/components/ui/Dial";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useTheme";

const BENEFITS = [
  { icon: "trending-up", text: "Harder tests pay up to 3 min per answer" },
  { icon: "layers", text: "Tests of 10 and 15 questions" },
  { icon: "apps", text: "More apps, whole categories, websites" },
] as const;

export function PlanHero({ title }: { title: string }) {
  const { onHero, heroTick } = useColors();
  return (
    <HeroCard>
      <View style={styles.row}>
        <Text variant="title" color={onHero} role="heading" style={styles.text}>
          {title}
        </Text>
        <Dial size={76} fraction={1} isOnHero>
          <Text variant="prompt" color={onHero} allowFontScaling={false}>
            3×
          </Text>
        </Dial>
      </View>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} color={heroTick} size={18} />
          <Text color={onHero} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});
