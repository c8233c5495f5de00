import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/common/Icon";
import { useAppSelector } from "@/components/hooks/useStore";
import { VarietyThumbnail } from "@/components/illustrations/VarietyThumbnail";
import { useAppearance } from "@/components/theme/useAppearance";
import { selectIllustration } from "@/store/varieties/varietySelectors";

/** Draws a blend's badge when `varietyId` is undefined. Large text needs the width, so it hides the picture. */
export function ProductPicture({
  varietyId,
  size = 44,
}: {
  varietyId?: string;
  size?: number;
}): ReactElement | null {
  const { isLargeText } = useAppearance();
  const illustration = useAppSelector((state) => selectIllustration(state, varietyId ?? ""));
  if (isLargeText) return null;
  if (varietyId !== undefined) return <VarietyThumbnail illustration={illustration} size={size} />;
  return (
    <View
      className="items-center justify-center bg-accent-muted"
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Icon name="bowl-mix" tone="accent" size={size * 0.55} />
    </View>
  );
}
