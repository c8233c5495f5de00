import type { ReactElement } from "react";
import { View } from "react-native";

import { listLabeledIndexes } from "@/components/charts/chartLayout";
import { AppText } from "@/components/common/AppText";
import { useAppearance } from "@/components/theme/useAppearance";

/** A tick marks each labeled bar. The chart library's own labels have a fixed height and clip large text. */
export function AxisLabels({ labels, width }: { labels: readonly string[]; width: number }): ReactElement {
  const { widthScale } = useAppearance();
  const columnWidth = width / labels.length;
  const indexes = listLabeledIndexes(labels, width, widthScale);

  function getCenter(index: number): number {
    return (index + 0.5) * columnWidth;
  }

  function renderLabel(index: number): ReactElement {
    const isOuter = index === 0 || index === labels.length - 1;
    return (
      <AppText
        key={index}
        variant="micro"
        weight="regular"
        color="textMuted"
        className={`text-center ${isOuter ? "shrink" : "absolute"}`}
        style={isOuter ? { minWidth: columnWidth } : { left: getCenter(index) - width / 4, width: width / 2 }}
      >
        {labels[index]}
      </AppText>
    );
  }

  return (
    <View>
      <View className="h-1">
        {indexes.map((index) => (
          <View
            key={index}
            className="absolute h-1 w-px bg-outline"
            style={{ left: getCenter(index) - 0.5 }}
          />
        ))}
      </View>
      <View className="flex-row justify-between gap-3">{indexes.map(renderLabel)}</View>
    </View>
  );
}
