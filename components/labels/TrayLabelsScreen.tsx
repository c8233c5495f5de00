import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Field } from "@/components/common/Field";
import { Header } from "@/components/common/Header";
import { IconButton } from "@/components/common/IconButton";
import { Screen } from "@/components/common/Screen";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useServices } from "@/components/hooks/useServices";
import { useAppSelector } from "@/components/hooks/useStore";
import { LabelPreview } from "@/components/labels/LabelPreview";
import { PlantingsField } from "@/components/labels/PlantingsField";
import { StartPositionCard } from "@/components/labels/StartPositionCard";
import { usePlantingSelection } from "@/components/labels/usePlantingSelection";
import type { ScreenProps } from "@/components/navigation/routes";
import { getDefaultPaper, getPageSize, LABEL_STOCKS, PAPER_NAMES } from "@/domain/labels/labelStock";
import {
  countLabels,
  LABEL_MODES,
  type LabelMode,
  listLabels,
  MAX_LABEL_COUNT,
} from "@/domain/labels/trayLabels";
import { selectToday } from "@/store/clock/todaySlice";
import { renderLabelPage } from "@/store/labels/labelPage";

export default function TrayLabelsScreen({ route, navigation }: ScreenProps<"TrayLabels">): ReactElement {
  const { t } = useTranslation("labels");
  const formatters = useFormatters();
  const { printer, locale } = useServices();
  const { isRunning, runTask } = useGuardedTask();
  const today = useAppSelector(selectToday);
  const selection = usePlantingSelection(route.params?.plantingId);
  const [mode, setMode] = useState<LabelMode>("tray");
  const [paper, setPaper] = useState(getDefaultPaper(locale.languageTag));
  const [skippedCount, setSkippedCount] = useState(0);

  const labelCount = countLabels(selection.plantings, mode);
  const labels = listLabels(selection.plantings, mode);
  const stock = LABEL_STOCKS[paper];

  function renderPage(): string {
    return renderLabelPage(labels, { stock, skippedCount, formatters });
  }

  function printLabels(): void {
    runTask(() => printer.printHtml(renderPage(), getPageSize(stock)), {
      context: "printLabels",
      failureMessage: t("printFailed"),
    });
  }

  function shareLabels(): void {
    runTask(() => printer.shareHtmlAsPdf(renderPage(), `tray-labels-${today}.pdf`, getPageSize(stock)), {
      context: "shareLabels",
      failureMessage: t("shareFailed"),
    });
  }

  const header = (
    <Header
      title={t("title")}
      action={
        <IconButton
          icon="qrcode-scan"
          label={t("scan.title")}
          onPress={() => navigation.navigate("ScanLabel")}
        />
      }
    />
  );
  if (selection.candidates.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="qrcode"
          title={t("empty.title")}
          message={t("empty.message")}
          action={{ label: t("empty.action"), onPress: () => navigation.navigate("NewPlanting") }}
        />
      </Screen>
    );
  }

  const footer = (
    <View className="flex-row items-center gap-2">
      <Button
        icon="printer-outline"
        label={t("print", { count: labels.length })}
        isLoading={isRunning}
        isDisabled={labels.length === 0}
        onPress={printLabels}
        className="flex-1"
      />
      <IconButton
        icon="share-variant"
        label={t("share")}
        isDisabled={isRunning || labels.length === 0}
        onPress={shareLabels}
      />
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      {labelCount > MAX_LABEL_COUNT ? (
        <Banner
          tone="danger"
          title={t("overLimit.title")}
          message={t("overLimit.message", {
            amount: formatters.formatNumber(labelCount),
            limit: MAX_LABEL_COUNT,
          })}
        />
      ) : (
        <LabelPreview labels={labels} />
      )}
      <PlantingsField selection={selection} />
      <Field label={t("mode.label")} hint={t("mode.hint", { limit: MAX_LABEL_COUNT })}>
        <SegmentedControl
          label={t("mode.label")}
          options={LABEL_MODES.map((value) => ({ value, label: t(`mode.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </Field>
      <Field label={t("paper.label")} hint={t(`paper.hint.${paper}`)}>
        <SegmentedControl
          label={t("paper.label")}
          options={PAPER_NAMES.map((value) => ({ value, label: t(`paper.${value}`) }))}
          value={paper}
          onChange={setPaper}
        />
      </Field>
      {labels.length > 0 && (
        <StartPositionCard
          labelCount={labels.length}
          skippedCount={skippedCount}
          onChange={setSkippedCount}
        />
      )}
    </Screen>
  );
}
