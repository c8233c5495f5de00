import { toLocalInstant } from "@/domain/dates/localDate";
import { DEFAULT_REPEAT_RULE, listSeriesDates } from "@/domain/series/repeatRule";

const instants = listSeriesDates("2026-09-06", { ...DEFAULT_REPEAT_RULE, count: 52 }).map((date) =>
  toLocalInstant(date, "12:00"),
);

process.stdout.write(
  JSON.stringify({
    weekdays: [...new Set(instants.map((instant) => instant.getDay()))],
    utcOffsetCount: new Set(instants.map((instant) => instant.getTimezoneOffset())).size,
  }),
);
