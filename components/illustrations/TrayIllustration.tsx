import { memo, type ReactElement } from "react";

import { getTrayScene } from "@/components/illustrations/scenes/trayScene";
import { SceneView } from "@/components/illustrations/SceneView";
import type { Stage } from "@/domain/plantings/stage";
import type { Illustration } from "@/domain/varieties/variety";

type TrayIllustrationProps = {
  illustration: Illustration;
  stage: Stage;
  /** Progress through the "light" stage, from 0 to 1. */
  growth?: number;
};

/** Fills the parent's width at an aspect ratio of 2:1. */
export const TrayIllustration = memo(function TrayIllustration({
  illustration,
  stage,
  growth,
}: TrayIllustrationProps): ReactElement {
  return <SceneView scene={getTrayScene(illustration, stage, growth)} width="100%" />;
});
