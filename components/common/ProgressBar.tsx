import type { ReactElement } from "react";
import { View } from "react-native";

import {
  clampProgress,
  getProgressAccessibilityProps,
  type ProgressProps,
} from "@/components/common/progress";
import { useToneColors } from "@/components/theme/useToneColors";

export function ProgressBar({ progress, accessibilityLabel, tone = "accent" }: ProgressProps): ReactElement {
  const { strong, muted } = useToneColors(tone);
  return (
    <View
      {...getProgressAccessibilityProps(progress, accessibilityLabel)}
      className="h-2.5 flex-row overflow-hidden rounded-full"
      style={{ backgroundColor: muted }}
    >
      <View className="rounded-full" style={{ flex: clampProgress(progress), backgroundColor: strong }} />
      <View style={{ flex: 1 - clampProgress(progress) }} />
    </View>
  );
}
