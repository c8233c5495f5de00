import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useFieldArray, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { FieldRow } from "@/components/common/Field";
import { FormTextField } from "@/components/common/FormTextField";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { useLeaveConfirmation } from "@/components/common/useLeaveConfirmation";
import { useToast } from "@/components/common/useToast";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useServices } from "@/components/hooks/useServices";
import { useAppSelector } from "@/components/hooks/useStore";
import type { ScreenProps } from "@/components/navigation/routes";
import { DeliveryFields } from "@/components/orders/DeliveryFields";
import { OrderLineFields } from "@/components/orders/OrderLineFields";
import { RemovableCard } from "@/components/orders/RemovableCard";
import { useSaveOrder } from "@/components/orders/useSaveOrder";
import { MAX_ORDER_LINE_COUNT } from "@/domain/orders/order";
import {
  applyOrderForm,
  createLineValues,
  createOrder,
  createOrderFormSchema,
  createOrderFormValues,
} from "@/domain/orders/orderForm";
import { selectToday } from "@/store/clock/todaySlice";
import { selectOrderById } from "@/store/orders/orderSelectors";

export default function OrderEditorScreen({ navigation, route }: ScreenProps<"OrderEditor">): ReactElement {
  const { t } = useTranslation("orders");
  const { createId } = useServices();
  const { weightUnit } = useFormatters();
  const { showToast } = useToast();
  const saveOrder = useSaveOrder();
  const today = useAppSelector(selectToday);
  const order = useAppSelector((state) => selectOrderById(state, route.params?.orderId ?? ""));
  // One id for the form's lifetime, so that a double tap on Save cannot create two orders.
  const [newOrderId] = useState(createId);
  const [defaultValues] = useState(() => createOrderFormValues(order, today, weightUnit));
  const { control, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: zodResolver(createOrderFormSchema(weightUnit, today, defaultValues.firstDeliveryDate)),
  });
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });
  const { leaveDialog, allowLeave } = useLeaveConfirmation(formState.isDirty);

  const submitForm = handleSubmit(
    (output) => {
      saveOrder(
        order ? applyOrderForm(output, order, today) : createOrder(output, newOrderId),
        t("editor.saved"),
      );
      allowLeave();
      navigation.goBack();
    },
    () => showToast({ message: t("errors.checkFields"), tone: "danger" }),
  );

  return (
    <Screen
      header={<Header title={t(order ? "editor.editTitle" : "editor.newTitle")} />}
      footer={<Button label={t("editor.save")} onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={control}
        name="customerName"
        label={t("editor.customer")}
        placeholder={t("editor.customerPlaceholder")}
        autoCapitalize="words"
      />
      {fields.map((field, index) => (
        <RemovableCard
          key={field.id}
          number={index + 1}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        >
          <OrderLineFields control={control} index={index} productKind={field.productKind} />
        </RemovableCard>
      ))}
      <FieldRow>
        {(["variety", "blend"] as const).map((productKind) => (
          <Button
            key={productKind}
            variant="secondary"
            isCompact
            icon="plus"
            label={t(productKind === "variety" ? "editor.addVariety" : "editor.addBlend")}
            isDisabled={fields.length >= MAX_ORDER_LINE_COUNT}
            onPress={() => append(createLineValues(productKind), { shouldFocus: false })}
          />
        ))}
      </FieldRow>
      <DeliveryFields control={control} isNewOrder={order === undefined} />
      <FormTextField control={control} name="notes" label={t("detail.notes")} multiline />
      {leaveDialog}
    </Screen>
  );
}
