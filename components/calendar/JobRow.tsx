import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AgendaActions } from "@/components/calendar/agendaActions";
import { AgendaCard } from "@/components/calendar/AgendaCard";
import { getActionName, JOB_APPEARANCE } from "@/components/calendar/jobAppearance";
import { useDueWarning } from "@/components/calendar/useDueWarning";
import { Checkbox } from "@/components/common/Checkbox";
import { Tag } from "@/components/common/Tag";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { VarietyThumbnail } from "@/components/illustrations/VarietyThumbnail";
import type { Job } from "@/domain/workSheet/jobs";
import { selectIllustration } from "@/store/varieties/varietySelectors";

interface JobRowProps {
  job: Job;
  /** Under its group, which already shows the action and the variety. */
  isNested: boolean;
  actions: AgendaActions;
}

export function JobRow({ job, isNested, actions }: JobRowProps): ReactElement {
  const { t } = useTranslation(["calendar", "steps"]);
  const { formatDate, formatDateTime, formatShortDate, formatWeight } = useFormatters();
  const illustration = useAppSelector((state) => selectIllustration(state, job.varietyId));
  const warning = useDueWarning(job);
  const { action, event, varietyName, trayLabel, seedGrams, harvestEndDate, presoakEndsAt } = job;

  const trays = t("steps:trayCount", { count: job.trayCount });
  const seed = seedGrams > 0 ? t("job.seed", { weight: formatWeight(seedGrams) }) : "";
  const until = harvestEndDate ? t("job.until", { date: formatShortDate(harvestEndDate) }) : "";
  const drain = presoakEndsAt && !warning ? t("job.drain", { drainTime: formatDateTime(presoakEndsAt) }) : "";
  const date = formatDate(job.date);
  const title = isNested && trayLabel !== "" ? trayLabel : varietyName;
  const tagLabel = isNested ? "" : getActionName(action, "short");
  const details = [trays, isNested ? "" : trayLabel, seed, drain, until];

  const card = (
    <AgendaCard
      title={title}
      warning={warning}
      details={details}
      accessibilityLabel={[title, tagLabel, warning, ...details, date].filter(Boolean).join(", ")}
      picture={!isNested && <VarietyThumbnail illustration={illustration} size={44} />}
      tag={!isNested && <Tag label={tagLabel} {...JOB_APPEARANCE[action]} />}
      isDone={event.done}
      onPress={() => actions.openPlanting(event.plantingId)}
      checkbox={
        <Checkbox
          label={[getActionName(action, "full"), varietyName, trayLabel, date].filter(Boolean).join(", ")}
          isChecked={event.done}
          onChange={() => actions.toggleEvent(event)}
        />
      }
    />
  );
  return isNested ? <View className="pl-6">{card}</View> : card;
}
