import { createBlendFormSchema, splitPercentEvenly } from "@/domain/orders/blendForm";
import { applyOrderForm, createOrderFormSchema, createOrderFormValues } from "@/domain/orders/orderForm";
import { buildLine, buildOrder } from "@/test/support/orderBuilders";

const TODAY = "2026-09-05";

const listMessages = (result) => result.error?.issues.map((issue) => issue.message) ?? [];

describe("order form", () => {
  function parseOrder(fields, weightUnit = "g") {
    const values = createOrderFormValues(buildOrder(), TODAY, weightUnit);
    return createOrderFormSchema(weightUnit, TODAY, null).safeParse({ ...values, ...fields });
  }

  test("an unedited weight in ounces keeps its grams", () => {
    expect(parseOrder({}, "oz").data.lines).toEqual([buildLine()]);
  });

  test.each([
    [{ amount: "" }, "orders:errors.lineWeight"],
    [{ amount: "1000001" }, "orders:errors.lineWeight"],
    [{ amount: "1,250" }, "numberAmbiguous"],
    [{ amount: "1.5", unit: "trays" }, "trayCountRange"],
    [{ amount: "5", productId: "" }, "varietyRequired"],
  ])("a line with %j fails with %s", (fields, message) => {
    expect(listMessages(parseOrder({ lines: [buildLine(fields)] }))).toEqual([message]);
  });

  test.each([
    [null, "orders:errors.dateRequired"],
    ["2026-09-04", "orders:errors.dateRange"],
  ])("the date %s fails with %s", (firstDeliveryDate, message) => {
    expect(listMessages(parseOrder({ firstDeliveryDate }))).toEqual([message]);
  });

  test("a standing order opens on its next scheduled date", () => {
    const values = createOrderFormValues(buildOrder({ frequency: "biweekly" }), "2026-10-01", "g");
    expect(values.firstDeliveryDate).toBe("2026-10-14");
  });

  function editOrder(order, fields) {
    const values = createOrderFormValues(order, TODAY, "g");
    const schema = createOrderFormSchema("g", TODAY, values.firstDeliveryDate);
    return applyOrderForm(schema.parse({ ...values, ...fields }), order, TODAY);
  }

  test.each([undefined, "2026-12-31", "2026-01-01"])(
    "editing an old standing order with endDate %s keeps its schedule",
    (endDate) => {
      const order = buildOrder({ frequency: "biweekly", firstDeliveryDate: "2025-03-05", endDate });
      expect(editOrder(order, { notes: "Back door" })).toEqual({ ...order, notes: "Back door" });
    },
  );

  test("a new frequency starts on the date that the form shows", () => {
    const order = buildOrder({ frequency: "weekly", firstDeliveryDate: "2025-03-05" });
    expect(editOrder(order, { frequency: "biweekly" }).firstDeliveryDate).toBe("2026-09-09");
  });

  test("a new date after the end restarts the order", () => {
    const order = buildOrder({ endDate: "2026-09-20" });
    expect(editOrder(order, { firstDeliveryDate: "2026-10-01" }).endDate).toBeUndefined();
  });
});

describe("blend form", () => {
  test.each([
    ["Mild", { radish: "33,3", kale: "66.7" }, []],
    ["Mild", { radish: "50", kale: "40" }, ["orders:errors.percentTotal"]],
    ["house MIX", { radish: "50", kale: "50" }, ["orders:errors.blendNameTaken"]],
  ])("%s with %j has the errors %j", (name, percents, messages) => {
    const parts = Object.entries(percents).map(([varietyId, percent]) => ({ varietyId, percent }));
    expect(listMessages(createBlendFormSchema(["House mix"]).safeParse({ name, parts }))).toEqual(messages);
  });

  test("a repeated variety is rejected", () => {
    const part = { varietyId: "kale", percent: "50" };
    const result = createBlendFormSchema([]).safeParse({ name: "Mild", parts: [part, part] });
    expect(listMessages(result)).toEqual(["orders:errors.varietyRepeated"]);
  });

  test("an even split of three adds up to 100", () => {
    const parts = splitPercentEvenly(Array(3).fill({ varietyId: "", percent: "" }));
    expect(parts.map((part) => part.percent)).toEqual(["34", "33", "33"]);
  });
});
