import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";

import { AgendaList } from "@/components/calendar/AgendaList";
import { CalendarCard } from "@/components/calendar/CalendarCard";
import { SummaryCard } from "@/components/calendar/SummaryCard";
import { useAppSelector } from "@/components/hooks/useStore";
import { NotificationPermissionBanner } from "@/components/notifications/NotificationPermissionBanner";
import { useAppearance } from "@/components/theme/useAppearance";
import type { AgendaItem } from "@/domain/calendar/agendaItems";
import type { LocalDate } from "@/domain/dates/localDate";
import { selectAgenda } from "@/store/calendar/calendarSelectors";

interface CalendarAgendaProps {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function CalendarAgenda({ selectedDate, onSelect }: CalendarAgendaProps): ReactElement {
  const agenda = useAppSelector((state) => selectAgenda(state, selectedDate));
  const { isLargeText } = useAppearance();
  const listRef = useRef<FlashListRef<AgendaItem>>(null);
  useScrollToTop(listRef);

  // With large text the grid can start below the first screenful, so scrolling up would hide it.
  useEffect(() => {
    if (!isLargeText) listRef.current?.scrollToTop();
  }, [selectedDate, isLargeText]);

  return (
    <AgendaList
      listRef={listRef}
      workSheet={agenda}
      layout="calendar"
      header={
        <View className="gap-2.5 px-5 pt-1">
          <SummaryCard />
          <NotificationPermissionBanner />
          <CalendarCard selectedDate={selectedDate} onSelect={onSelect} />
        </View>
      }
    />
  );
}
