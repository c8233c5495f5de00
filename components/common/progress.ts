import type { ViewProps } from "react-native";

import type { Tone } from "@/components/theme/colors";

export interface ProgressProps {
  /** From 0 to 1. Values outside that range are clamped. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function clampProgress(progress: number): number {
  return Math.min(Math.max(progress, 0), 1);
}

export function getProgressAccessibilityProps(progress: number, label: string): ViewProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(clampProgress(progress) * 100),
  };
}
