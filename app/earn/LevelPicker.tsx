import { Badge } from "@/components/ui/Badge";
import { Row, RowGroup } from "@/components/ui/Row";
import { SelectionMark } from "@/components/ui/SelectableCard";
import { LEVEL_NAMES } from "@/constants/labels";
import { MINUTES_PER_ANSWER } from "@/domain/earnTest";
import { isLevelAllowed } from "@/domain/entitlement";
import type { Plan } from "@/types/entitlement";
import { LEVELS, type Level } from "@/types/subject";
import { formatCount } from "@/utils/formatting";

interface LevelPickerProps {
  plan: Plan;
  selectedLevel: Level;
  onSelect(level: Level): void;
}

export function LevelPicker({ plan, selectedLevel, onSelect }: LevelPickerProps) {
  return (
    <RowGroup role="radiogroup" aria-label="Level">
      {LEVELS.map((level) => (
        <Row
          key={level}
          title={LEVEL_NAMES[level]}
          subtitle={`${formatCount(MINUTES_PER_ANSWER[level], "minute")} per right answer`}
          trailing={
            isLevelAllowed(level, plan) ? (
              <SelectionMark isSelected={level === selectedLevel} />
            ) : (
              <Badge tone="plus" icon="lock-closed" label="Plus" />
            )
          }
          isSelected={level === selectedLevel}
          onPress={() => onSelect(level)}
        />
      ))}
    </RowGroup>
  );
}
