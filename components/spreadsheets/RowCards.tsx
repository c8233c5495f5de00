import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { VarietyThumbnail } from "@/components/illustrations/VarietyThumbnail";
import { useAppearance } from "@/components/theme/useAppearance";
import { getHarvestedOn, getYieldGrams, isFinished } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import type { AddedRow, SkippedRow, UnknownCrop } from "@/domain/spreadsheets/importTypes";
import { formatHarvestDayRange } from "@/domain/varieties/stageDurations";
import type { Variety } from "@/domain/varieties/variety";
import { joinDetails } from "@/i18n/joinDetails";
import { describeProblem, shortenCell } from "@/store/spreadsheets/importText";
import { selectIllustration, selectVarietyById } from "@/store/varieties/varietySelectors";

const THUMBNAIL_SIZE = 48;

function joinLines(...lines: (string | false | undefined)[][]): string {
  return lines.map(joinDetails).filter(Boolean).join("\n");
}

function ImportedPlantingRow({ planting }: { planting: Planting }): ReactElement {
  const { t } = useTranslation(["spreadsheets", "steps"]);
  const { formatDateWithYear, formatShortDate, formatWeight } = useFormatters();
  const { isLargeText } = useAppearance();
  const illustration = useAppSelector((state) => selectIllustration(state, planting.varietyId));
  const harvestedOn = getHarvestedOn(planting);
  const yieldGrams = getYieldGrams(planting);
  const outcome =
    harvestedOn === undefined
      ? isFinished(planting) && t("value.discarded")
      : t("preview.harvested", { date: formatShortDate(harvestedOn) });
  return (
    <ListRow
      leading={!isLargeText && <VarietyThumbnail illustration={illustration} size={THUMBNAIL_SIZE} />}
      title={planting.varietySnapshot.name}
      subtitle={joinLines(
        [
          formatDateWithYear(planting.plantDate),
          t("steps:trayCount", { count: planting.trayCount }),
          planting.trayLabel,
        ],
        [t("preview.seedPerTray", { weight: formatWeight(planting.seedGramsPerTray) })],
        [outcome, yieldGrams !== undefined && formatWeight(yieldGrams)],
      )}
    />
  );
}

function ImportedVarietyRow({ variety }: { variety: Variety }): ReactElement {
  const { t } = useTranslation(["spreadsheets", "steps"]);
  const { formatWeight } = useFormatters();
  const { isLargeText } = useAppearance();
  const { presoakHours, stackDays, blackoutDays } = variety;
  return (
    <ListRow
      leading={!isLargeText && <VarietyThumbnail illustration={variety.illustration} size={THUMBNAIL_SIZE} />}
      title={variety.name}
      subtitle={joinLines(
        [
          t("steps:dayRange", { range: formatHarvestDayRange(variety) }),
          t("preview.seedRate", { weight: formatWeight(variety.seedingRateGPer1020) }),
        ],
        [
          presoakHours > 0 && t("preview.presoak", { hours: presoakHours }),
          t("preview.covered", { stackDays, blackoutDays }),
        ],
      )}
    />
  );
}

export function AddedRowCard({ row }: { row: AddedRow }): ReactElement {
  const { t } = useTranslation("spreadsheets");
  return (
    <Card padding="rows">
      {"planting" in row ? (
        <ImportedPlantingRow planting={row.planting} />
      ) : (
        <ImportedVarietyRow variety={row.variety} />
      )}
      {row.notes.length > 0 && (
        <View className="mb-3 gap-1 rounded-xl bg-surface-muted px-3 py-2">
          {row.notes.map((note) => (
            <AppText key={note} variant="caption" color="textMuted">
              {t(`note.${note}`)}
            </AppText>
          ))}
        </View>
      )}
    </Card>
  );
}

export function SkippedRowCard({ row }: { row: SkippedRow }): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const isFault = row.field !== undefined || row.reason === "extraCells";
  return (
    <Card padding="rows">
      <ListRow
        icon={isFault ? "alert-outline" : "minus"}
        tone={isFault ? "light" : "neutral"}
        title={t(row.name === "" ? "preview.row" : "preview.namedRow", {
          rowNumber: row.rowNumber,
          name: shortenCell(row.name),
        })}
        subtitle={describeProblem(row)}
      />
    </Card>
  );
}

interface UnknownCropCardProps {
  crop: UnknownCrop;
  varietyId: string | undefined;
  onPress: () => void;
}

export function UnknownCropCard({ crop, varietyId, onPress }: UnknownCropCardProps): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const variety = useAppSelector((state) => selectVarietyById(state, varietyId ?? ""));
  return (
    <Card padding="rows">
      <ListRow
        icon={variety ? "check" : "help"}
        tone={variety ? "accent" : "light"}
        title={shortenCell(crop.name)}
        subtitle={
          variety
            ? t("preview.matchedTo", { name: variety.name })
            : t("preview.chooseVariety", { count: crop.rowCount })
        }
        onPress={onPress}
      />
    </Card>
  );
}
