import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/common/Icon";

const BAR_HEIGHT_RATIOS = [0.22, 0.38, 0.52, 0.7];

/** The illustration of a chart without data: rising bars, with a sprout on the last. */
export function SproutBars({ height }: { height: number }): ReactElement {
  const barWidth = height * 0.3;
  return (
    <View aria-hidden className="flex-row items-end" style={{ height, gap: height * 0.06 }}>
      {BAR_HEIGHT_RATIOS.map((ratio, index) => (
        <View key={ratio} className="items-center">
          {index === BAR_HEIGHT_RATIOS.length - 1 && <Icon name="sprout" tone="accent" size={barWidth} />}
          <View
            className="bg-accent"
            style={{
              width: barWidth,
              height: height * ratio,
              borderRadius: barWidth / 4,
              opacity: ratio * 0.7,
            }}
          />
        </View>
      ))}
    </View>
  );
}
