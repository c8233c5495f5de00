import { getSchedule } from "@/domain/plantings/schedule";
import { listCheckableEvents } from "@/domain/workSheet/jobs";
import { checkEventsAsPlantedToday } from "@/store/calendar/bulkChecks";
import { selectAgenda } from "@/store/calendar/calendarSelectors";
import { buildPlanting } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";

test("planted today moves only the late plantings, and leaves their later steps open", async () => {
  const plantings = [
    buildPlanting({ id: "late", varietyId: "pea" }),
    buildPlanting({ id: "sown", completedEvents: { plant: "2026-09-01" } }),
  ];
  const { store } = await createTestStore({ now: new Date(2026, 8, 7, 9), records: { plantings } });

  const { overdueJobs } = selectAgenda(store.getState(), "2026-09-07");
  store.dispatch(checkEventsAsPlantedToday(listCheckableEvents(overdueJobs)));

  const state = store.getState();
  const doneEvents = getSchedule(state.plantings.get("late")!).events.filter((event) => event.done);
  expect(doneEvents).toMatchObject([{ type: "presoak" }, { type: "plant", date: "2026-09-07" }]);
  expect(state.plantings.get("sown")).toMatchObject({
    plantDate: "2026-09-01",
    completedEvents: { lightsOn: "2026-09-06" },
  });
  expect(selectAgenda(state, "2026-09-07").overdueJobs).toEqual([]);
});
