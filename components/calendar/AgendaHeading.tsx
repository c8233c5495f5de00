import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AgendaActions } from "@/components/calendar/agendaActions";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { countDaysBetween, getDateParts, type LocalDate } from "@/domain/dates/localDate";
import type { ScheduleEvent } from "@/domain/plantings/schedule";
import { selectToday } from "@/store/clock/todaySlice";

interface AgendaHeadingProps {
  /** null for the overdue section. */
  date: LocalDate | null;
  checkableEvents: readonly ScheduleEvent[];
  actions: AgendaActions;
}

export function AgendaHeading({ date, checkableEvents, actions }: AgendaHeadingProps): ReactElement {
  const { t } = useTranslation(["calendar", "steps"]);
  const { formatDateWithYear, formatLongDate } = useFormatters();
  const today = useAppSelector(selectToday);

  function getTitle(): string {
    if (date === null) return t("steps:overdue");
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t("today");
    if (Math.abs(dayOffset) === 1) return t(dayOffset > 0 ? "tomorrow" : "yesterday");
    return getDateParts(date).year === getDateParts(today).year
      ? formatLongDate(date)
      : formatDateWithYear(date);
  }

  const title = getTitle();
  // The minimum height equals the button's, so that rows do not move when the button disappears.
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <AppText weight="semibold" color={date === null ? "danger" : "text"} isHeading className="shrink">
        {title}
      </AppText>
      {checkableEvents.length > 0 && (
        <Button
          variant="text"
          label={t("markAllDone")}
          accessibilityLabel={t("markAllDoneLabel", { section: title })}
          onPress={() => actions.checkAll(checkableEvents)}
        />
      )}
    </View>
  );
}
