import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/common/Chip";
import { ChipRow } from "@/components/common/ChipRow";
import { Field } from "@/components/common/Field";
import { LOSS_REASONS, type LossReason } from "@/domain/plantings/planting";

interface LossReasonFieldProps {
  value: LossReason;
  onChange: (reason: LossReason) => void;
}

export function LossReasonField({ value, onChange }: LossReasonFieldProps): ReactElement {
  const { t } = useTranslation(["plantings", "steps"]);
  return (
    <Field label={t("outcome.reason")}>
      <ChipRow label={t("outcome.reason")}>
        {LOSS_REASONS.map((reason) => (
          <Chip
            key={reason}
            role="radio"
            label={t(`steps:lossReason.${reason}`)}
            isSelected={reason === value}
            onPress={() => {
              onChange(reason);
            }}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
