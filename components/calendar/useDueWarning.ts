import { useTranslation } from "react-i18next";

import { useFormatters } from "@/components/hooks/useFormatters";
import { useServices } from "@/components/hooks/useServices";
import { useAppSelector } from "@/components/hooks/useStore";
import { toLocalInstant } from "@/domain/dates/localDate";
import { PRESOAK_REMINDER_TIME } from "@/domain/notifications/jobNotifications";
import { isJobOverdue, type Job } from "@/domain/workSheet/jobs";
import { selectToday } from "@/store/clock/todaySlice";

/** Returns the warning for an overdue job or for today's open presoak. */
export function useDueWarning(job: Job | undefined): string | undefined {
  const { t } = useTranslation("calendar");
  const { formatShortDate } = useFormatters();
  const { clock } = useServices();
  const today = useAppSelector(selectToday);
  if (job === undefined || job.event.done) return undefined;
  if (isJobOverdue(job, today)) return t("job.wasDue", { date: formatShortDate(job.date) });
  if (job.action !== "presoak" || job.date !== today) return undefined;
  return t(clock.getNow() >= toLocalInstant(today, PRESOAK_REMINDER_TIME) ? "job.dueNow" : "job.dueToday");
}
