import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { AppText } from "@/components/common/AppText";
import {
  clampProgress,
  getProgressAccessibilityProps,
  type ProgressProps,
} from "@/components/common/progress";
import { useAppearance } from "@/components/theme/useAppearance";
import { useToneColors } from "@/components/theme/useToneColors";

const STROKE_WIDTH = 4;

interface ProgressRingProps extends Omit<ProgressProps, "accessibilityLabel"> {
  /** A few characters drawn inside, such as "Day 8". */
  label: string;
  /** Diameter before text scaling. */
  size?: number;
}

export function ProgressRing({
  progress,
  label,
  tone = "accent",
  size = 54,
}: ProgressRingProps): ReactElement {
  const { strong, muted } = useToneColors(tone);
  const { scale } = useAppearance();
  const diameter = Math.round(size * Math.max(scale, 1));
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: "none" };
  return (
    <View {...getProgressAccessibilityProps(progress, label)}>
      <Svg width={diameter} height={diameter}>
        <Circle {...circleProps} stroke={muted} />
        {progress > 0 && (
          <Circle
            {...circleProps}
            stroke={strong}
            strokeLinecap="round"
            strokeDasharray={[circumference * clampProgress(progress), circumference]}
            transform={`rotate(-90 ${String(center)} ${String(center)})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center px-1.5">
        <AppText variant="micro" className="text-center">
          {label}
        </AppText>
      </View>
    </View>
  );
}
