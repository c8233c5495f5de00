import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { PermissionExplanation } from "@/components/common/PermissionExplanation";
import { Sheet } from "@/components/common/Sheet";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { KIND_APPEARANCE } from "@/components/notifications/kindAppearance";
import { selectIsExplanationOpen } from "@/store/notifications/notificationSelectors";
import {
  closeNotificationExplanation,
  requestNotificationPermission,
} from "@/store/notifications/permissionThunks";

const REASON_KINDS = ["digest", "presoakReminder", "harvestSoon"] as const;

/** Mounted once for the whole app. `addNotificationOfferListener` opens it. */
export function NotificationExplanationSheet(): ReactElement | null {
  const { t } = useTranslation(["notifications", "common"]);
  const dispatch = useAppDispatch();
  const { runTask } = useGuardedTask();
  const isOpen = useAppSelector(selectIsExplanationOpen);
  if (!isOpen) return null;

  function declinePermission(): void {
    dispatch(closeNotificationExplanation());
  }

  function requestPermission(): void {
    runTask(() => dispatch(requestNotificationPermission()), {
      context: "Requesting the notification permission",
      failureMessage: t("enableFailed"),
    });
  }

  return (
    <Sheet
      isOpen
      title={t("explanation.sheetTitle")}
      onClose={declinePermission}
      footer={
        <>
          <Button label={t("common:notNow")} variant="text" onPress={declinePermission} />
          {/* This button appears where Save was, so a double tap on Save cannot decline. */}
          <Button label={t("explanation.allow")} onPress={requestPermission} />
        </>
      }
    >
      <PermissionExplanation
        illustration={<SpotIllustration name="notifications" />}
        title={t("explanation.title")}
        reasons={REASON_KINDS.map((kind) => ({
          ...KIND_APPEARANCE[kind],
          title: t(`kinds.${kind}.name`),
          subtitle: t(`explanation.reasons.${kind}`),
        }))}
        privacyNote={t("explanation.privacy")}
      />
    </Sheet>
  );
}
