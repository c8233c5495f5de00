import { buildPlanting } from "@/test/support/builders";
import { createPlanStore } from "@/test/store/sowingPlan/createPlanStore";

test("the later planting is the surplus, whatever the UTC offset of its creation time", async () => {
  const allocations = [
    { orderId: "order-1", customerName: "Harbor Bistro", deliveryDate: "2026-09-16", grams: 500 },
  ];
  const fields = { plantDate: "2026-09-08", trayCount: 4, allocations };
  const plan = await createPlanStore({
    plantings: [
      buildPlanting({ ...fields, id: "later", createdAt: "2026-09-01T08:00:00Z" }),
      buildPlanting({ ...fields, id: "earlier", createdAt: "2026-09-01T12:00:00+05:00" }),
    ],
  });
  expect(plan.getSurpluses()).toMatchObject([{ planting: { id: "later" } }]);
});
