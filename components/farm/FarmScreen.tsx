import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";
import { FarmTiles } from "@/components/farm/FarmTiles";

export default function FarmScreen(): ReactElement {
  const { t } = useTranslation("farm");
  return (
    <Screen header={<TabHeader title={t("title")} caption={t("caption")} />}>
      <FarmTiles />
    </Screen>
  );
}
