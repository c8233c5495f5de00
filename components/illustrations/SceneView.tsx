import type { ReactElement } from "react";
import { View, type DimensionValue } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Scene } from "@/components/illustrations/geometry/layer";

type SceneViewProps = { scene: Scene; width: DimensionValue };

/** Renders `scene` as a decorative image, hidden from screen readers. */
export function SceneView({ scene, width }: SceneViewProps): ReactElement {
  return (
    <View aria-hidden style={{ width, aspectRatio: scene.width / scene.height, pointerEvents: "none" }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${scene.width} ${scene.height}`}>
        {scene.layers.map((layer, index) => (
          <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...layer} />
        ))}
      </Svg>
    </View>
  );
}
