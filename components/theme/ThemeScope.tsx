import { vars } from "nativewind";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { parseHexColor } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";

/** Fills its parent and defines the CSS variables behind the color classes. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppearance();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([token, color]) => [
            `--color-${token}`,
            parseHexColor(color).join(" "),
          ]),
        ),
      ),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
