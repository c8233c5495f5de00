import { type Entry, listEntries } from "@/domain/sync/replacedVersions";
import type { LocalChange, ReplacedVersion } from "@/domain/sync/syncState";
import type { Formatters } from "@/i18n/formatters";
import { i18n } from "@/i18n/i18n";
import { joinDetails } from "@/i18n/joinDetails";

const translate = i18n.getFixedT(null, "sync", "replaced");

function getEntryKind(entry: Entry): "harvest" | "loss" | "purchase" | "correction" {
  if ("isSecondCut" in entry) return "harvest";
  if ("reason" in entry) return "loss";
  return "lotNumber" in entry ? "purchase" : "correction";
}

function describeEntry(entry: Entry | undefined, { formatShortDate, formatWeight }: Formatters): string {
  if (entry === undefined) return translate("removedEntry");
  const parts = [translate(getEntryKind(entry), { date: formatShortDate(entry.date) })];
  if ("trayCount" in entry) parts.push(i18n.t("steps:trayCount", { count: entry.trayCount }));
  if ("grams" in entry && entry.grams !== undefined) parts.push(formatWeight(entry.grams));
  return joinDetails(parts);
}

/** Returns the text of each field that is shown with its value. */
function formatFields(
  { kind, record }: LocalChange,
  formatters: Formatters,
): Record<string, string | undefined> {
  if (kind === "seedSource") {
    const { supplierName, url, pricePerUnit, unit = "" } = record;
    const price = pricePerUnit === undefined ? "" : formatters.formatPrice(pricePerUnit);
    return { supplierName, url, pricePerUnit: price, unit };
  }
  return {
    varietyId: record.varietySnapshot.name,
    plantDate: formatters.formatDate(record.plantDate),
    trayCount: String(record.trayCount),
    trayLabel: record.trayLabel,
    notes: record.notes,
    seedGramsPerTray: formatters.formatWeight(record.seedGramsPerTray),
  };
}

/** Returns one line for each thing that applying `version` would bring back. */
export function describeLostParts(version: ReplacedVersion, formatters: Formatters): string[] {
  const { change, lostFields, lostEntryIds } = version;
  if (change.record.deleted) return [translate("deleted")];
  const entries = new Map(listEntries(change.record).map((entry) => [entry.id, entry]));
  const values = formatFields(change, formatters);

  function describeField(name: string): string {
    const value = values[name];
    if (value === undefined) {
      const [groupName = name] = name.split(".");
      return translate(`change.${groupName}`, { defaultValue: translate("change.other") });
    }
    const field = translate(`field.${name}`, { defaultValue: name });
    return translate(value === "" ? "emptyValue" : "value", { field, value });
  }

  return [
    ...lostEntryIds.map((id) => describeEntry(entries.get(id), formatters)),
    ...new Set(lostFields.map(describeField)),
  ];
}
