import { renderSVG } from "uqr";

import { buildLabelCode } from "@/domain/labels/labelCode";
import type { TrayLabel } from "@/domain/labels/trayLabels";
import type { Planting } from "@/domain/plantings/planting";
import { getSchedule } from "@/domain/plantings/schedule";
import type { Formatters } from "@/i18n/formatters";
import { i18n } from "@/i18n/i18n";
import { DETAIL_SEPARATOR, joinDetails } from "@/i18n/joinDetails";

/** The text of a label, which the preview and the printed page share. None of it is escaped. */
export interface LabelText {
  name: string;
  lines: { text: string; isBold?: boolean }[];
}

function describeSteps(planting: Planting, { formatShortDate }: Formatters): string {
  return getSchedule(planting)
    .events.filter(({ type }) => type === "unstack" || type === "lightsOn")
    .map(({ action, date }) => `${i18n.t(`steps:shortAction.${action}`)} ${formatShortDate(date)}`)
    .join(DETAIL_SEPARATOR);
}

export function describeLabel(
  { planting, trayCount, trayNumber }: TrayLabel,
  formatters: Formatters,
): LabelText {
  const { dates } = getSchedule(planting);
  const trays =
    trayNumber === undefined
      ? i18n.t("steps:trayCount", { count: trayCount })
      : i18n.t("labels:label.tray", { trayNumber, trayCount });
  const lotNumber = planting.seedLot?.lotNumber;
  const harvestDates = formatters.formatDateRange(dates.harvestStart, dates.harvestEnd);
  const lines = [
    { text: joinDetails([planting.trayLabel, trays]) },
    { text: i18n.t("labels:label.plant", { date: formatters.formatDateWithYear(planting.plantDate) }) },
    { text: describeSteps(planting, formatters) },
    { text: i18n.t("labels:label.harvest", { dates: harvestDates }), isBold: true },
    { text: lotNumber ? i18n.t("labels:label.lot", { lotNumber }) : "" },
  ];
  return { name: planting.varietySnapshot.name, lines: lines.filter((line) => line.text !== "") };
}

/** Scanners read all eight masks, and scoring them to choose one takes most of the encoding time. */
const MASK_PATTERN = 2;

/** Black on white in every theme. Level M lets a scanner read a label with 15% of its code soiled. */
export function renderLabelQrCode(plantingId: string): string {
  return renderSVG(buildLabelCode(plantingId), {
    ecc: "M",
    border: 3,
    pixelSize: 1,
    maskPattern: MASK_PATTERN,
  });
}
