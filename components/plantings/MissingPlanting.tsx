import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common/EmptyState";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { useAppNavigation } from "@/components/navigation/routes";

/** The screen for a deleted or unknown planting, which an old label or notification can open. */
export function MissingPlanting(): ReactElement {
  const { t } = useTranslation("plantings");
  const navigation = useAppNavigation();
  return (
    <Screen header={<Header title={t("detail.title")} />}>
      <EmptyState
        illustration={<SpotIllustration name="search" />}
        title={t("missing.title")}
        message={t("missing.message")}
        action={{
          label: t("missing.action"),
          onPress: () => {
            navigation.popTo("Tabs", { screen: "Trays" });
          },
        }}
      />
    </Screen>
  );
}
