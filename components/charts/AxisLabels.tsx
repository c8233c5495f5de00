import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { useAppearance } from "@/components/theme/useAppearance";

const MIN_LABEL_WIDTH = 38;

/**
 * Centers as many of `labels` as fit below their bars, ending near the last bar. The chart library's own
 * labels have a fixed height and clip large text.
 */
export function AxisLabels({ labels, width }: { labels: readonly string[]; width: number }): ReactElement {
  const { widthScale } = useAppearance();
  const columnWidth = width / labels.length;
  const minColumnCount = Math.ceil((MIN_LABEL_WIDTH * widthScale) / columnWidth);
  // Each label spans an odd number of columns, so that its center is the center of a bar.
  const columnsPerLabel = minColumnCount % 2 === 0 ? minColumnCount + 1 : minColumnCount;
  const labelCount = Math.floor(labels.length / columnsPerLabel);
  const firstIndex = labels.length - labelCount * columnsPerLabel + (columnsPerLabel - 1) / 2;
  return (
    <View className="flex-row justify-end">
      {Array.from({ length: labelCount }, (_, labelIndex) => (
        <AppText
          key={labelIndex}
          variant="micro"
          color="textMuted"
          className="text-center"
          style={{ width: columnsPerLabel * columnWidth }}
        >
          {labels[firstIndex + labelIndex * columnsPerLabel]}
        </AppText>
      ))}
    </View>
  );
}
