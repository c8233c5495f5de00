import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { ProgressBar } from "@/components/common/ProgressBar";
import { useFormatters } from "@/components/hooks/useFormatters";
import type { SyncProgress } from "@/store/sync/exchangeChanges";

export function SyncProgressCard({ progress }: { progress: SyncProgress | undefined }): ReactElement {
  const { t } = useTranslation("sync", { keyPrefix: "progress" });
  const { formatNumber } = useFormatters();
  const { sentCount = 0, outgoingCount = 0, receivedCount = 0 } = progress ?? {};
  return (
    <Card className="gap-2">
      <AppText weight="semibold">
        {progress ? t("received", { amount: formatNumber(receivedCount) }) : t("connecting")}
      </AppText>
      {outgoingCount > 0 && (
        <>
          <AppText weight="semibold">
            {t("sent", { amount: formatNumber(sentCount), total: formatNumber(outgoingCount) })}
          </AppText>
          <ProgressBar progress={sentCount / outgoingCount} accessibilityLabel={t("label")} />
        </>
      )}
      <AppText variant="caption" color="textMuted">
        {t("note")}
      </AppText>
    </Card>
  );
}
