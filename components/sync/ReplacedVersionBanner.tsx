import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";

/** Leads to the sync screen from other screens, while a replaced version is unresolved. */
export function ReplacedVersionBanner(): ReactElement | null {
  const { t } = useTranslation("sync", { keyPrefix: "replaced" });
  const navigation = useAppNavigation();
  const count = useAppSelector((state) => state.replacedVersions.size);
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
