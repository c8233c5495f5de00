import { useTranslation } from "react-i18next";

import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useServices } from "@/components/hooks/useServices";

/** Returns a press handler that opens the app's page in system settings, and reports a failure. */
export function useOpenSystemSettings(): () => void {
  const { t } = useTranslation("sync");
  const { links } = useServices();
  const { runTask } = useGuardedTask();
  return () => {
    runTask(links.openSystemSettings, {
      context: "Opening system settings",
      failureMessage: t("camera.settingsFailed"),
    });
  };
}
