import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AgendaActions } from "@/components/calendar/agendaActions";
import { AgendaCard } from "@/components/calendar/AgendaCard";
import { JOB_APPEARANCE } from "@/components/calendar/jobAppearance";
import { useDueWarning } from "@/components/calendar/useDueWarning";
import { Checkbox } from "@/components/common/Checkbox";
import { IconBadge } from "@/components/common/IconBadge";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { isCheckableEventType } from "@/domain/plantings/schedule";
import { type JobGroup, listTrayLabels } from "@/domain/workSheet/jobGroups";
import { listCheckableEvents } from "@/domain/workSheet/jobs";
import { describeJobGroup } from "@/i18n/workSheetText";
import { selectToday } from "@/store/clock/todaySlice";

const MAX_LABEL_COUNT = 3;

interface GroupRowProps {
  itemKey: string;
  group: JobGroup;
  isExpanded: boolean;
  actions: AgendaActions;
}

/** A group of one job does not expand: it opens and checks that job. */
export function GroupRow({ itemKey, group, isExpanded, actions }: GroupRowProps): ReactElement {
  const { t } = useTranslation("calendar");
  const formatters = useFormatters();
  const today = useAppSelector(selectToday);
  const { jobs, doneCount } = group;
  const warning = useDueWarning(jobs.find((job) => !job.event.done));

  const title = describeJobGroup(group, today, formatters);
  const events = jobs.map((job) => job.event);
  const onlyEvent = events.length === 1 ? events[0] : undefined;
  const isDone = doneCount === jobs.length;
  const hasCheckbox = onlyEvent !== undefined || events.every((event) => isCheckableEventType(event.type));

  const trayLabels = listTrayLabels(group);
  const labels = trayLabels.slice(0, MAX_LABEL_COUNT).join(", ");
  const hiddenLabelCount = trayLabels.length - MAX_LABEL_COUNT;

  function toggleGroup(): void {
    if (onlyEvent) actions.toggleEvent(onlyEvent);
    else if (isDone) actions.uncheckAll(events);
    else actions.checkAll(listCheckableEvents(jobs));
  }

  return (
    <AgendaCard
      title={title}
      warning={warning}
      details={[
        doneCount > 0 && !isDone ? t("job.doneCount", { doneCount, count: jobs.length }) : "",
        hiddenLabelCount > 0 ? t("job.moreLabels", { labels, count: hiddenLabelCount }) : labels,
      ]}
      picture={<IconBadge {...JOB_APPEARANCE[group.action]} />}
      isDone={isDone}
      isExpanded={onlyEvent ? undefined : isExpanded}
      onPress={() =>
        onlyEvent ? actions.openPlanting(onlyEvent.plantingId) : actions.toggleExpansion(itemKey)
      }
      checkbox={hasCheckbox && <Checkbox label={title} isChecked={isDone} onChange={toggleGroup} />}
    />
  );
}
