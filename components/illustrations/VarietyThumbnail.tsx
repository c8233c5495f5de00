import { memo, type ReactElement } from "react";

import { getThumbnailScene } from "@/components/illustrations/scenes/thumbnailScene";
import { SceneView } from "@/components/illustrations/SceneView";
import type { Illustration } from "@/domain/varieties/variety";

type VarietyThumbnailProps = { illustration: Illustration; size: number };

export const VarietyThumbnail = memo(function VarietyThumbnail({
  illustration,
  size,
}: VarietyThumbnailProps): ReactElement {
  return <SceneView scene={getThumbnailScene(illustration)} width={size} />;
});
