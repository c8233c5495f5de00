import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { selectReplacedVersions } from "@/store/sync/syncSelectors";

/**
 * Leads to the sync screen from other screens, while a replaced version is unresolved.
 * `recordId` limits it to one record.
 */
export function ReplacedVersionBanner({ recordId }: { recordId?: string }): ReactElement | null {
  const { t } = useTranslation("sync", { keyPrefix: "replaced" });
  const navigation = useAppNavigation();
  const versions = useAppSelector(selectReplacedVersions);
  const count = versions.filter(
    ({ change }) => recordId === undefined || change.record.id === recordId,
  ).length;
  if (count === 0) return null;
  return (
    <Banner
      tone="light"
      icon="history"
      title={t("title", { count })}
      message={t("bannerMessage")}
      action={{ label: t("review"), onPress: () => navigation.navigate("DesktopSync") }}
    />
  );
}
