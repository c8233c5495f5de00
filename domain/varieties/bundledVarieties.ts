import varietiesJson from "@/assets/varieties.json";
import type { Variety } from "@/domain/varieties/variety";

/** A test validates the asset against `varietySchema`, so that start-up does not have to. */
export const BUNDLED_VARIETIES = varietiesJson as readonly Variety[];
