import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { CalendarAgenda } from "@/components/calendar/CalendarAgenda";
import { NoPlantings } from "@/components/calendar/NoPlantings";
import { IconButton } from "@/components/common/IconButton";
import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { type TabParams, useAppNavigation } from "@/components/navigation/routes";
import { useAppearance } from "@/components/theme/useAppearance";
import type { LocalDate } from "@/domain/dates/localDate";
import { selectHasPlantings } from "@/store/calendar/calendarSelectors";
import { selectToday } from "@/store/clock/todaySlice";

export default function CalendarScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, "Calendar">): ReactElement {
  const { t } = useTranslation(["calendar", "workSheet"]);
  const { formatDate, formatLongDate } = useFormatters();
  const { isLargeText } = useAppearance();
  const stackNavigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const hasPlantings = useAppSelector(selectHasPlantings);

  // The `date` param is the selection. It is unset for today, so that the selection follows midnight.
  const selectedDate = (hasPlantings ? route.params?.date : undefined) ?? today;
  const selectDate = useCallback(
    (date: LocalDate) => navigation.setParams({ date: date === today ? undefined : date }),
    [navigation, today],
  );

  const header = (
    <TabHeader
      title={t("today")}
      caption={isLargeText ? formatDate(today) : formatLongDate(today)}
      action={
        <>
          {hasPlantings && (
            <IconButton
              icon="clipboard-text-outline"
              label={t("workSheet:title")}
              onPress={() => stackNavigation.navigate("WorkSheet", { date: selectedDate })}
            />
          )}
          <IconButton
            icon="plus"
            variant="primary"
            label={t("newPlanting")}
            onPress={() =>
              stackNavigation.navigate(
                "NewPlanting",
                selectedDate > today ? { plantDate: selectedDate } : undefined,
              )
            }
          />
        </>
      }
    />
  );

  return (
    <Screen header={header} isScrollable={!hasPlantings} isPadded={!hasPlantings}>
      {hasPlantings ? <CalendarAgenda selectedDate={selectedDate} onSelect={selectDate} /> : <NoPlantings />}
    </Screen>
  );
}
