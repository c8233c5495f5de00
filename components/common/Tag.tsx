import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon, type IconName } from "@/components/common/Icon";
import type { Tone } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";
import { useToneColors } from "@/components/theme/useToneColors";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = "neutral", icon }: TagProps): ReactElement {
  const { muted } = useToneColors(tone);
  const { scale } = useAppearance();
  // The outer row stops a column parent from stretching the pill, and lets a row parent center it.
  return (
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-2xl px-2.5 py-[3px]"
        style={{ backgroundColor: muted }}
      >
        {icon && <Icon name={icon} tone={tone} size={Math.round(14 * scale)} />}
        <AppText variant="caption" weight="semibold" tone={tone} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
}
