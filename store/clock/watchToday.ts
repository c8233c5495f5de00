import { addDays, toLocalDate, toLocalInstant } from "@/domain/dates/localDate";
import type { Unsubscribe } from "@/services/AppServices";
import { todayChanged } from "@/store/clock/todaySlice";
import type { AppThunk } from "@/store/storeTypes";

/** Refreshes `today` at midnight, and on foreground because timers do not run in the background. */
export function watchToday(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { clock, lifecycle }) => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function refreshToday(): void {
      const now = clock.getNow();
      const today = toLocalDate(now);
      dispatch(todayChanged(today));
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        refreshToday,
        toLocalInstant(addDays(today, 1), "00:00").getTime() - now.getTime(),
      );
    }

    refreshToday();
    const removeForegroundListener = lifecycle.addForegroundListener(refreshToday);
    return () => {
      clearTimeout(midnightTimer);
      removeForegroundListener();
    };
  };
}
