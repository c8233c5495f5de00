import type { Blend } from "@/domain/orders/blend";
import type { Order, OrderLine } from "@/domain/orders/order";
import { TEST_NOW } from "@/test/support/builders";

const recordFields = { updatedAt: TEST_NOW.toISOString(), deleted: false };

export function buildLine(overrides: Partial<OrderLine> = {}): OrderLine {
  return { productKind: "variety", productId: "radish", unit: "grams", amount: 1000, ...overrides };
}

/** 1,000 g of radish, once, on Wednesday 2026-09-16. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: "order-1",
    customerName: "Harbor Bistro",
    lines: [buildLine()],
    firstDeliveryDate: "2026-09-16",
    frequency: "once",
    isPaused: false,
    skippedDates: [],
    notes: "",
    ...recordFields,
    ...overrides,
  };
}

export function buildBlend(overrides: Partial<Blend> = {}): Blend {
  const parts = [
    { varietyId: "radish", percent: 75 },
    { varietyId: "kale", percent: 25 },
  ];
  return { id: "blend-1", name: "House mix", parts, ...recordFields, ...overrides };
}

export function buildYieldPreference(varietyId = "radish", expectedYieldGPer1020 = 300) {
  return { id: varietyId, expectedYieldGPer1020, ...recordFields };
}
