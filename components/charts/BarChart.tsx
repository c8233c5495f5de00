import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { BarChart as GiftedBarChart } from "react-native-gifted-charts";

import { AxisLabels } from "@/components/charts/AxisLabels";
import { useAppearance } from "@/components/theme/useAppearance";

const GAP_RATIO = 0.22;
const MAX_BAR_WIDTH = 56;
const MIN_BAR_HEIGHT = 2;
/** The hex alpha of a bar that is not highlighted. */
const MUTED_ALPHA = "66";

export interface ChartBar {
  label: string;
  value: number;
  /** The value with its unit, such as "4.2 kg". */
  valueText: string;
  emphasis?: "highlight" | "danger";
}

interface BarChartProps {
  /** Starts the text equivalent, which then lists each bar's label and value. It is not drawn. */
  title: string;
  bars: readonly ChartBar[];
  /** Draws a dashed line at `value`. */
  limit?: { value: number; label: string };
  height?: number;
}

export function BarChart({ title, bars, limit, height = 96 }: BarChartProps): ReactElement {
  const { colors } = useAppearance();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(limit?.value ?? 0, ...bars.map((bar) => bar.value)) || 1;
  const columnWidth = width / Math.max(bars.length, 1);
  const barWidth = Math.min(columnWidth * (1 - GAP_RATIO), MAX_BAR_WIDTH);
  const barColors = { highlight: colors.accent, danger: colors.danger, muted: colors.accent + MUTED_ALPHA };
  const description = [title, limit?.label, ...bars.map((bar) => `${bar.label}: ${bar.valueText}`)];

  return (
    <View accessible role="img" aria-label={description.filter(Boolean).join(". ")} className="gap-1">
      <View
        className="pointer-events-none overflow-hidden"
        style={{ height }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <GiftedBarChart
            data={bars.map((bar) => ({ value: bar.value, frontColor: barColors[bar.emphasis ?? "muted"] }))}
            width={width}
            height={height}
            maxValue={maxValue}
            barWidth={barWidth}
            spacing={columnWidth - barWidth}
            initialSpacing={(columnWidth - barWidth) / 2}
            endSpacing={0}
            minHeight={MIN_BAR_HEIGHT}
            barBorderRadius={Math.min(barWidth / 3, 8)}
            hideAxesAndRules
            yAxisLabelWidth={0}
            yAxisThickness={0}
            yAxisExtraHeight={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            disableScroll
            disablePress
          />
        )}
        {limit && (
          <View
            className="absolute inset-x-0 border border-dashed border-outline"
            style={{ top: height * (1 - limit.value / maxValue) }}
          />
        )}
      </View>
      <AxisLabels labels={bars.map((bar) => bar.label)} width={width} />
    </View>
  );
}
