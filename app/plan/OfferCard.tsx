import { StyleSheet, View } from "react-native";

import { SelectableCard, SelectionMark } from "@/components/ui/SelectableCard";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import type { Offer } from "@/types/entitlement";

import { PERIOD_LABELS } from "./periodLabels";

interface OfferCardProps {
  offer: Offer;
  savingPercent: number;
  isSelected: boolean;
  onSelect(): void;
}

export function OfferCard({ offer, savingPercent, isSelected, onSelect }: OfferCardProps) {
  const { name, unit } = PERIOD_LABELS[offer.period];
  const notes = [
    offer.trialDays && `${offer.trialDays}-day free trial`,
    savingPercent > 0 && `Save ${savingPercent}%`,
  ].filter(Boolean);
  return (
    <SelectableCard isSelected={isSelected} onPress={onSelect} style={styles.card}>
      <SelectionMark isSelected={isSelected} />
      <View style={styles.description}>
        <Text variant="bodyStrong">{name}</Text>
        {notes.length > 0 && (
          <Text variant="caption" isMuted>
            {notes.join(" · ")}
          </Text>
        )}
      </View>
      <View style={styles.price}>
        <Text variant="prompt">{offer.priceText}</Text>
        <Text variant="caption" isMuted>
          {unit}
        </Text>
      </View>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  description: { flexGrow: 1, flexBasis: 110 },
  price: { alignItems: "flex-end", marginLeft: "auto" },
});
