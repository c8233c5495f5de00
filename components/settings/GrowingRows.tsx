import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/common/ListRow";
import { RadioGroup } from "@/components/common/RadioGroup";
import { Sheet } from "@/components/common/Sheet";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { RowSection } from "@/components/settings/RowSection";
import { TraySizeField } from "@/components/varieties/TraySizeField";
import { useTraySizeName } from "@/components/varieties/useTraySizeName";
import { DAYS_PER_WEEK, getWeekStart, listDates } from "@/domain/dates/localDate";
import { WEIGHT_UNITS } from "@/domain/numbers/weight";
import type { Settings } from "@/domain/settings/settings";
import { selectToday } from "@/store/clock/todaySlice";
import { selectSettings } from "@/store/settings/settingsSelectors";
import { settingsChanged } from "@/store/settings/settingsSlice";

export function GrowingRows(): ReactElement {
  const { t } = useTranslation("settings");
  const dispatch = useAppDispatch();
  const { formatWeekday } = useFormatters();
  const { weightUnit, firstWeekday } = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const traySizeName = useTraySizeName();
  const [openSheet, setOpenSheet] = useState<"weightUnit" | "traySize" | "weekStart" | null>(null);
  const weekdayOptions = listDates(getWeekStart(today, 0), DAYS_PER_WEEK).map((date, weekday) => ({
    value: weekday,
    label: formatWeekday(date, "long"),
  }));

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function saveChoice(settings: Partial<Settings>): void {
    dispatch(settingsChanged(settings));
    closeSheet();
  }

  return (
    <>
      <RowSection title={t("growing")}>
        <ListRow
          icon="scale"
          tone="stack"
          title={t("weightUnit.label")}
          value={t(`weightUnit.${weightUnit}`)}
          onPress={() => {
            setOpenSheet("weightUnit");
          }}
        />
        <ListRow
          icon="tray"
          title={t("traySize")}
          value={traySizeName}
          onPress={() => {
            setOpenSheet("traySize");
          }}
        />
        <ListRow
          icon="calendar-week"
          tone="presoak"
          title={t("weekStart")}
          value={weekdayOptions[firstWeekday]?.label}
          onPress={() => {
            setOpenSheet("weekStart");
          }}
        />
      </RowSection>
      <Sheet isOpen={openSheet === "weightUnit"} title={t("weightUnit.label")} onClose={closeSheet}>
        <RadioGroup
          label={t("weightUnit.label")}
          options={WEIGHT_UNITS.map((value) => ({ value, label: t(`weightUnit.${value}`) }))}
          value={weightUnit}
          onChange={(value) => {
            saveChoice({ weightUnit: value });
          }}
        />
      </Sheet>
      <Sheet isOpen={openSheet === "traySize"} title={t("traySizeSheet")} onClose={closeSheet}>
        <TraySizeField />
      </Sheet>
      <Sheet isOpen={openSheet === "weekStart"} title={t("weekStart")} onClose={closeSheet}>
        <RadioGroup
          label={t("weekStart")}
          options={weekdayOptions}
          value={firstWeekday}
          onChange={(value) => {
            saveChoice({ firstWeekday: value });
          }}
        />
      </Sheet>
    </>
  );
}
