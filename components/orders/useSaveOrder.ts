import { useAppDispatch } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import type { Order } from "@/domain/orders/order";
import { saveOrder } from "@/store/orders/orderThunks";

/** Returns a function that saves an order and confirms it with `message` and Undo. */
export function useSaveOrder(): (order: Order, message: string) => void {
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  return (order, message) =>
    showUndoToast(message, dispatch(saveOrder(order)), order.deleted ? "warning" : "success");
}
