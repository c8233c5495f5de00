import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { getIllustrationTint } from "@/components/illustrations/illustrationColors";
import { TrayIllustration } from "@/components/illustrations/TrayIllustration";

interface TrayPictureProps extends ComponentProps<typeof TrayIllustration> {
  /** Smaller corners and padding, for a list row. */
  isCompact?: boolean;
}

/** A tray on a panel in its leaf color. */
export function TrayPicture({ isCompact = false, ...trayProps }: TrayPictureProps): ReactElement {
  return (
    <View
      className={`items-center ${isCompact ? "rounded-xl py-1" : "rounded-3xl p-2"}`}
      style={{ backgroundColor: getIllustrationTint(trayProps.illustration) }}
    >
      <View className="w-full max-w-[310px]">
        <TrayIllustration {...trayProps} />
      </View>
    </View>
  );
}
