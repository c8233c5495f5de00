import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PressableField } from "@/components/common/PressableField";
import { PlantingChoiceSheet } from "@/components/labels/PlantingChoiceSheet";
import type { PlantingSelection } from "@/components/labels/usePlantingSelection";

export function PlantingsField({ selection }: { selection: PlantingSelection }): ReactElement {
  const { t } = useTranslation("labels");
  const [isOpen, setIsOpen] = useState(false);
  const count = selection.plantings.length;
  const summary = t(selection.isThisWeek ? "plantings.thisWeekChosen" : "plantings.chosen", { count });
  return (
    <>
      <PressableField
        label={t("plantings.label")}
        value={count === 0 ? null : summary}
        placeholder={t("plantings.placeholder")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PlantingChoiceSheet selection={selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}
