import { normalizeText } from "@/domain/text/search";

export type UnsafePlantKind = "nightshade" | "rhubarb" | "borage" | "sweetPea";

/** `exception` matches the edible plants that share a word with an unsafe one. */
const RULES: readonly { kind: UnsafePlantKind; pattern: RegExp; exception?: RegExp }[] = [
  {
    kind: "nightshade",
    pattern:
      /\b(?:tomato(?:es)?|tomatillos?|egg ?plants?|aubergines?|brinjals?|nightshades?|tobacco|solanum|solanaceae|capsicum|physalis|nicotiana)\b/,
  },
  { kind: "nightshade", pattern: /\bpotato(?:es)?\b/, exception: /\bsweet potato|\bpotato sweet\b/ },
  {
    kind: "nightshade",
    pattern: /\b(?:peppers?|chill?i(?:es|s)?|chiles?|jalapenos?|habaneros?|cayenne|paprika)\b/,
    exception: /\b(?:cress|grass|mint)\b/,
  },
  { kind: "rhubarb", pattern: /\b(?:rhubarb|rheum)\b/, exception: /\bchard\b/ },
  { kind: "borage", pattern: /\b(?:borage|borago)\b/ },
  { kind: "sweetPea", pattern: /\b(?:sweet ?peas?|lathyrus)\b/ },
];

/** Returns the kind of unsafe seedling that one of a variety's `names` suggests. */
export function findUnsafePlantKind(names: readonly (string | undefined)[]): UnsafePlantKind | undefined {
  const texts = names.map((name) => normalizeText(name ?? ""));
  return RULES.find(({ pattern, exception }) =>
    texts.some((text) => pattern.test(text) && !exception?.test(text)),
  )?.kind;
}
