import type { ReactElement } from "react";
import { View } from "react-native";
import { Circle } from "react-native-progress";

import { AppText } from "@/components/common/AppText";
import {
  clampProgress,
  getProgressAccessibilityProps,
  type ProgressProps,
} from "@/components/common/progress";
import { useAppearance } from "@/components/theme/useAppearance";
import { useToneColors } from "@/components/theme/useToneColors";

interface ProgressRingProps extends Omit<ProgressProps, "accessibilityLabel"> {
  /** A few characters drawn inside, such as "Day 8". */
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** Diameter before text scaling. */
  size?: number;
}

export function ProgressRing({
  progress,
  label,
  accessibilityLabel = label,
  tone = "accent",
  size = 54,
}: ProgressRingProps): ReactElement {
  const { strong, muted } = useToneColors(tone);
  const { scale } = useAppearance();
  const diameter = Math.round(size * Math.max(scale, 1));
  return (
    <View {...getProgressAccessibilityProps(progress, accessibilityLabel)}>
      <Circle
        animated={false}
        progress={clampProgress(progress)}
        size={diameter}
        thickness={4}
        borderWidth={0}
        color={strong}
        unfilledColor={muted}
        strokeCap="round"
      />
      <View className="absolute inset-0 items-center justify-center px-1.5">
        <AppText variant="micro" className="text-center">
          {label}
        </AppText>
      </View>
    </View>
  );
}
