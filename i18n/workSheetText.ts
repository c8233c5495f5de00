import type { LocalDate } from "@/domain/dates/localDate";
import type { Amount } from "@/domain/sowingPlan/supply";
import type { JobGroup } from "@/domain/workSheet/jobGroups";
import { isJobOverdue } from "@/domain/workSheet/jobs";
import type { PackingShortage, ProductAmount } from "@/domain/workSheet/packingContents";
import type { Formatters } from "@/i18n/formatters";
import { i18n } from "@/i18n/i18n";
import { formatSentenceName, lowercaseSingleWord } from "@/i18n/varietyNames";

/** Returns a sentence such as "Soak 1.2 kg of pea for 6 trays". */
export function describeJobGroup(group: JobGroup, today: LocalDate, { formatWeight }: Formatters): string {
  const values = {
    variety: lowercaseSingleWord(formatSentenceName(group.varietyName)),
    trays: i18n.t("steps:trayCount", { count: group.trayCount }),
    seed: formatWeight(group.seedGrams),
  };
  const isHarvest = group.action === "harvestStart" || group.action === "harvestEnd";
  return isHarvest && group.jobs.every((job) => isJobOverdue(job, today))
    ? i18n.t("workSheet:overdueHarvest", values)
    : i18n.t(`workSheet:group.${group.action}`, values);
}

/** Returns a weight, a number of whole trays, or both. */
export function describePackingAmount({ grams, trayCount }: Amount, formatters: Formatters): string {
  const weight = formatters.formatWeight(grams);
  if (trayCount === 0) return weight;
  const amount = formatters.formatNumber(trayCount, 2);
  const trays = i18n.t("workSheet:packing.wholeTrays", { count: trayCount, amount });
  return grams > 0 ? `${weight} + ${trays}` : trays;
}

export function getProductName({ name }: ProductAmount): string {
  return name ?? i18n.t("workSheet:packing.deletedProduct");
}

/** Returns a sentence such as "Kale is 100 g short". */
export function describeShortage(shortage: PackingShortage, formatters: Formatters): string {
  return i18n.t(shortage.canSowInTime ? "workSheet:packing.toSow" : "workSheet:packing.short", {
    variety: formatSentenceName(shortage.varietyName),
    amount: describePackingAmount(shortage, formatters),
  });
}
