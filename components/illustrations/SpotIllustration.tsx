import { memo, type ReactElement } from "react";

import { getSpotScene, type SpotName } from "@/components/illustrations/scenes/spotScene";
import { SceneView } from "@/components/illustrations/SceneView";

export const SpotIllustration = memo(function SpotIllustration({ name }: { name: SpotName }): ReactElement {
  const scene = getSpotScene(name);
  return <SceneView scene={scene} width={scene.width} />;
});
