import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppearance } from "@/components/theme/useAppearance";

interface HeroCardProps {
  /** Halves the vertical padding. */
  isCompact?: boolean;
  className?: string;
  children: ReactNode;
}

/** The green summary card. Text inside it takes `color="onHero"`. */
export function HeroCard({ isCompact = false, className = "", children }: HeroCardProps): ReactElement {
  const { colors } = useAppearance();
  return (
    <View
      className={`overflow-hidden rounded-3xl border border-control-border px-4 ${isCompact ? "py-2" : "py-4"} ${className}`}
    >
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
