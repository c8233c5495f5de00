import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/common/ListRow";
import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";
import { useErrorLogExport } from "@/components/errors/useErrorLogExport";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useServices } from "@/components/hooks/useServices";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { DataRows } from "@/components/settings/DataRows";
import { GrowingRows } from "@/components/settings/GrowingRows";
import { RowSection } from "@/components/settings/RowSection";
import { toPercent } from "@/components/settings/textScalePercent";
import { ReplacedVersionBanner } from "@/components/sync/ReplacedVersionBanner";
import { selectErrorLogEntryCount } from "@/store/errors/errorLogSlice";
import { selectAreRemindersOn } from "@/store/notifications/notificationSelectors";
import { selectSettings } from "@/store/settings/settingsSelectors";

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation(["settings", "errors"]);
  const navigation = useAppNavigation();
  const { config } = useServices();
  const { formatTime } = useFormatters();
  const { theme, textScale, notifyDigest, digestTime } = useAppSelector(selectSettings);
  const areRemindersOn = useAppSelector(selectAreRemindersOn);
  const errorCount = useAppSelector(selectErrorLogEntryCount);
  const exportAction = useErrorLogExport();
  const enabledSummary = notifyDigest
    ? t("reminders.digest", { time: formatTime(digestTime) })
    : t("reminders.on");

  return (
    <Screen header={<TabHeader title={t("title")} caption={t("caption")} />}>
      <ReplacedVersionBanner />
      <RowSection>
        <ListRow
          icon="palette-outline"
          tone="blackout"
          title={t("appearance.title")}
          subtitle={t("appearance.summary", {
            theme: t(`appearance.themes.${theme}`),
            percent: toPercent(textScale),
          })}
          onPress={() => {
            navigation.navigate("Appearance");
          }}
        />
        <ListRow
          icon={areRemindersOn ? "bell-outline" : "bell-off-outline"}
          tone="light"
          title={t("reminders.title")}
          subtitle={areRemindersOn ? enabledSummary : t("reminders.off")}
          onPress={() => {
            navigation.navigate("Reminders");
          }}
        />
      </RowSection>
      <GrowingRows />
      <DataRows />
      <RowSection title={t("help")}>
        <ListRow
          icon="email-outline"
          tone="stack"
          title={exportAction.label}
          subtitle={t("errors:export.entryCount", { count: errorCount })}
          onPress={exportAction.onPress}
        />
        <ListRow
          icon="information-outline"
          title={t("about.rowTitle")}
          subtitle={t("about.version", { version: config.appVersion })}
          onPress={() => {
            navigation.navigate("About");
          }}
        />
      </RowSection>
    </Screen>
  );
}
