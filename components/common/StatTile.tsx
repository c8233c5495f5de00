import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import type { Tone } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";

const MIN_TILE_WIDTH = 88;

interface StatTileProps {
  value: string;
  label: string;
  /** Colors the value. */
  tone?: Tone;
}

/** Belongs in a StatTileRow. */
export function StatTile({ value, label, tone }: StatTileProps): ReactElement {
  const { widthScale } = useAppearance();
  return (
    <View
      accessible
      className="max-w-full grow rounded-2xl border border-control-border bg-surface-muted p-2.5"
      style={{ minWidth: MIN_TILE_WIDTH * widthScale }}
    >
      <AppText variant="title" tone={tone}>
        {value}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export function StatTileRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
