import { serializeCsv } from "@/domain/spreadsheets/csv";
import {
  createVarietyRow,
  type ExportColumn,
  type ExportRow,
  HARVEST_COLUMNS,
  listHarvestRows,
  listPlantingRows,
  listSeedSourceRows,
  PLANTING_COLUMNS,
  SEED_SOURCE_COLUMNS,
  type ValueLabels,
  VARIETY_COLUMNS,
} from "@/domain/spreadsheets/exportRows";
import { listUpcomingJobs, serializeJobCalendar } from "@/domain/spreadsheets/jobCalendar";
import type { Job } from "@/domain/workSheet/jobs";
import { i18n } from "@/i18n/i18n";
import { selectAllPlantings, selectOpenPlantings } from "@/store/plantings/plantingSelectors";
import { selectSeedSources } from "@/store/seeds/seedSourceSelectors";
import { selectFormatters } from "@/store/settings/settingsSelectors";
import type { AppThunk, RootState } from "@/store/storeTypes";
import {
  selectVarieties,
  selectVarietyById,
  selectVarietyPreference,
} from "@/store/varieties/varietySelectors";

export type CsvName = "plantings" | "harvests" | "varieties" | "seed-sources";

function selectTable(state: RootState, name: CsvName): [readonly ExportColumn[], ExportRow[]] {
  const labels: ValueLabels = {
    ...i18n.t("spreadsheets:value", { returnObjects: true }),
    ...i18n.t("steps:lossReason", { returnObjects: true }),
  };
  switch (name) {
    case "plantings":
      return [PLANTING_COLUMNS, listPlantingRows(selectAllPlantings(state), state.today, labels)];
    case "harvests":
      return [HARVEST_COLUMNS, listHarvestRows(selectAllPlantings(state), labels)];
    case "varieties":
      return [
        VARIETY_COLUMNS,
        selectVarieties(state).map((variety) =>
          createVarietyRow(variety, selectVarietyPreference(state, variety.id)),
        ),
      ];
    case "seed-sources":
      return [
        SEED_SOURCE_COLUMNS,
        selectSeedSources(state).flatMap((source) =>
          listSeedSourceRows(source, selectVarietyById(state, source.varietyId ?? "")?.name, labels),
        ),
      ];
  }
}

export function shareCsv(name: CsvName): AppThunk<Promise<void>> {
  return (_dispatch, getState, { files }) => {
    const state = getState();
    const [columns, rows] = selectTable(state, name);
    const text = serializeCsv([
      columns.map((column) => i18n.t(`spreadsheets:heading.${column}`)),
      ...rows.map((row) => columns.map((column) => row[column])),
    ]);
    return files.shareFile({ name: `traylight-${name}-${state.today}.csv`, mimeType: "text/csv", text });
  };
}

export function shareJobCalendar(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { clock, files, locale }) => {
    const state = getState();
    const { formatWeight } = selectFormatters(state, locale);

    function describeJob({ event, varietyName, trayCount, trayLabel, seedGrams }: Job): {
      summary: string;
      description: string;
    } {
      const action = i18n.t(`steps:action.${event.action}`);
      const trays = i18n.t("steps:trayCount", { count: trayCount });
      const seed = seedGrams > 0 && i18n.t("spreadsheets:calendar.seed", { weight: formatWeight(seedGrams) });
      return {
        summary: `${action}: ${varietyName} (${trays})`,
        description: [trayLabel, seed].filter(Boolean).join("\n"),
      };
    }

    const jobs = listUpcomingJobs(selectOpenPlantings(state), state.today);
    const text = serializeJobCalendar(jobs, {
      name: i18n.t("spreadsheets:calendar.name"),
      now: clock.getNow(),
      describeJob,
    });
    return files.shareFile({ name: `traylight-jobs-${state.today}.ics`, mimeType: "text/calendar", text });
  };
}
