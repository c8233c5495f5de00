import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SaveResult } from "@/components/common/SaveResult";
import type { RestoreReceipt } from "@/store/backup/restoreThunks";

export function RestoreResult({
  receipt,
  onUndo,
}: {
  receipt: RestoreReceipt;
  onUndo: () => void;
}): ReactElement {
  const { t } = useTranslation("backup");
  const restoredCount = receipt.writes.filter((entry) => entry.outcome !== "tombstone").length;
  return (
    <SaveResult
      headerTitle={t("preview.title")}
      savedText={{ title: t("done.title"), message: t("done.message", { count: restoredCount }) }}
      unsavedText={{ title: t("unsaved.title"), message: t("unsaved.message") }}
      closeLabel={t("done.close")}
      undoLabel={t("done.undo")}
      onUndo={onUndo}
    />
  );
}
