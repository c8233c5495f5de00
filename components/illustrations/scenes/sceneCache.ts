import type { Scene } from "@/components/illustrations/geometry/layer";
import type { Illustration } from "@/domain/varieties/variety";

/** Identifies an illustration by value; it is both the cache key and the random seed. */
export function getIllustrationKey({ leafShape, stemColor, leafColor }: Illustration): string {
  return `${leafShape}${stemColor}${leafColor}`;
}

/** Creates a cache that evicts its oldest entry above `maxSize` entries. */
export function createSceneCache(maxSize: number): (key: string, drawScene: () => Scene) => Scene {
  const scenes = new Map<string, Scene>();
  return (key, drawScene) => {
    const scene = scenes.get(key) ?? drawScene();
    scenes.set(key, scene);
    const [oldestKey] = scenes.keys();
    if (scenes.size > maxSize && oldestKey !== undefined) scenes.delete(oldestKey);
    return scene;
  };
}
