import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AxisLabels } from "@/components/charts/AxisLabels";
import { BarPlot, type PlotBar } from "@/components/charts/BarPlot";
import { getScaleMaximum, getWeightScaleMaximum } from "@/components/charts/chartLayout";
import { AppText } from "@/components/common/AppText";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppearance } from "@/components/theme/useAppearance";
import { useTextStyle } from "@/components/theme/useTextStyle";

export interface ChartBar extends PlotBar {
  label: string;
  /** The value with its unit, such as "4.2 kg". */
  valueText: string;
}

interface BarChartProps {
  /** Starts the text equivalent, which then lists each bar's label and value. It is not drawn. */
  title: string;
  bars: readonly ChartBar[];
  /** A weight is in grams, and its scale is in the grower's unit. */
  quantity?: "count" | "weight";
  /** Draws a dashed line at `value`. */
  limit?: { value: number; label: string };
  height: number;
}

/** The scale is beside the bars. With large text, only its maximum is shown, above them. */
export function BarChart({ title, bars, quantity = "count", limit, height }: BarChartProps): ReactElement {
  const { isLargeText } = useAppearance();
  const { formatNumber, formatWeight, weightUnit } = useFormatters();
  const { lineHeight } = useTextStyle("micro");
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(limit?.value ?? 0, ...bars.map((bar) => bar.value));
  const isWeight = quantity === "weight";
  const scaleMaximum = isWeight ? getWeightScaleMaximum(maxValue, weightUnit) : getScaleMaximum(maxValue);
  const description = [title, limit?.label, ...bars.map((bar) => `${bar.label}: ${bar.valueText}`)];

  function renderScaleLabel(value: number): ReactElement {
    return (
      <AppText variant="micro" weight="regular" color="textMuted">
        {isWeight ? formatWeight(value) : formatNumber(value)}
      </AppText>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description.filter(Boolean).join(". ")}
      className="flex-row items-start gap-1.5"
    >
      <View className="flex-1">
        {isLargeText ? renderScaleLabel(scaleMaximum) : <View style={{ height: lineHeight / 2 }} />}
        <View
          className="pointer-events-none overflow-hidden"
          style={{ height }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <View className="absolute inset-x-0 top-0 h-1/2 border-y border-border" />
          {width > 0 && <BarPlot bars={bars} maxValue={scaleMaximum} width={width} height={height} />}
          {limit && (
            <View
              className="absolute inset-x-0 border border-dashed border-outline"
              style={{ top: height * (1 - limit.value / scaleMaximum) }}
            />
          )}
        </View>
        <View className="h-px bg-border" />
        <AxisLabels labels={bars.map((bar) => bar.label)} width={width} />
      </View>
      {!isLargeText && (
        <View className="justify-between" style={{ minHeight: height / 2 + lineHeight }}>
          {renderScaleLabel(scaleMaximum)}
          {renderScaleLabel(scaleMaximum / 2)}
        </View>
      )}
    </View>
  );
}
