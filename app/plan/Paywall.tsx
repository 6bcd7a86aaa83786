import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { BackHeader } from "@/components/ui/Header";
import { Footer, Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { getYearlySavingPercent } from "@/domain/entitlement";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useTheme";
import type { BillingPeriod, Offer } from "@/types/entitlement";
import { formatCount } from "@/utils/formatting";

import { LegalLinks } from "./LegalLinks";
import { OfferCard } from "./OfferCard";
import { PERIOD_LABELS } from "./periodLabels";
import { PlanHero } from "./PlanHero";
import { TrialTimeline } from "./TrialTimeline";
import { useOffers } from "./useOffers";
import { usePurchase } from "./usePurchase";
import { useAppNavigation } from "../navigation/routes";

const PERIOD_ORDER: BillingPeriod[] = ["yearly", "monthly"];
const UNAVAILABLE_TITLE = "Store unavailable";

function describeTerms({ trialDays, priceText, period }: Offer): string {
  const trialText = trialDays ? `${formatCount(trialDays, "day")} free, then ` : "";
  return `${trialText}${priceText} ${PERIOD_LABELS[period].unit}. Renews until you cancel.`;
}

export function Paywall() {
  const navigation = useAppNavigation();
  const { accent } = useColors();
  const { offers, retry } = useOffers();
  const { notice, purchase, isPurchasing, restore, isRestoring } = usePurchase();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const shownOffers = Array.isArray(offers)
    ? PERIOD_ORDER.flatMap((period) => offers.filter((offer) => offer.period === period))
    : [];
  const selectedOffer = shownOffers.find(({ id }) => id === selectedId) ?? shownOffers[0];
  useAnnouncement(offers === "unavailable" ? UNAVAILABLE_TITLE : null);

  return (
    <Screen
      header={
        <BackHeader
          title="Unlatch Plus"
          isModal
          onBack={navigation.goBack}
          accessory={
            <Button
              variant="link"
              label="Restore"
              isBusy={isRestoring}
              isDisabled={isPurchasing}
              onPress={restore}
            />
          }
        />
      }
      footer={
        <Footer>
          {notice && <Banner {...notice} />}
          {offers === "unavailable" && <Button icon="refresh" label="Retry" onPress={retry} />}
          {selectedOffer && (
            <>
              <Button
                label="Subscribe"
                isBusy={isPurchasing}
                isDisabled={isRestoring}
                onPress={() => purchase(selectedOffer.id)}
              />
              <Text variant="caption" isMuted isCentered>
                {describeTerms(selectedOffer)}
              </Text>
            </>
          )}
        </Footer>
      }
    >
      <PlanHero title={"Learn deeper.\nEarn faster."} />
      {offers === "loading" && (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading prices"
          size="large"
          color={accent}
          style={styles.spinner}
        />
      )}
      {offers === "unavailable" && (
        <EmptyState
          icon="cloud-offline"
          tone="neutral"
          title={UNAVAILABLE_TITLE}
          message="Check your connection. Your plan and your minutes are safe."
        />
      )}
      {selectedOffer && (
        <>
          <View role="radiogroup" aria-label="Plan" style={styles.offers}>
            {shownOffers.map((offer) => (
              <OfferCard
                key={offer.id}
                offer={offer}
                savingPercent={offer.period === "yearly" ? getYearlySavingPercent(shownOffers) : 0}
                isSelected={offer === selectedOffer}
                onSelect={() => setSelectedId(offer.id)}
              />
            ))}
          </View>
          {selectedOffer.trialDays !== null && (
            <TrialTimeline trialDays={selectedOffer.trialDays} />
          )}
          <Text variant="caption" isMuted isCentered>
            Every lesson stays free on both plans. Cancel in your Apple Account at least a day
            before a renewal.
          </Text>
          <LegalLinks />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xl },
  offers: { gap: SPACING.sm },
});
