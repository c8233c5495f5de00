import { type NavigationContainerRefWithCurrent, StackActions } from "@react-navigation/native";
import isDeepEqual from "fast-deep-equal";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import type { StackParams } from "@/components/navigation/routes";
import { toLocalDate } from "@/domain/dates/localDate";
import { checkRemindedPresoaks } from "@/store/notifications/checkRemindedPresoaks";
import { selectTargetPlantingId } from "@/store/notifications/notificationSelectors";
import type { RootState } from "@/store/storeTypes";

/** `navigate` would reuse another planting's screen, and discard a form that is open on it. */
function openPlanting(
  navigationRef: NavigationContainerRefWithCurrent<StackParams>,
  plantingId: string,
): void {
  const route = navigationRef.getCurrentRoute();
  const isShown = route?.name === "PlantingDetail" && isDeepEqual(route.params, { plantingId });
  if (!isShown) navigationRef.dispatch(StackActions.push("PlantingDetail", { plantingId }));
}

/** Subscribes only once `isNavigationReady`, because the response that launched the app arrives at once. */
export function useNotificationResponses(
  navigationRef: NavigationContainerRefWithCurrent<StackParams>,
  isNavigationReady: boolean,
): void {
  const { t } = useTranslation("notifications");
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const { clock, notifier } = useServices();
  const showUndoToast = useUndoToast();

  useEffect(() => {
    if (!isNavigationReady) return undefined;
    return notifier.addResponseListener(({ action, target }) => {
      if (action === "done") {
        const receipt = dispatch(checkRemindedPresoaks(target));
        if (receipt.length > 0) showUndoToast(t("presoakChecked", { count: receipt.length }), receipt);
      }
      const plantingId = selectTargetPlantingId(store.getState(), target);
      // Without a `date`, the Calendar's selection follows midnight.
      const date = target.date === toLocalDate(clock.getNow()) ? undefined : target.date;
      if (plantingId === undefined)
        navigationRef.navigate("Tabs", { screen: "Calendar", params: { date } }, { pop: true });
      else openPlanting(navigationRef, plantingId);
    });
  }, [clock, dispatch, isNavigationReady, navigationRef, notifier, showUndoToast, store, t]);
}
