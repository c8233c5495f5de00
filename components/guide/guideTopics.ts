import type { GuideTopic } from "@/components/navigation/routes";
import type { Stage } from "@/domain/plantings/stage";

export type ArticleTopic = Exclude<GuideTopic, "troubleshooting">;

/** In reading order. */
export const ARTICLE_TOPICS: readonly ArticleTopic[] = [
  "supplies",
  "sowing",
  "covering",
  "lightAndWater",
  "harvest",
  "foodSafety",
];

/** The tray stages that illustrate each topic. The list of topics shows the first. */
export const TOPIC_STAGES: Record<ArticleTopic, readonly [Stage, ...Stage[]]> = {
  supplies: ["planned"],
  sowing: ["presoak"],
  covering: ["stack", "blackout"],
  lightAndWater: ["light"],
  harvest: ["harvest"],
  foodSafety: ["harvested"],
};

export function getNextTopic(topic: ArticleTopic): GuideTopic {
  return ARTICLE_TOPICS[ARTICLE_TOPICS.indexOf(topic) + 1] ?? "troubleshooting";
}
