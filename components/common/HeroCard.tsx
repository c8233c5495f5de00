import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppearance } from "@/components/theme/useAppearance";

/** The green summary card. Text inside it takes `color="onHero"`. */
export function HeroCard({
  className = "",
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  const { colors } = useAppearance();
  return (
    <View className={`overflow-hidden rounded-3xl border border-control-border p-4 ${className}`}>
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
