import { selectGroupTotals, selectTrayList } from "@/store/trays/traySelectors";
import { buildPlanting } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";

const cut = { id: "cut-1", date: "2026-08-31", trayCount: 1, isSecondCut: false };
const loss = { id: "loss-1", date: "2026-08-25", trayCount: 1, reason: "mold" };

const plantings = [
  buildPlanting({ id: "new", trayLabel: "Étagère 2" }),
  buildPlanting({ id: "partly-cut", plantDate: "2026-08-22", trayCount: 5, harvests: [cut] }),
  buildPlanting({ id: "soaking", varietyId: "pea", plantDate: "2026-09-02", presoakStartedAt: "2026-09-01" }),
  buildPlanting({ id: "next-month", plantDate: "2026-10-01" }),
  buildPlanting({ id: "next-week", plantDate: "2026-09-08" }),
  buildPlanting({ id: "discarded", plantDate: "2026-08-21", losses: [loss] }),
  buildPlanting({ id: "harvested", plantDate: "2026-08-20", harvests: [cut] }),
  buildPlanting({ id: "deleted", deleted: true }),
];

async function loadState() {
  return (await createTestStore({ records: { plantings } })).store.getState();
}

test.each([
  ["growing", "", ["partly-cut", "new", "soaking"]],
  ["planned", "", ["next-week", "next-month"]],
  ["finished", "", ["harvested", "discarded"]],
  ["growing", "PEA", ["soaking"]],
  ["growing", "etagere rad", ["new"]],
  ["finished", "pea", []],
])("group %s with query '%s' lists %j", async (group, query, expectedIds) => {
  expect(selectTrayList(await loadState(), group, query).map(({ id }) => id)).toEqual(expectedIds);
});

test("the growing totals omit trays that are cut", async () => {
  expect(selectGroupTotals(await loadState(), "growing")).toEqual({ plantingCount: 3, trayCount: 6 });
});
