import isDeepEqual from "fast-deep-equal";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AgendaActions } from "@/components/calendar/agendaActions";
import { AgendaCard } from "@/components/calendar/AgendaCard";
import { AgendaHeading } from "@/components/calendar/AgendaHeading";
import { AgendaNote } from "@/components/calendar/AgendaNote";
import { GroupRow } from "@/components/calendar/GroupRow";
import { JobRow } from "@/components/calendar/JobRow";
import { IconBadge } from "@/components/common/IconBadge";
import { GERMINATION_APPEARANCE, OVERDUE_APPEARANCE } from "@/components/steps/stepAppearance";
import { PackingListCard } from "@/components/workSheet/PackingListCard";
import type { AgendaItem } from "@/domain/calendar/agendaItems";
import { formatSentenceName } from "@/i18n/varietyNames";

interface AgendaRowProps {
  item: AgendaItem;
  actions: AgendaActions;
}

function AgendaRowContent({ item, actions }: AgendaRowProps): ReactElement {
  const { t } = useTranslation(["calendar", "workSheet"]);
  switch (item.kind) {
    case "heading":
      return <AgendaHeading date={item.date} checkableEvents={item.checkableEvents} actions={actions} />;
    case "job":
      return <JobRow job={item.job} isNested={item.isNested} actions={actions} />;
    case "group":
      return (
        <GroupRow itemKey={item.key} group={item.group} isExpanded={item.isExpanded} actions={actions} />
      );
    case "overdueToggle":
      return (
        <AgendaCard
          title={t("summary.overdueJobs", { count: item.count })}
          picture={<IconBadge {...OVERDUE_APPEARANCE} />}
          isExpanded={item.isExpanded}
          onPress={() => actions.toggleExpansion(item.key)}
        />
      );
    case "packingToggle":
      return (
        <AgendaCard
          title={t("workSheet:packing.toggle", { count: item.count })}
          picture={<IconBadge icon="package-variant-closed" />}
          isExpanded={item.isExpanded}
          onPress={() => actions.toggleExpansion(item.key)}
        />
      );
    case "packingList":
      return <PackingListCard packingList={item.packingList} />;
    case "germination":
      return (
        <AgendaNote
          {...GERMINATION_APPEARANCE}
          text={t("germination", { varieties: item.varietyNames.map(formatSentenceName).join(", ") })}
        />
      );
    case "watering":
      return (
        <AgendaNote
          icon="watering-can-outline"
          tone="accent"
          text={t("watering", { count: item.trayCount })}
        />
      );
    case "noJobs":
      return <AgendaNote icon="calendar-blank-outline" tone="neutral" text={t("noJobs")} />;
  }
}

/** Items are rebuilt after every edit, so they are compared by value. */
export const AgendaRow = memo(function AgendaRow(props: AgendaRowProps): ReactElement {
  const { kind } = props.item;
  const topMarginClass = kind === "overdueToggle" ? "pt-3" : "";
  return (
    <View className={`px-5 ${topMarginClass} ${kind === "heading" ? "" : "pb-2"}`}>
      <AgendaRowContent {...props} />
    </View>
  );
}, isDeepEqual);
