import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Disclosure } from "@/components/common/Disclosure";
import { countSheets, LABELS_PER_SHEET } from "@/domain/labels/labelStock";

interface StartPositionCardProps {
  labelCount: number;
  skippedCount: number;
  onChange: (skippedCount: number) => void;
}

/** A map of the first sheet, on which the positions that will be printed are filled. */
export function StartPositionCard({
  labelCount,
  skippedCount,
  onChange,
}: StartPositionCardProps): ReactElement {
  const { t } = useTranslation("labels");

  function renderPosition(index: number): ReactElement {
    const isPrinted = index >= skippedCount && index < skippedCount + labelCount;
    const isStart = index === skippedCount;
    const printedClass = isStart ? "border-accent bg-accent" : "border-accent bg-accent-muted";
    return (
      <Pressable
        key={index}
        role="radio"
        aria-label={t("start.title", { number: index + 1 })}
        aria-checked={isStart}
        onPress={() => onChange(index)}
        className={`min-h-11 grow basis-2/5 items-center justify-center rounded-lg border active:opacity-60 ${isPrinted ? printedClass : "border-dashed border-outline"}`}
      >
        <AppText variant="caption" weight="semibold" color={isStart ? "onAccent" : "text"}>
          {index + 1}
        </AppText>
      </Pressable>
    );
  }

  return (
    <Card padding="rows">
      <Disclosure
        icon="view-grid-outline"
        title={t("start.title", { number: skippedCount + 1 })}
        subtitle={t("start.sheets", { count: countSheets(labelCount, skippedCount) })}
      >
        <AppText variant="caption" color="textMuted">
          {t("start.hint")}
        </AppText>
        <View role="radiogroup" aria-label={t("start.group")} className="flex-row flex-wrap gap-1.5">
          {Array.from({ length: LABELS_PER_SHEET }, (_, index) => renderPosition(index))}
        </View>
      </Disclosure>
    </Card>
  );
}
