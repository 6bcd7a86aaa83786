import { TokenRow } from "@/components/TokenRow";
import { IconButton } from "@/components/ui/IconButton";
import { RowGroup } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { TOKEN_KIND_NOUNS } from "@/constants/labels";
import { FREE_APP_LIMIT, listItemsOfKind, SYSTEM_TOKEN_LIMIT } from "@/domain/restrictions";
import { useColors } from "@/hooks/useTheme";
import type { Plan } from "@/types/entitlement";
import {
  TOKEN_KINDS,
  type RestrictedItem,
  type TokenKind,
  type TokenSelection,
} from "@/types/restrictionSet";

interface DraftListProps {
  draft: TokenSelection;
  plan: Plan;
  onRemove(item: RestrictedItem): void;
}

function getLimit(kind: TokenKind, plan: Plan): number {
  if (plan === "plus") return SYSTEM_TOKEN_LIMIT;
  return kind === "app" ? FREE_APP_LIMIT : 0;
}

export function DraftList({ draft, plan, onRemove }: DraftListProps) {
  const { tones, textMuted } = useColors();
  return TOKEN_KINDS.map((kind) => {
    const items = listItemsOfKind(draft, kind);
    if (items.length === 0) return null;
    const limit = getLimit(kind, plan);
    const { singular, plural } = TOKEN_KIND_NOUNS[kind];
    return (
      <Section
        key={kind}
        title={plural}
        accessory={
          <Text variant="badge" color={items.length > limit ? tones.warning.text : textMuted}>
            {limit === 0 ? "Plus only" : `${items.length} of ${limit}`}
          </Text>
        }
      >
        <RowGroup>
          {items.map((item, index) => (
            <TokenRow key={item.token} item={item}>
              <IconButton
                isBorderless
                icon="remove-circle-outline"
                label={`Remove ${singular} ${index + 1}`}
                onPress={() => onRemove(item)}
              />
            </TokenRow>
          ))}
        </RowGroup>
      </Section>
    );
  });
}
