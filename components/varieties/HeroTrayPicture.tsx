import type { ReactElement } from "react";
import { View } from "react-native";

import { TrayIllustration } from "@/components/illustrations/TrayIllustration";
import type { Illustration } from "@/domain/varieties/variety";

interface HeroTrayPictureProps {
  illustration: Illustration;
  /** Sets the width and margins. */
  className: string;
}

/** A grown tray for a HeroCard. It has its own panel, because leaves lack contrast on the green card. */
export function HeroTrayPicture({ illustration, className }: HeroTrayPictureProps): ReactElement {
  return (
    <View className={`rounded-2xl bg-accent-muted py-1.5 ${className}`}>
      <TrayIllustration illustration={illustration} stage="harvest" />
    </View>
  );
}
