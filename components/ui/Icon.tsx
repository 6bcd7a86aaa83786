import { Text } from "react-native";

import { ICON_CODE_POINTS, type IconName } from "@/constants/icons";
import { FONTS } from "@/constants/theme";

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

export function Icon({ name, color, size = 20 }: IconProps) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontFamily: FONTS.icons, fontSize: size, lineHeight: size, width: size, color }}
    >
      {String.fromCodePoint(ICON_CODE_POINTS[name])}
    </Text>
  );
}
