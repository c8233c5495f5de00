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
  { back: [[-8, 32, -14, 18], [8, 27, 15, 18]], front: [[0, 56, 0, 27]] },
  { back: [[-4, 56, -12, 20], [9, 22, 15, 16]], front: [[2, 50, 11, 23], [-8, 25, -12, 19]] },
  { back: [[-7, 44, -14, 18], [8, 24, 15, 17]], front: [[2, 60, 6, 24], [-6, 21, -7, 17]] },
  { back: [[6, 45, 13, 20], [-9, 25, -14, 17]], front: [[-3, 57, -7, 25], [7, 20, 9, 17]] },
  { back: [[4, 60, 8, 23]], front: [[-5, 41, -11, 23], [8, 25, 11, 20]] },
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
  const { back, front } = leafShape === "blade" || leafShape === "thread" ? GRASS : composition;
  const direction = random(0, 1) < 0.5 ? -1 : 1;

  const drawPoses = (poses: Pose[], brightness: number, stemWidth: number): Layer[] => {
    const paths = poses.flatMap(([offsetX, height, lean, leafSize]) => {
      const base = [SIZE / 2 + offsetX * direction, 95] as const;
      const plant = { base, height: height + random(-2, 2), lean: lean * direction, leafSize };
      return tracePlant(leafShape, plant, random);
    });
    return paintPlants(paths, illustration, { brightness, stemWidth, hasDetail: brightness > 1 });
  };

  const layers = [
    fillPath(traceRectangle(0, 0, SIZE, SIZE, 24), getIllustrationTint(illustration)),
    ...drawPoses(back, 0.84, 2.7),
    ...drawPoses(front, 1.02, 3.4),
    fillPath(SOIL, "#6B4A35"),
  ];
  return { width: SIZE, height: SIZE, layers };
}

const getCachedScene = createSceneCache(256);

export function getThumbnailScene(illustration: Illustration): Scene {
  return getCachedScene(getIllustrationKey(illustration), () => drawThumbnail(illustration));
}
