import { fillPath, type Layer, type Scene } from "@/components/illustrations/geometry/layer";
import { traceRectangle } from "@/components/illustrations/geometry/path";
import { paintPlants, tracePlant } from "@/components/illustrations/geometry/plant";
import { createRandom } from "@/components/illustrations/geometry/random";
import { getIllustrationTint } from "@/components/illustrations/illustrationColors";
import { createSceneCache, getIllustrationKey } from "@/components/illustrations/scenes/sceneCache";
import type { Illustration } from "@/domain/varieties/variety";

const SIZE = 100;
const SOIL = "M17 98.9C24 91 36 87 50 87S76 91 83 98.9Q79.6 100 76 100H24Q20.4 100 17 98.9Z";

type Pose = [offsetX: number, height: number, lean: number, leafSize: number];
type Composition = { back: Pose[]; front: Pose[] };

// prettier-ignore
const COMPOSITIONS: [Composition, ...Composition[]] = [
  { back: [[-8, 37, -15, 16], [8, 32, 16, 16]], front: [[0, 57, 0, 25]] },
  { back: [[-5, 56, -13, 19], [9, 24, 17, 14]], front: [[2, 51, 11, 22], [-8, 27, -13, 16]] },
  { back: [[-7, 46, -16, 16], [7, 48, 16, 16]], front: [[0, 63, 1, 20], [1, 27, -2, 20]] },
  { back: [[6, 43, 14, 18], [-9, 23, -16, 14]], front: [[-3, 58, -9, 23], [5, 22, 8, 16]] },
];

// prettier-ignore
const GRASS: Composition = {
  back: [[-19, 47, -20, 17], [-9, 62, -10, 18], [4, 66, 5, 18], [16, 54, 17, 17]],
  front: [[-14, 42, -13, 19], [-2, 60, -3, 21], [10, 52, 9, 20], [20, 34, 16, 17]],
};

function drawThumbnail(illustration: Illustration): Scene {
  const { leafShape } = illustration;
  const random = createRandom(getIllustrationKey(illustration));
  const composition = COMPOSITIONS[Math.floor(random(0, COMPOSITIONS.length))] ?? COMPOSITIONS[0];
  const { back, front } = leafShape === "blade" ? GRASS : composition;
  const direction = random(0, 1) < 0.5 ? -1 : 1;

  const drawPoses = (poses: Pose[], brightness: number, stemWidth: number): Layer[] => {
    const paths = poses.flatMap(([offsetX, height, lean, leafSize]) => {
      const base = [SIZE / 2 + offsetX * direction, 95] as const;
      const plant = { base, height: height + random(-2, 2), lean: lean * direction, leafSize };
      return tracePlant(leafShape, plant, random);
    });
    return paintPlants(paths, illustration, { brightness, stemWidth, hasVeins: brightness > 1 });
  };

  const layers = [
    fillPath(traceRectangle(0, 0, SIZE, SIZE, 24), getIllustrationTint(illustration)),
    ...drawPoses(back, 0.8, 2.6),
    ...drawPoses(front, 1.04, 3.3),
    fillPath(SOIL, "#6B4A35"),
  ];
  return { width: SIZE, height: SIZE, layers };
}

const getCachedScene = createSceneCache(256);

export function getThumbnailScene(illustration: Illustration): Scene {
  return getCachedScene(getIllustrationKey(illustration), () => drawThumbnail(illustration));
}
