import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/common/IconButton";
import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";
import { FarmTiles } from "@/components/farm/FarmTiles";
import { RecentHarvestCard } from "@/components/farm/RecentHarvestCard";
import { useAppNavigation } from "@/components/navigation/routes";

export default function FarmScreen(): ReactElement {
  const { t } = useTranslation(["farm", "labels"]);
  const navigation = useAppNavigation();
  return (
    <Screen
      header={
        <TabHeader
          title={t("title")}
          caption={t("caption")}
          action={
            <IconButton
              icon="qrcode-scan"
              label={t("labels:scan.title")}
              onPress={() => navigation.navigate("ScanLabel")}
            />
          }
        />
      }
    >
      <RecentHarvestCard />
      <FarmTiles />
    </Screen>
  );
}
