import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";

import { useAppNavigation } from "../navigation/routes";

export function ChooseAppsCard() {
  const navigation = useAppNavigation();
  return (
    <Card>
      <EmptyState
        isCompact
        icon="apps"
        title="Choose apps to restrict"
        message="They stay locked until you spend minutes."
      />
      <Button
        variant="secondary"
        icon="add"
        label="Restrictions"
        onPress={() => navigation.navigate("Restrictions")}
      />
    </Card>
  );
}
