import { useStoreState } from "@/hooks/useStore";

import { describeRestrictions } from "./describeRestrictions";
import { IconTile } from "./ui/IconTile";
import { Row } from "./ui/Row";

export function RestrictionsRow({ onPress }: { onPress(): void }) {
  const summary = useStoreState((state) =>
    describeRestrictions(state.document.restrictions, state.plan),
  );
  return (
    <Row
      title="Restrictions"
      subtitle={summary}
      leading={<IconTile icon="shield-checkmark" />}
      onPress={onPress}
    />
  );
}
