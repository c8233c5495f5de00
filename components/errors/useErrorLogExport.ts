import { useTranslation } from "react-i18next";

import type { ButtonAction } from "@/components/common/Button";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useAppDispatch } from "@/components/hooks/useStore";
import { exportErrorLog } from "@/store/errors/exportErrorLog";

export function useErrorLogExport(): ButtonAction {
  const { t } = useTranslation("errors");
  const dispatch = useAppDispatch();
  const { runTask } = useGuardedTask();
  return {
    label: t("export.label"),
    onPress: () => {
      runTask(() => dispatch(exportErrorLog()), {
        context: "Exporting the error log",
        failureMessage: t("export.failed"),
      });
    },
  };
}
