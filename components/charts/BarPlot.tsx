import type { ReactElement } from "react";
import { View } from "react-native";
import { BarChart as GiftedBarChart } from "react-native-gifted-charts";

import { useAppearance } from "@/components/theme/useAppearance";

const GAP_RATIO = 0.24;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_RADIUS = 6;
/** The hex alpha of a bar that is not highlighted. */
const MUTED_ALPHA = "66";

export interface PlotBar {
  value: number;
  emphasis?: "highlight" | "danger";
}

interface BarPlotProps {
  bars: readonly PlotBar[];
  maxValue: number;
  width: number;
  height: number;
}

/** Centers each bar in an equal share of `width`. A value of 0 has no bar, and any other is visible. */
export function BarPlot({ bars, maxValue, width, height }: BarPlotProps): ReactElement {
  const { colors } = useAppearance();
  const columnWidth = width / bars.length;
  const gap = columnWidth * GAP_RATIO;
  const barWidth = columnWidth - gap;
  const barRadius = Math.min(barWidth / 3, MAX_BAR_RADIUS);
  const minValue = (maxValue * MIN_BAR_HEIGHT) / height;
  const barColors = { highlight: colors.accent, danger: colors.danger, muted: colors.accent + MUTED_ALPHA };
  return (
    // The library applies `initialSpacing` to two nested views, so a margin centers the bars instead.
    <View style={{ marginLeft: gap / 2 }}>
      <GiftedBarChart
        data={bars.map(({ value, emphasis }) => ({
          value: value === 0 ? 0 : Math.max(value, minValue),
          frontColor: barColors[emphasis ?? "muted"],
        }))}
        width={width}
        height={height}
        maxValue={maxValue}
        barWidth={barWidth}
        spacing={gap}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={barRadius}
        barBorderTopRightRadius={barRadius}
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisThickness={0}
        xAxisLabelsHeight={0}
        disableScroll
        disablePress
      />
    </View>
  );
}
