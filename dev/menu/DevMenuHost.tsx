import { useState, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { getThemeColors } from "@/components/theme/colors";
import { ThemeScope } from "@/components/theme/ThemeScope";
import { createTypography } from "@/components/theme/typography";
import { AppearanceContext, type Appearance } from "@/components/theme/useAppearance";
import { DevMenu } from "@/dev/menu/DevMenu";
import type { Session } from "@/dev/preview/createSession";
import { useIsFramed } from "@/dev/preview/phoneFrame";

/** Not an AppearanceProvider, which would also restyle the status bar and the window. */
const MENU_APPEARANCE: Appearance = {
  ...createTypography("system", 1, 1),
  theme: "light",
  colors: getThemeColors("light"),
  isDark: false,
};

/** Shows the menu beside the phone frame, or behind an edge handle when there is no frame. */
export function DevMenuHost({ session }: { session: Session }): ReactElement {
  const isFramed = useIsFramed();
  const [isOpen, setIsOpen] = useState(false);

  if (!isFramed && !isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open the dev menu"
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-[42%] h-16 w-4 items-end justify-center"
      >
        <View className="h-10 w-1.5 rounded-l-md bg-neutral-500/50" />
      </Pressable>
    );
  }
  return (
    <View
      role="complementary"
      aria-label="Dev menu"
      className={
        isFramed
          ? "absolute inset-y-0 left-[430px] w-[380px] overflow-hidden rounded-3xl"
          : "absolute inset-0"
      }
    >
      <AppearanceContext value={MENU_APPEARANCE}>
        <ThemeScope>
          <DevMenu session={session} onClose={isFramed ? undefined : () => setIsOpen(false)} />
        </ThemeScope>
      </AppearanceContext>
    </View>
  );
}
