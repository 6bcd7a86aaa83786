import { Dial } from "@/components/ui/Dial";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCountUp } from "@/hooks/useCountUp";
import { useColors } from "@/hooks/useTheme";
import { formatCount } from "@/utils/formatting";

const DIAL_SIZE = 200;

export function ResultDial({ minutes, fraction }: { minutes: number; fraction: number }) {
  const { primary, textMuted } = useColors();
  const shownMinutes = useCountUp(minutes, 0);
  const label = `${formatCount(minutes, "minute")} added`;
  useAnnouncement(label);
  return (
    <Dial size={DIAL_SIZE} fraction={fraction} label={label} fillsOnMount>
      <Text variant="display" color={minutes > 0 ? primary : textMuted}>{`+${shownMinutes}`}</Text>
      <Text variant="bodyStrong" isMuted maxFontSizeMultiplier={1.3}>
        {minutes === 1 ? "minute" : "minutes"}
      </Text>
    </Dial>
  );
}
