import { getSpotScene, SPOT_NAMES } from "@/components/illustrations/scenes/spotScene";
import { getThumbnailScene } from "@/components/illustrations/scenes/thumbnailScene";
import { getTrayScene } from "@/components/illustrations/scenes/trayScene";
import type { Scene } from "@/components/illustrations/geometry/layer";
import { DEFAULT_ILLUSTRATION, LEAF_SHAPES } from "@/domain/varieties/variety";

const STAGES = [
  "planned",
  "presoak",
  "stack",
  "blackout",
  "light",
  "harvest",
  "harvested",
  "discarded",
] as const;
const illustrations = LEAF_SHAPES.map((leafShape) => ({ ...DEFAULT_ILLUSTRATION, leafShape }));

// The native SVG parser throws on malformed path data, where a browser ignores it.
const findInvalidLayers = ({ layers }: Scene) =>
  layers.filter(
    ({ d, fill, stroke = "none" }) =>
      !/^M[MLHVCSQTAZ\d .-]+$/i.test(d) ||
      [fill, stroke].some((color) => !/^(none|#[\dA-F]{6}([\dA-F]{2})?)$/i.test(color)),
  );

const getPathData = ({ layers }: Scene) => layers.map((layer) => layer.d);

describe.each(illustrations)("the $leafShape leaf shape", (illustration) => {
  test("has valid paths and colors in the thumbnail and every stage", () => {
    const scenes = [
      getThumbnailScene(illustration),
      ...STAGES.map((stage) => getTrayScene(illustration, stage)),
    ];
    expect(scenes.flatMap(findInvalidLayers)).toEqual([]);
  });

  test("has a thumbnail of at most 12 paths", () => {
    expect(getThumbnailScene(illustration).layers.length).toBeLessThanOrEqual(12);
  });
});

test("every spot illustration has valid paths and colors", () => {
  expect(SPOT_NAMES.map(getSpotScene).flatMap(findInvalidLayers)).toEqual([]);
});

test("white leaves do not overflow a color channel", () => {
  const illustration = { ...DEFAULT_ILLUSTRATION, leafColor: "#FFFFFF" };
  expect(findInvalidLayers(getTrayScene(illustration, "harvest"))).toEqual([]);
});

test("varieties that differ only in color have different geometry", () => {
  const recolored = getThumbnailScene({ ...DEFAULT_ILLUSTRATION, leafColor: "#4C9F46" });
  expect(getPathData(recolored)).not.toEqual(getPathData(getThumbnailScene(DEFAULT_ILLUSTRATION)));
});

test("illustrations with equal values share one cached scene", () => {
  expect(getThumbnailScene({ ...DEFAULT_ILLUSTRATION })).toBe(getThumbnailScene(DEFAULT_ILLUSTRATION));
});

test("a scene is redrawn identically after cache eviction", () => {
  const original = getTrayScene(DEFAULT_ILLUSTRATION, "harvest");
  for (let index = 10; index < 40; index++) {
    getTrayScene({ ...DEFAULT_ILLUSTRATION, leafColor: `#0000${index}` }, "discarded");
  }
  const redrawn = getTrayScene(DEFAULT_ILLUSTRATION, "harvest");
  expect(redrawn).not.toBe(original);
  expect(redrawn).toEqual(original);
});

test("growth changes the geometry of the light stage", () => {
  const early = getPathData(getTrayScene(DEFAULT_ILLUSTRATION, "light", 0));
  expect(getPathData(getTrayScene(DEFAULT_ILLUSTRATION, "light", 1))).not.toEqual(early);
});

test.each([
  [-1, 0],
  [NaN, 0],
  [Infinity, 1],
])("growth %d is clamped to %d", (growth, expected) => {
  expect(getTrayScene(DEFAULT_ILLUSTRATION, "light", growth)).toBe(
    getTrayScene(DEFAULT_ILLUSTRATION, "light", expected),
  );
});
