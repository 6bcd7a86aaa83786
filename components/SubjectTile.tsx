import { createTint } from "@/constants/theme";
import { SUBJECTS } from "@/content/subjects";
import { useColors } from "@/hooks/useTheme";
import type { SubjectId } from "@/types/subject";

import { Tile } from "./ui/IconTile";
import { Text } from "./ui/Text";

export function SubjectTile({ subjectId, size }: { subjectId: SubjectId; size?: number }) {
  const color = useColors().subjects[subjectId];
  return (
    <Tile backgroundColor={createTint(color)} size={size}>
      <Text variant="bodyStrong" color={color} allowFontScaling={false}>
        {SUBJECTS[subjectId].abbreviation}
      </Text>
    </Tile>
  );
}
