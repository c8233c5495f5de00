import type { Planting } from "@/domain/plantings/planting";
import { i18n } from "@/i18n/i18n";
import { joinDetails } from "@/i18n/joinDetails";

/** Returns text such as "4 trays · Rack A1". */
export function describeTrays({ trayCount, trayLabel }: Pick<Planting, "trayCount" | "trayLabel">): string {
  return joinDetails([i18n.t("steps:trayCount", { count: trayCount }), trayLabel]);
}
