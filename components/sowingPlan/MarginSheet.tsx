import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { FormSheet } from "@/components/common/FormSheet";
import { Stepper } from "@/components/common/Stepper";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { MAX_SAFETY_MARGIN_PERCENT } from "@/domain/settings/settings";
import { selectSettings } from "@/store/settings/settingsSelectors";
import { settingsChanged } from "@/store/settings/settingsSlice";

export function MarginSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const dispatch = useAppDispatch();
  const storedPercent = useAppSelector(selectSettings).safetyMarginPercent;
  const [percent, setPercent] = useState(storedPercent);

  function saveMargin(): void {
    dispatch(settingsChanged({ safetyMarginPercent: percent }));
    onClose();
  }

  return (
    <FormSheet
      isDirty={percent !== storedPercent}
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
    </FormSheet>
  );
}
