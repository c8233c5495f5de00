import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Tag } from "@/components/common/Tag";
import { useFormatters } from "@/components/hooks/useFormatters";
import { StageBar } from "@/components/steps/StageBar";
import { ACTION_APPEARANCE, GERMINATION_APPEARANCE } from "@/components/steps/stepAppearance";
import { useAppearance } from "@/components/theme/useAppearance";
import { useTraySizeName } from "@/components/varieties/useTraySizeName";
import { listPreviewSteps, type PreviewStep } from "@/domain/newPlanting/preview";
import { getTotalSeedGrams, type Planting } from "@/domain/plantings/planting";

function PreviewRow({ step: { action, date, endDate, done } }: { step: PreviewStep }): ReactElement {
  const { t } = useTranslation(["newPlanting", "steps"]);
  const { formatDate, formatDateRange } = useFormatters();
  const { isLargeText } = useAppearance();
  const isMarker = action === "germination";
  const { icon, tone } = isMarker ? GERMINATION_APPEARANCE : ACTION_APPEARANCE[action];
  const actionName = isMarker ? t("steps:germination") : t(`steps:action.${action}`);
  const name = endDate === undefined ? actionName : t("preview.harvest");
  const dateText =
    endDate === undefined || endDate === date ? formatDate(date) : formatDateRange(date, endDate);
  const color = isMarker ? "textMuted" : "text";
  return (
    <View
      accessible
      role="listitem"
      aria-label={t(done ? "preview.doneRow" : "preview.row", { step: name, date: dateText })}
      className="flex-row items-center gap-3"
    >
      <Icon name={icon} tone={tone} size={20} />
      <View className={`flex-1 ${isLargeText ? "" : "flex-row items-center justify-between gap-3"}`}>
        <AppText color={color} className="shrink">
          {name}
        </AppText>
        <View className="flex-row items-center gap-1.5">
          {done && <Icon name="check-circle" color="accent" size={16} />}
          <AppText color={color} weight={isMarker ? "regular" : "semibold"} className="shrink">
            {dateText}
          </AppText>
        </View>
      </View>
    </View>
  );
}

interface SchedulePreviewProps {
  planting: Planting;
  /** Whether the days or the seed amount differ from the handbook's. */
  isAdjusted: boolean;
}

export function SchedulePreview({ planting, isAdjusted }: SchedulePreviewProps): ReactElement {
  const { t } = useTranslation("newPlanting");
  const { formatWeight } = useFormatters();
  const traySize = useTraySizeName();
  const singleTitle = t(isAdjusted ? "preview.adjustedTitle" : "preview.title");
  const title = planting.seriesId === undefined ? singleTitle : t("preview.firstTitle");
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText weight="semibold" color={isAdjusted ? "accent" : "text"} isHeading className="shrink">
          {title}
        </AppText>
        <Tag
          tone="stack"
          icon="seed"
          label={t("preview.seed", { weight: formatWeight(getTotalSeedGrams(planting)) })}
        />
      </View>
      <StageBar timings={planting.varietySnapshot} hasLegend={false} />
      <View role="list" aria-label={title} className="gap-2">
        {listPreviewSteps(planting).map((step) => (
          <PreviewRow key={step.action} step={step} />
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        {t("preview.seedPerTray", { weight: formatWeight(planting.seedGramsPerTray), traySize })}
      </AppText>
    </Card>
  );
}
