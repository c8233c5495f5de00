import { z } from "zod";

import listings from "@/assets/seedListings.json";
import type { Variety } from "@/domain/varieties/variety";

const supplierSchema = z.object({
  name: z.string(),
  url: z.string(),
  region: z.enum(["unitedStates", "canada", "europe", "australia"]),
});

export const BUNDLED_SUPPLIERS = z.array(supplierSchema).parse(listings.suppliers);

/** Undefined unless `variety` is one of the popular varieties that the listings name. */
export function getRetailerSearchUrl(
  variety: Pick<Variety, "id" | "name">,
  affiliateTag: string | null,
): string | undefined {
  const { searchUrl, searchTerms, varietyIds } = listings.retailer;
  if (!varietyIds.includes(variety.id)) return undefined;
  const url = `${searchUrl}?k=${encodeURIComponent(`${variety.name} ${searchTerms}`)}`;
  return affiliateTag === null ? url : `${url}&tag=${encodeURIComponent(affiliateTag)}`;
}
