import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { useAppSelector } from "@/components/hooks/useStore";
import { VarietyThumbnail } from "@/components/illustrations/VarietyThumbnail";
import { getNameVariant } from "@/components/theme/getNameVariant";
import { useAppearance } from "@/components/theme/useAppearance";
import { selectIllustration } from "@/store/varieties/varietySelectors";

interface SeedHeadingProps {
  varietyId: string | undefined;
  title: string;
  subtitle: string;
  /** Heads a screen instead of a card. */
  isLarge?: boolean;
  /** Drawn after the text, or below it when text is large. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A variety's picture beside two lines of text. */
export function SeedHeading({
  varietyId = "",
  title,
  subtitle,
  isLarge = false,
  trailing,
  children,
}: SeedHeadingProps): ReactElement {
  const { isLargeText } = useAppearance();
  const illustration = useAppSelector((state) => selectIllustration(state, varietyId));
  return (
    <View className="flex-row items-center gap-3">
      {!isLargeText && <VarietyThumbnail illustration={illustration} size={isLarge ? 72 : 60} />}
      <View className="flex-1 gap-0.5">
        <AppText
          variant={isLarge ? getNameVariant(title) : "body"}
          weight={isLarge ? "bold" : "semibold"}
          isHeading={isLarge}
        >
          {title}
        </AppText>
        {subtitle !== "" && (
          <AppText variant={isLarge ? "body" : "caption"} color="textMuted">
            {subtitle}
          </AppText>
        )}
        {isLargeText && trailing}
        {children}
      </View>
      {!isLargeText && trailing}
    </View>
  );
}
