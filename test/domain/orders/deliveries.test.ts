import { findNextDeliveryDate, getOrderStatus, listDeliveryDates } from "@/domain/orders/deliveries";
import { buildOrder } from "@/test/support/orderBuilders";

test.each([
  [{ frequency: "once" }, []],
  [{ frequency: "weekly" }, ["2026-10-21", "2026-10-28", "2026-11-04", "2026-11-11"]],
  [{ frequency: "biweekly" }, ["2026-10-28", "2026-11-11"]],
  [{ frequency: "biweekly", skippedDates: ["2026-10-28"] }, ["2026-11-11"]],
  [{ frequency: "weekly", endDate: "2026-10-28" }, ["2026-10-21", "2026-10-28"]],
  [{ frequency: "weekly", isPaused: true }, []],
])("an order from 2026-09-16 with %j is delivered on %j", (fields, expectedDates) => {
  expect(listDeliveryDates(buildOrder(fields), "2026-10-20", "2026-11-11")).toEqual(expectedDates);
});

test("the next delivery is the first that is not skipped", () => {
  const order = buildOrder({ frequency: "weekly", skippedDates: ["2026-09-16", "2026-09-23"] });
  expect(findNextDeliveryDate(order, "2026-09-16")).toBe("2026-09-30");
});

test("a single order ends the day after its delivery", () => {
  expect(getOrderStatus(buildOrder(), "2026-09-16")).toBe("active");
  expect(getOrderStatus(buildOrder(), "2026-09-17")).toBe("ended");
});
