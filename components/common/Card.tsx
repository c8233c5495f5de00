import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { useAppearance } from "@/components/theme/useAppearance";

const PADDING_CLASSES = { regular: "p-4", compact: "p-3", rows: "px-4 py-1", none: "" };

interface CardProps {
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?: () => void;
  /** The accessible name of a pressable card. Defaults to its text. */
  accessibilityLabel?: string;
  /** "rows" suits ListRow, SwitchRow and RadioRow children. */
  padding?: keyof typeof PADDING_CLASSES;
  className?: string;
  children: ReactNode;
}

export function Card({
  onPress,
  accessibilityLabel,
  padding = "regular",
  className = "",
  children,
}: CardProps): ReactElement {
  const { colors } = useAppearance();
  const cardClass = `rounded-2xl border border-border bg-surface ${PADDING_CLASSES[padding]} ${className}`;
  const shadowStyle = { boxShadow: `0 1px 3px ${colors.scrim}0F` };
  if (!onPress)
    return (
      <View className={cardClass} style={shadowStyle}>
        {children}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`active:opacity-70 ${cardClass}`}
      style={shadowStyle}
    >
      {children}
    </Pressable>
  );
}
