import type { AppContext, Companion } from "@/desktop/companion";
import { findPlanting } from "@/desktop/storage/records";
import { DAYS_PER_WEEK, type LocalDate, toLocalDate } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { createFormatters, type Formatters } from "@/i18n/formatters";

interface WeekInfo {
  /** 1 is Monday and 7 is Sunday. */
  firstDay: number;
}

const { locale: languageTag, hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: "numeric",
}).resolvedOptions();
// Node 22 has the `weekInfo` property, and later versions have the method.
const locale: { region?: string; weekInfo?: WeekInfo; getWeekInfo?: () => WeekInfo } = new Intl.Locale(
  languageTag,
);
const SYSTEM_FORMAT = {
  languageTag,
  uses24HourClock: !hour12,
  currencyCode: null,
  firstWeekday: ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 0) % DAYS_PER_WEEK,
};

const FORMATTERS_BY_UNIT = {
  g: createFormatters({ ...SYSTEM_FORMAT, weightUnit: "g" }),
  oz: createFormatters({ ...SYSTEM_FORMAT, weightUnit: "oz" }),
};

/** What the views need besides their records. */
export interface ViewContext {
  today: LocalDate;
  formatters: Formatters;
}

export function getViewContext(context: AppContext): ViewContext {
  const { store, getNow } = context.var.companion;
  const { weightUnit = locale.region === "US" ? "oz" : "g" } = store.getConfiguration();
  return { today: toLocalDate(getNow()), formatters: FORMATTERS_BY_UNIT[weightUnit] };
}

/** Changes whenever an open page can be out of date. */
export function getRevision({ store, pairing, getNow }: Companion): string {
  return [store.getSequenceNumber(), toLocalDate(getNow()), pairing.getCode()?.digits].join();
}

export function buildUrl(path: string, parameters: Record<string, string | undefined>): string {
  const entries = Object.entries(parameters).flatMap(([name, value]) => (value ? [[name, value]] : []));
  return entries.length === 0 ? path : `${path}?${new URLSearchParams(entries).toString()}`;
}

/** Returns the planting that the `id` query parameter names, unless it is deleted. */
export function findRequestedPlanting(context: AppContext): Planting | undefined {
  const planting = findPlanting(context.var.companion.store, context.req.query("id") ?? "");
  return planting?.deleted ? undefined : planting;
}
