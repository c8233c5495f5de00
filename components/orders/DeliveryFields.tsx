import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { DateField } from "@/components/common/DateField";
import { Field } from "@/components/common/Field";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { useValidationMessage } from "@/components/common/useValidationMessage";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useOrderText } from "@/components/orders/useOrderText";
import { ORDER_FREQUENCIES } from "@/domain/orders/order";
import { getDeliveryDateRange, type OrderFormOutput, type OrderFormValues } from "@/domain/orders/orderForm";
import { selectToday } from "@/store/clock/todaySlice";
import { selectEarliestDeliveryDate } from "@/store/orders/orderSelectors";

interface DeliveryFieldsProps {
  control: Control<OrderFormValues, unknown, OrderFormOutput>;
  isNewOrder: boolean;
}

export function DeliveryFields({ control, isNewOrder }: DeliveryFieldsProps): ReactElement {
  const { t } = useTranslation("orders");
  const { formatDate } = useFormatters();
  const { formatSchedule } = useOrderText();
  const translateError = useValidationMessage();
  const today = useAppSelector(selectToday);
  const lines = useWatch({ control, name: "lines" });
  const earliestDate = useAppSelector((state) => selectEarliestDeliveryDate(state, lines));
  const { field: date, fieldState } = useController({ control, name: "firstDeliveryDate" });
  const { field: frequency } = useController({ control, name: "frequency" });
  // An unchanged date may already have trays growing for it.
  const isTooSoon = fieldState.isDirty && date.value !== null && date.value < earliestDate;

  return (
    <>
      <DateField
        label={t(isNewOrder ? "editor.firstDelivery" : "editor.nextDelivery")}
        placeholder={t("editor.chooseDate")}
        hint={
          date.value === null
            ? undefined
            : formatSchedule({ frequency: frequency.value, firstDeliveryDate: date.value })
        }
        error={translateError(fieldState.error)}
        value={date.value}
        onChange={date.onChange}
        {...getDeliveryDateRange(today)}
      />
      {isTooSoon && (
        <Banner
          tone="light"
          icon="clock-alert-outline"
          title={t("editor.tooSoonTitle")}
          message={t("editor.tooSoonMessage", { date: formatDate(earliestDate) })}
        />
      )}
      <Field label={t("editor.repeat")}>
        <SegmentedControl
          label={t("editor.repeat")}
          options={ORDER_FREQUENCIES.map((value) => ({ value, label: t(`frequency.${value}`) }))}
          value={frequency.value}
          onChange={frequency.onChange}
        />
      </Field>
    </>
  );
}
