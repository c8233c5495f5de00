import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldRow } from "@/components/common/Field";
import { FormTextField } from "@/components/common/FormTextField";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { useValidationMessage } from "@/components/common/useValidationMessage";
import { useFormatters } from "@/components/hooks/useFormatters";
import { BlendField } from "@/components/orders/BlendField";
import { VarietyField } from "@/components/varieties/VarietyField";
import type { OrderLine } from "@/domain/orders/order";
import type { OrderFormOutput, OrderFormValues } from "@/domain/orders/orderForm";

interface OrderLineFieldsProps {
  control: Control<OrderFormValues, unknown, OrderFormOutput>;
  index: number;
  productKind: OrderLine["productKind"];
}

export function OrderLineFields({ control, index, productKind }: OrderLineFieldsProps): ReactElement {
  const { t } = useTranslation("orders");
  const { weightUnit } = useFormatters();
  const translateError = useValidationMessage();
  const { field: product, fieldState } = useController({ control, name: `lines.${index}.productId` });
  const { field: unit } = useController({ control, name: `lines.${index}.unit` });
  const number = index + 1;
  const productProps = {
    label: t("editor.item", { number }),
    error: translateError(fieldState.error),
    onChange: (productId: string) => product.onChange(productId),
  };

  return (
    <>
      {productKind === "variety" ? (
        <VarietyField {...productProps} varietyId={product.value} />
      ) : (
        <BlendField {...productProps} blendId={product.value} />
      )}
      <FieldRow>
        <FormTextField
          control={control}
          name={`lines.${index}.amount`}
          label={t("editor.amount", { number })}
          isLabelHidden
          placeholder={t("editor.amountPlaceholder")}
          keyboardType={unit.value === "grams" ? "decimal-pad" : "number-pad"}
          suffix={unit.value === "grams" ? weightUnit : t("editor.traySuffix")}
        />
        <SegmentedControl
          label={t("editor.unit", { number })}
          options={[
            { value: "grams", label: t("editor.weight") },
            { value: "trays", label: t("editor.wholeTrays") },
          ]}
          value={unit.value}
          onChange={unit.onChange}
        />
      </FieldRow>
    </>
  );
}
