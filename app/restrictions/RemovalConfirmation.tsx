import { TokenRow } from "@/components/TokenRow";
import { Confirmation } from "@/components/ui/Confirmation";
import { RowGroup } from "@/components/ui/Row";
import type { RestrictedItem } from "@/types/restrictionSet";

/** Removing an item would otherwise be an instant, free unlock. */
const REMOVAL_DELAY_SECONDS = 10;

interface RemovalConfirmationProps {
  items: RestrictedItem[];
  hasDelay: boolean;
  onKeep(): void;
  onRemove(): Promise<void>;
}

export function RemovalConfirmation({
  items,
  hasDelay,
  onKeep,
  onRemove,
}: RemovalConfirmationProps) {
  const isSingle = items.length === 1;
  return (
    <Confirmation
      title={isSingle ? "Stop locking this?" : "Stop locking these?"}
      message={`${isSingle ? "It" : "They"} will open any time, with no minutes spent.`}
      cancelLabel="Keep locked"
      confirmLabel="Remove"
      delaySeconds={hasDelay ? REMOVAL_DELAY_SECONDS : 0}
      onCancel={onKeep}
      onConfirm={onRemove}
    >
      <RowGroup>
        {items.map((item) => (
          <TokenRow key={`${item.kind}/${item.token}`} item={item} />
        ))}
      </RowGroup>
    </Confirmation>
  );
}
