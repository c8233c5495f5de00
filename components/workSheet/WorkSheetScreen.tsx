import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AgendaList } from "@/components/calendar/AgendaList";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Header } from "@/components/common/Header";
import { IconButton } from "@/components/common/IconButton";
import { Screen } from "@/components/common/Screen";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useServices } from "@/components/hooks/useServices";
import { useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import type { ScreenProps } from "@/components/navigation/routes";
import { useAppearance } from "@/components/theme/useAppearance";
import { getAdjacentDate, getEndDate, getPeriodRange } from "@/domain/calendar/periods";
import { isWorkSheetEmpty } from "@/domain/workSheet/workSheet";
import { selectWorkSheet } from "@/store/calendar/calendarSelectors";
import { selectToday } from "@/store/clock/todaySlice";
import { selectPackingContext } from "@/store/workSheet/packingSelectors";
import { renderWorkSheetPage } from "@/store/workSheet/workSheetPage";

const PERIODS = ["day", "week"] as const;

export default function WorkSheetScreen({ route, navigation }: ScreenProps<"WorkSheet">): ReactElement {
  const { t } = useTranslation("workSheet");
  const formatters = useFormatters();
  const { isLargeText } = useAppearance();
  const formatDay = isLargeText ? formatters.formatDate : formatters.formatLongDate;
  const { printer } = useServices();
  const { isRunning, runTask } = useGuardedTask();
  const today = useAppSelector(selectToday);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>("day");
  const date = route.params?.date ?? today;
  const workSheet = useAppSelector((state) => selectWorkSheet(state, date, period));
  const packingContext = useAppSelector(selectPackingContext);

  const range = getPeriodRange(date, period, formatters.firstWeekday);
  const isEmpty = isWorkSheetEmpty(workSheet);
  const rangeText =
    period === "day" ? formatDay(date) : formatters.formatDateRange(range.startDate, getEndDate(range));

  function showAdjacentPeriod(direction: -1 | 1): void {
    navigation.setParams({ date: getAdjacentDate(range, direction, today) });
  }

  function renderPage(): string {
    return renderWorkSheetPage(workSheet, { today, formatters, packingContext });
  }

  function printPage(): void {
    runTask(() => printer.printHtml(renderPage()), {
      context: "printWorkSheet",
      failureMessage: t("printFailed"),
    });
  }

  function sharePage(): void {
    runTask(() => printer.shareHtmlAsPdf(renderPage(), `work-sheet-${period}-${range.startDate}.pdf`), {
      context: "shareWorkSheet",
      failureMessage: t("shareFailed"),
    });
  }

  const periodControls = (
    <View className="gap-1 px-5 pt-1">
      <SegmentedControl
        label={t("period.label")}
        options={PERIODS.map((value) => ({ value, label: t(`period.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t(`previous.${period}`)}
          onPress={() => showAdjacentPeriod(-1)}
        />
        <AppText weight="semibold" aria-live="polite" className="flex-1 text-center">
          {rangeText}
        </AppText>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t(`next.${period}`)}
          onPress={() => showAdjacentPeriod(1)}
        />
      </View>
    </View>
  );

  return (
    <Screen
      header={
        <Header
          title={t("title")}
          action={
            !isEmpty && (
              <IconButton
                icon="share-variant"
                label={t("share")}
                isDisabled={isRunning}
                onPress={sharePage}
              />
            )
          }
        />
      }
      footer={
        !isEmpty && (
          <Button icon="printer-outline" label={t("print")} isLoading={isRunning} onPress={printPage} />
        )
      }
      isScrollable={false}
      isPadded={false}
    >
      <AgendaList
        workSheet={workSheet}
        layout="workSheet"
        header={periodControls}
        emptyState={
          <View className="px-5">
            <EmptyState
              illustration={<SpotIllustration name="done" />}
              title={t(`empty.${period}`)}
              message={t("empty.message")}
            />
          </View>
        }
      />
    </Screen>
  );
}
