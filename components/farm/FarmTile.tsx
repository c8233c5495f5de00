import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import type { IconName } from "@/components/common/Icon";
import { IconBadge } from "@/components/common/IconBadge";
import type { Tone } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";

interface FarmTileProps {
  title: string;
  caption: string;
  icon: IconName;
  tone: Tone;
  /** Colors the caption, which then names a problem. */
  isWarning?: boolean;
  onPress: () => void;
}

/** Half a row wide, or a whole row with large text. */
export function FarmTile({ title, caption, icon, tone, isWarning, onPress }: FarmTileProps): ReactElement {
  const { isLargeText } = useAppearance();
  const textClass = isLargeText ? "" : "text-center";
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${title}, ${caption}`}
      padding="none"
      className={
        isLargeText ? "w-full flex-row items-center gap-3 p-3" : "grow basis-2/5 items-center gap-1 p-2.5"
      }
    >
      <IconBadge icon={icon} tone={tone} size={44} />
      <View className="shrink">
        <AppText weight="semibold" className={textClass}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          weight={isWarning ? "semibold" : "regular"}
          color={isWarning ? "danger" : "textMuted"}
          className={textClass}
        >
          {caption}
        </AppText>
      </View>
    </Card>
  );
}
