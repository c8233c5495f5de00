import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppDispatch } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import type { Variety } from "@/domain/varieties/variety";
import type { FigureField, VarietyFigure } from "@/domain/varieties/varietyFigures";
import { saveVarietyPreference } from "@/store/varieties/saveVarietyPreference";

interface FigureRowProps {
  label: string;
  value: string;
  isEstimated?: boolean;
  /** Given when `value` is the grower's own. */
  handbookValue?: string;
}

function FigureRow({ label, value, isEstimated = false, handbookValue }: FigureRowProps): ReactElement {
  const { t } = useTranslation("handbook");
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border py-2"
    >
      <AppText color="textMuted" className="shrink">
        {label}
      </AppText>
      <View className="shrink flex-row flex-wrap items-center gap-x-2">
        {isEstimated && (
          <AppText variant="caption" tone="light">
            {t("figures.estimated")}
          </AppText>
        )}
        {handbookValue !== undefined && (
          <AppText variant="caption" color="textMuted" className="shrink">
            {t("figures.handbookValue", { value: handbookValue })}
          </AppText>
        )}
        <AppText weight="semibold" color={handbookValue === undefined ? "text" : "accent"}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

interface FiguresCardProps {
  variety: Variety;
  figures: readonly VarietyFigure[];
}

export function FiguresCard({ variety, figures }: FiguresCardProps): ReactElement {
  const { t } = useTranslation(["handbook", "steps"]);
  const { formatWeight } = useFormatters();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const isDifficultyEstimated = variety.estimatedFields.includes("difficulty");

  function formatFigure(field: FigureField, value: number): string {
    if (field === "seedingRateGPer1020") return formatWeight(value);
    if (field === "harvestMinDays" || field === "harvestMaxDays") return t("figures.day", { day: value });
    if (value === 0) return t("figures.none");
    return t(field === "presoakHours" ? "figures.hourCount" : "steps:dayCount", { count: value });
  }

  function resetFigures(): void {
    const fields = { timings: undefined, seedGramsPer1020: undefined };
    showUndoToast(t("figures.resetDone"), dispatch(saveVarietyPreference(variety.id, fields)));
  }

  return (
    <Card>
      <AppText weight="semibold" isHeading className="pb-2">
        {t("figures.title")}
      </AppText>
      {figures.map(({ field, value, handbookValue, origin }) => (
        <FigureRow
          key={field}
          label={t(`field.${field}`)}
          value={formatFigure(field, value)}
          isEstimated={origin === "estimated"}
          handbookValue={origin === "adjusted" ? formatFigure(field, handbookValue) : undefined}
        />
      ))}
      {variety.typicalYieldGPer1020 !== undefined && (
        <FigureRow
          label={t("field.typicalYieldGPer1020")}
          value={formatWeight(variety.typicalYieldGPer1020)}
        />
      )}
      <FigureRow
        label={t("field.difficulty")}
        value={t(`difficulty.${variety.difficulty}`)}
        isEstimated={isDifficultyEstimated}
      />
      {(isDifficultyEstimated || figures.some(({ origin }) => origin === "estimated")) && (
        <AppText variant="caption" color="textMuted" className="pt-1">
          {t("figures.estimatedNote")}
        </AppText>
      )}
      {figures.some(({ origin }) => origin === "adjusted") && (
        <Button
          variant="secondary"
          isCompact
          className="mt-2"
          label={t("figures.reset")}
          onPress={resetFigures}
        />
      )}
    </Card>
  );
}
