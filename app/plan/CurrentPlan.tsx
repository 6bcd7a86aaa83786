import { Button } from "@/components/ui/Button";
import { BackHeader } from "@/components/ui/Header";
import { IconTile } from "@/components/ui/IconTile";
import { Row, RowGroup } from "@/components/ui/Row";
import { Footer, Screen } from "@/components/ui/Screen";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";
import { useStoreActions } from "@/hooks/useStore";
import type { Entitlement } from "@/types/entitlement";

import { describeSubscription } from "./describeSubscription";
import { LegalLinks } from "./LegalLinks";
import { PERIOD_LABELS } from "./periodLabels";
import { PlanHero } from "./PlanHero";
import { useAppNavigation } from "../navigation/routes";

export function CurrentPlan({ entitlement }: { entitlement: Entitlement }) {
  const navigation = useAppNavigation();
  const { billing, clock } = useServices();
  const { refreshEntitlement } = useStoreActions();
  const [manageSubscription] = useAsyncAction(async () => {
    await billing.showManageSubscriptions();
    await refreshEntitlement();
  });

  return (
    <Screen
      header={<BackHeader title="Unlatch Plus" isModal onBack={navigation.goBack} />}
      footer={
        <Footer>
          <Button variant="secondary" label="Manage subscription" onPress={manageSubscription} />
          <LegalLinks />
        </Footer>
      }
    >
      <PlanHero title={"You’re on\nUnlatch Plus."} />
      <RowGroup>
        <Row
          title={
            entitlement.period ? `${PERIOD_LABELS[entitlement.period].name} plan` : "Plus plan"
          }
          subtitle={describeSubscription(entitlement, clock)}
          leading={<IconTile icon="sparkles" tone="plus" />}
        />
      </RowGroup>
    </Screen>
  );
}
