import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { SwitchRow } from "@/components/common/SwitchRow";
import { TimeField } from "@/components/common/TimeField";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { KIND_APPEARANCE } from "@/components/notifications/kindAppearance";
import { PermissionNotice } from "@/components/notifications/PermissionNotice";
import { ExactAlarmRow } from "@/components/settings/ExactAlarmRow";
import { NextReminders } from "@/components/settings/NextReminders";
import { RowSection } from "@/components/settings/RowSection";
import { HARVEST_SOON_TIME, PRESOAK_REMINDER_TIME } from "@/domain/notifications/jobNotifications";
import { selectSettings } from "@/store/settings/settingsSelectors";
import { settingsChanged } from "@/store/settings/settingsSlice";

const TOGGLES = [
  { kind: "digest", settingName: "notifyDigest" },
  { kind: "presoakReminder", settingName: "notifyPresoak" },
  { kind: "harvestSoon", settingName: "notifyHarvest" },
  { kind: "tip", settingName: "notifyTips" },
] as const;

export default function RemindersScreen(): ReactElement {
  const { t } = useTranslation("notifications");
  const dispatch = useAppDispatch();
  const { formatTime } = useFormatters();
  const settings = useAppSelector(selectSettings);
  const times = {
    presoakTime: formatTime(PRESOAK_REMINDER_TIME),
    harvestTime: formatTime(HARVEST_SOON_TIME),
  };
  return (
    <Screen header={<Header title={t("screen.title")} />}>
      <PermissionNotice />
      <RowSection>
        {TOGGLES.map(({ kind, settingName }) => (
          <SwitchRow
            key={kind}
            {...KIND_APPEARANCE[kind]}
            title={t(`kinds.${kind}.name`)}
            subtitle={t(`kinds.${kind}.description`, times)}
            isChecked={settings[settingName]}
            onChange={(isChecked) => dispatch(settingsChanged({ [settingName]: isChecked }))}
          />
        ))}
      </RowSection>
      {settings.notifyDigest && (
        <TimeField
          label={t("screen.digestTime")}
          value={settings.digestTime}
          onChange={(digestTime) => dispatch(settingsChanged({ digestTime }))}
        />
      )}
      <ExactAlarmRow />
      <NextReminders />
    </Screen>
  );
}
