import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/common/Icon";
import type { Tone } from "@/components/theme/colors";
import { useToneColors } from "@/components/theme/useToneColors";

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  /** Diameter. */
  size?: number;
}

export function IconBadge({ icon, tone = "accent", size = 38 }: IconBadgeProps): ReactElement {
  const { muted } = useToneColors(tone);
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: muted }}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}
