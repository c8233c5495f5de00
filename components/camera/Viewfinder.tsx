import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useAppearance } from "@/components/theme/useAppearance";

const CORNERS_PATH =
  "M8 24V14a6 6 0 0 1 6-6h10M76 8h10a6 6 0 0 1 6 6v10M92 76v10a6 6 0 0 1-6 6H76M24 92H14a6 6 0 0 1-6-6V76";

/** A square frame with corner marks over the camera preview in `children`. */
export function Viewfinder({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppearance();
  return (
    <View className="aspect-square w-full max-w-[420px] self-center overflow-hidden rounded-3xl border border-border bg-surface-muted">
      {children}
      <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
        <Svg width="100%" height="100%" viewBox="4 4 92 92" fill="none" strokeLinecap="round">
          {/* The outline keeps the marks visible on both light and dark scenes. */}
          <Path d={CORNERS_PATH} stroke={colors.background} strokeWidth={2.4} />
          <Path d={CORNERS_PATH} stroke={colors.accent} strokeWidth={1.3} />
        </Svg>
      </View>
    </View>
  );
}
