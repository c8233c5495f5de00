import type { Blend } from "@/domain/orders/blend";
import type { Order } from "@/domain/orders/order";
import { usesBlend } from "@/domain/orders/portions";
import { involvesOrder, type PlanChanges, reallocate } from "@/domain/sowingPlan/allocations";
import { createSowingPlan, type PlanInput } from "@/domain/sowingPlan/sowingPlan";
import { selectOrders } from "@/store/orders/orderSelectors";
import { type ChangeReceipt, saveRecords } from "@/store/records/recordThunks";
import { selectPlanInput } from "@/store/sowingPlan/sowingPlanSelectors";
import type { AppThunk } from "@/store/storeTypes";

function reallocateOrders(changedOrders: readonly Order[], input: PlanInput): PlanChanges {
  const orderIds = new Set(changedOrders.map((order) => order.id));
  const reallocations = createSowingPlan(input)
    .requirements.filter((requirement) => involvesOrder(requirement, orderIds))
    .map((requirement) => ({ requirement }));
  return reallocate(reallocations, input);
}

/** Saves `order` together with its plantings' allocations, so that the packing lists follow it. */
export function saveOrder(order: Order): AppThunk<ChangeReceipt> {
  return (dispatch, getState) => {
    const input = selectPlanInput(getState());
    const ordersById = new Map(input.ordersById).set(order.id, order);
    const { plantings, orders } = reallocateOrders([order], { ...input, ordersById });
    const includesOrder = orders.some(({ id }) => id === order.id);
    return dispatch(saveRecords({ plantings, orders: includesOrder ? orders : [...orders, order] }));
  };
}

/** Saves `blend` together with the allocations of the orders that use it. */
export function saveBlend(blend: Blend): AppThunk<ChangeReceipt> {
  return (dispatch, getState) => {
    const input = selectPlanInput(getState());
    const blendsById = new Map(input.blendsById).set(blend.id, blend);
    const orders = selectOrders(getState()).filter((order) => usesBlend(order, blend.id));
    return dispatch(saveRecords({ ...reallocateOrders(orders, { ...input, blendsById }), blends: [blend] }));
  };
}
