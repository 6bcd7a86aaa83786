import { useEffect } from "react";

import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { usePlayback } from "@/hooks/usePlayback";
import { useToast } from "@/hooks/useToast";

import { IconTile } from "../ui/IconTile";
import { Touchable } from "../ui/Touchable";

interface SpeakerButtonProps {
  text: string;
  locale: string;
  isDisabled?: boolean;
}

export function SpeakerButton({ text, locale, isDisabled }: SpeakerButtonProps) {
  const { play, status } = usePlayback(text, locale);
  const showToast = useToast();

  useEffect(() => {
    if (status === "failed")
      showToast({ text: "The voice isn’t available right now.", tone: "danger" });
  }, [status, showToast]);

  return (
    <Touchable aria-label={`Hear ${text}`} disabled={isDisabled} onPress={() => play()}>
      <IconTile
        icon={status === "playing" ? "volume-high" : "volume-medium"}
        tone={isDisabled ? "neutral" : "primary"}
        size={MIN_TOUCH_SIZE}
      />
    </Touchable>
  );
}
