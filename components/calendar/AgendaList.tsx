import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, type Ref, useCallback, useMemo, useState } from "react";

import type { AgendaActions } from "@/components/calendar/agendaActions";
import { AgendaRow } from "@/components/calendar/AgendaRow";
import { useBulkCheck } from "@/components/calendar/useBulkCheck";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { useEventToggle } from "@/components/plantings/useEventToggle";
import { type AgendaItem, type AgendaOptions, listAgendaItems } from "@/domain/calendar/agendaItems";
import type { WorkSheet } from "@/domain/workSheet/workSheet";
import { selectWateredTrayCount } from "@/store/calendar/calendarSelectors";
import { selectToday } from "@/store/clock/todaySlice";

/** Lets the last row scroll clear of a toast. */
const CONTENT_STYLE = { paddingBottom: 72 };

interface AgendaListProps {
  workSheet: WorkSheet;
  layout: AgendaOptions["layout"];
  header: ReactElement;
  emptyState?: ReactElement;
  listRef?: Ref<FlashListRef<AgendaItem>>;
}

export function AgendaList({
  workSheet,
  layout,
  header,
  emptyState,
  listRef,
}: AgendaListProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const wateredTrayCount = useAppSelector(selectWateredTrayCount);
  const { toggleEvent, overlays } = useEventToggle();
  const { checkAll, uncheckAll, dialog } = useBulkCheck();
  const [expandedKeys, setExpandedKeys] = useState<ReadonlySet<string>>(new Set());

  const items = useMemo(
    () => listAgendaItems(workSheet, { today, expandedKeys, layout, wateredTrayCount }),
    [workSheet, today, expandedKeys, layout, wateredTrayCount],
  );

  const actions = useMemo<AgendaActions>(
    () => ({
      toggleEvent,
      checkAll,
      uncheckAll,
      openPlanting: (plantingId) => navigation.navigate("PlantingDetail", { plantingId }),
      toggleExpansion: (key) =>
        setExpandedKeys((previousKeys) => {
          const keys = new Set(previousKeys);
          if (!keys.delete(key)) keys.add(key);
          return keys;
        }),
    }),
    [toggleEvent, checkAll, uncheckAll, navigation],
  );

  const renderItem = useCallback<ListRenderItem<AgendaItem>>(
    ({ item }) => <AgendaRow item={item} actions={actions} />,
    [actions],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        // Anchoring a row would scroll the header away when another date is selected.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={CONTENT_STYLE}
      />
      {overlays}
      {dialog}
    </>
  );
}
