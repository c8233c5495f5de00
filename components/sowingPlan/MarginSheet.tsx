import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import { Stepper } from "@/components/common/Stepper";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { MAX_SAFETY_MARGIN_PERCENT } from "@/domain/settings/settings";
import { selectSettings } from "@/store/settings/settingsSelectors";
import { settingsChanged } from "@/store/settings/settingsSlice";

export function MarginSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const dispatch = useAppDispatch();
  const [percent, setPercent] = useState(useAppSelector(selectSettings).safetyMarginPercent);

  function saveMargin(): void {
    dispatch(settingsChanged({ safetyMarginPercent: percent }));
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t("margin.title")}
      onClose={onClose}
      footer={
        <Button
          label={t("common:save")}
          isDisabled={percent > MAX_SAFETY_MARGIN_PERCENT}
          onPress={saveMargin}
        />
      }
    >
      <Stepper
        label={t("margin.label")}
        hint={t("margin.hint")}
        value={percent}
        onChange={setPercent}
        min={0}
        max={MAX_SAFETY_MARGIN_PERCENT}
        step={5}
      />
    </Sheet>
  );
}
