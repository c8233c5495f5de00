import { addDays, getEarlierDate, listDates, type LocalDate } from "@/domain/dates/localDate";
import type { WorkIndex } from "@/domain/workSheet/workIndex";
import {
  buildWorkDay,
  buildWorkSheet,
  hasWork,
  type WorkDay,
  type WorkSheet,
} from "@/domain/workSheet/workSheet";

const FOLLOWING_DAY_COUNT = 21;

function listFollowingDays(index: WorkIndex, startDate: LocalDate, today: LocalDate): WorkDay[] {
  return listDates(startDate, FOLLOWING_DAY_COUNT)
    .map((date) => buildWorkDay(index, date, date === today))
    .filter((day) => hasWork(day) || day.germinatingVarietyNames.length > 0);
}

/**
 * Returns `selectedDate`, then the days with entries among the next FOLLOWING_DAY_COUNT. When there are none,
 * those days start at the next entry of an open planting instead.
 */
export function buildAgenda(index: WorkIndex, selectedDate: LocalDate, today: LocalDate): WorkSheet {
  const { overdueJobs, days } = buildWorkSheet(index, { startDate: selectedDate, dayCount: 1 }, today);
  let followingDays = listFollowingDays(index, addDays(selectedDate, 1), today);
  const laterDates = index.openDates.filter((date) => date > selectedDate);
  if (followingDays.length === 0 && laterDates.length > 0) {
    followingDays = listFollowingDays(index, laterDates.reduce(getEarlierDate), today);
  }
  return { overdueJobs, days: days.concat(followingDays) };
}
