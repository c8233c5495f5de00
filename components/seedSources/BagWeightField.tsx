import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SegmentedControl } from "@/components/common/SegmentedControl";
import { TextField } from "@/components/common/TextField";
import { useValidationMessage } from "@/components/common/useValidationMessage";
import { BAG_UNITS, type BagWeightInput } from "@/domain/seeds/purchaseForm";

interface BagWeightFieldProps {
  label: string;
  value: BagWeightInput;
  error: { message?: string } | undefined;
  onChange: (value: BagWeightInput) => void;
}

export function BagWeightField({ label, value, error, onChange }: BagWeightFieldProps): ReactElement {
  const { t } = useTranslation("seedSources");
  const translateError = useValidationMessage();
  return (
    <View className="gap-2">
      <TextField
        label={label}
        value={value.amount}
        suffix={value.unit}
        error={translateError(error)}
        keyboardType="decimal-pad"
        onChangeText={(amount) => {
          onChange({ ...value, amount });
        }}
      />
      <SegmentedControl
        label={t("purchase.weightUnit")}
        options={BAG_UNITS.map((unit) => ({ value: unit, label: unit }))}
        value={value.unit}
        onChange={(unit) => {
          onChange({ ...value, unit });
        }}
      />
    </View>
  );
}
