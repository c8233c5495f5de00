export const DETAIL_SEPARATOR = " · ";

/** Joins the parts of a caption, such as "2 trays · Rack A1". Empty and absent parts are skipped. */
export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}
