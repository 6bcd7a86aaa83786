import { RestrictionsRow } from "@/components/RestrictionsRow";
import { TokenRow } from "@/components/TokenRow";
import { Badge } from "@/components/ui/Badge";
import { Row, RowGroup } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { getActiveSelection, listItems } from "@/domain/restrictions";
import { isItemUnlocked } from "@/domain/unlockSession";
import { useStoreState } from "@/hooks/useStore";

import { useAppNavigation } from "../navigation/routes";

const MAX_SHOWN_COUNT = 5;

export function RestrictedAppsSection() {
  const navigation = useAppNavigation();
  const restrictions = useStoreState((state) => state.document.restrictions);
  const session = useStoreState((state) => state.document.activeUnlock);
  const items = listItems(getActiveSelection(restrictions));
  const openItems = items.filter((item) => isItemUnlocked(session, item));
  const shownItems = [...new Set([...openItems, ...items])].slice(0, MAX_SHOWN_COUNT);
  const hiddenCount = items.length - shownItems.length;
  const openRestrictions = () => navigation.navigate("Restrictions");

  return (
    <Section title="Your apps">
      <RowGroup>
        <RestrictionsRow onPress={openRestrictions} />
        {shownItems.map((item) => (
          <TokenRow key={`${item.kind}/${item.token}`} item={item}>
            {openItems.includes(item) ? (
              <Badge tone="warning" icon="lock-open" label="Open" />
            ) : (
              <Badge icon="lock-closed" label="Locked" />
            )}
          </TokenRow>
        ))}
        {hiddenCount > 0 && <Row title={`${hiddenCount} more`} onPress={openRestrictions} />}
      </RowGroup>
    </Section>
  );
}
