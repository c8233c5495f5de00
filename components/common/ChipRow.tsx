import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

interface ChipRowProps {
  /** The accessible name of the group. */
  label?: string;
  children: ReactNode;
}

export function ChipRow({ label, children }: ChipRowProps): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap items-center gap-x-2">
      {children}
    </View>
  );
}
