import type { Random } from "@/dev/scenarios/random";
import type { LocalDate } from "@/domain/dates/localDate";
import type { UserRecordLists } from "@/domain/records/collections";

export function addFarmOrders(records: UserRecordLists, _today: LocalDate, _random: Random): UserRecordLists {
  return records;
}
