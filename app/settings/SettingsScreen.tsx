import { useState } from "react";

import appConfig from "@/app.json";
import { RestrictionsRow } from "@/components/RestrictionsRow";
import { Badge } from "@/components/ui/Badge";
import { TitleHeader } from "@/components/ui/Header";
import { IconTile } from "@/components/ui/IconTile";
import { Row, RowGroup } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { FREE_APP_LIMIT } from "@/domain/restrictions";
import { useServices } from "@/hooks/useServices";
import { useStoreState } from "@/hooks/useStore";
import { useColors } from "@/hooks/useTheme";

import { NotificationsRow } from "./NotificationsRow";
import { ResetConfirmation } from "./ResetConfirmation";
import { useAppNavigation } from "../navigation/routes";
import { describeSubscription } from "../plan/describeSubscription";

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const { tones } = useColors();
  const subscription = useStoreState((state) =>
    state.plan === "plus" && state.entitlement
      ? describeSubscription(state.entitlement, clock)
      : null,
  );
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  return (
    <Screen header={<TitleHeader title="Settings" />}>
      <RowGroup>
        <Row
          title={subscription ? "Unlatch Plus" : "Free plan"}
          subtitle={subscription ?? `${FREE_APP_LIMIT} apps · Foundation tests`}
          leading={<IconTile icon="sparkles" tone="plus" />}
          accessory={!subscription && <Badge tone="plus" label="Upgrade" />}
          trailing={subscription ? undefined : null}
          onPress={() => navigation.navigate("Plan")}
        />
      </RowGroup>
      <Section title="Locking">
        <RowGroup>
          <RestrictionsRow onPress={() => navigation.navigate("Restrictions")} />
          <NotificationsRow />
        </RowGroup>
      </Section>
      <Section title="Your data">
        <RowGroup>
          <Row
            title="Privacy"
            subtitle="No account, no tracking"
            leading={<IconTile icon="eye-off" />}
            onPress={() => navigation.navigate("Privacy")}
          />
          <Row
            title="Reset progress"
            subtitle="Restrictions stay in place"
            titleColor={tones.danger.text}
            leading={<IconTile icon="trash" tone="danger" />}
            trailing={null}
            onPress={() => setIsConfirmingReset(true)}
          />
        </RowGroup>
      </Section>
      <Section title="About">
        <RowGroup>
          <Row
            title="Licenses"
            subtitle="Fonts and interpreters"
            leading={<IconTile icon="document-text" tone="neutral" />}
            onPress={() => navigation.navigate("Licenses")}
          />
        </RowGroup>
      </Section>
      <Text variant="caption" isMuted isCentered>{`Unlatch ${appConfig.expo.version}`}</Text>
      {isConfirmingReset && <ResetConfirmation onClose={() => setIsConfirmingReset(false)} />}
    </Screen>
  );
}
