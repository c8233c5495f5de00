import { findFirstDayOverCapacity, forecastRackUsage } from "@/domain/rack/rackUsage";
import { buildPlanting } from "@/test/support/builders";

const context = { today: "2026-09-01", trayAreaRatio: 1 };

function getUsageByDate(fields, today = context.today) {
  const days = forecastRackUsage([buildPlanting({ trayCount: 4, ...fields })], { ...context, today });
  return Object.fromEntries(
    days.filter((day) => day.usedSlotCount > 0).map((day) => [day.date.slice(5), day.usedSlotCount]),
  );
}

test("a tray takes a slot from lights-on through the first harvest day", () => {
  expect(getUsageByDate({})).toEqual({ "09-06": 4, "09-07": 4, "09-08": 4, "09-09": 4 });
});

test("a tray for a later delivery keeps its slot until then", () => {
  const allocations = [
    { orderId: "order-1", customerName: "Market", deliveryDate: "2026-09-11", grams: 100 },
  ];
  expect(Object.keys(getUsageByDate({ allocations })).at(-1)).toBe("09-11");
});

test("overdue trays take slots today, less those that are lost", () => {
  const losses = [{ id: "loss", date: "2026-09-05", trayCount: 1, reason: "mold" }];
  expect(getUsageByDate({ losses }, "2026-09-20")).toEqual({ "09-20": 3 });
});

test("a crop that stays dark takes no slot", () => {
  expect(getUsageByDate({ timings: { blackoutDays: 5 } })).toEqual({});
});

test("smaller trays share a slot", () => {
  expect(getUsageByDate({ trayCount: 3, trayAreaRatio: 0.5 })["09-06"]).toBe(2);
});

describe("findFirstDayOverCapacity", () => {
  const stored = [buildPlanting({ trayCount: 6 })];

  test.each([
    [4, undefined],
    [5, { date: "2026-09-08", usedSlotCount: 11 }],
  ])("a draft of %i trays beside 6 in 10 slots gives %j", (trayCount, expectedDay) => {
    const draft = buildPlanting({ id: "draft", plantDate: "2026-09-03", trayCount });
    expect(findFirstDayOverCapacity([draft], stored, 10, context)).toEqual(expectedDay);
  });

  test("ignores a full day on which no draft is lit", () => {
    const draft = buildPlanting({ id: "draft", plantDate: "2026-10-01" });
    expect(findFirstDayOverCapacity([draft], stored, 5, context)).toBeUndefined();
  });

  test("counts an edited planting once", () => {
    expect(findFirstDayOverCapacity([buildPlanting({ trayCount: 8 })], stored, 10, context)).toBeUndefined();
  });
});
