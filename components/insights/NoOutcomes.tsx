import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common/EmptyState";
import { SproutBars } from "@/components/insights/SproutBars";
import { useAppNavigation } from "@/components/navigation/routes";

export function NoOutcomes(): ReactElement {
  const { t } = useTranslation("insights");
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration={<SproutBars height={110} />}
      title={t("empty.title")}
      message={t("empty.message")}
      action={{ label: t("empty.action"), onPress: () => navigation.popTo("Tabs", { screen: "Trays" }) }}
    />
  );
}

export function NoOutcomesInPeriod({ onShowAllTime }: { onShowAllTime: () => void }): ReactElement {
  const { t } = useTranslation("insights");
  return (
    <EmptyState
      illustration={<SproutBars height={110} />}
      title={t("emptyPeriod.title")}
      message={t("emptyPeriod.message")}
      action={{ label: t("emptyPeriod.action"), variant: "secondary", onPress: onShowAllTime }}
    />
  );
}
