import type { ReactElement } from "react";

import { IconBadge } from "@/components/common/IconBadge";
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
  if (varietyId === undefined) return <IconBadge icon="bowl-mix-outline" tone="blackout" size={size} />;
  return <VarietyThumbnail illustration={illustration} size={size} />;
}
