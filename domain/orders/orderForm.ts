import { z } from "zod";

import { type LocalDate, localDateSchema } from "@/domain/dates/localDate";
import { createWeightInputSchema, formatWeightInput, numberInputSchema } from "@/domain/numbers/numberInput";
import type { WeightUnit } from "@/domain/numbers/weight";
import { listScheduledDates } from "@/domain/orders/deliveries";
import { MAX_ORDER_LINE_COUNT, type Order, ORDER_FREQUENCIES, type OrderLine } from "@/domain/orders/order";
import { getPlantDateRange, notesSchema, trayCountSchema } from "@/domain/plantings/planting";
import { nameSchema } from "@/domain/varieties/variety";

const MAX_LINE_GRAMS = 1_000_000;

const lineGramsSchema = z.number({ error: "orders:errors.lineWeight" }).min(1).max(MAX_LINE_GRAMS);

export interface OrderLineValues extends Omit<OrderLine, "amount"> {
  amount: string;
  /** The stored weight, which an unedited `amount` keeps exactly. */
  initialGrams?: number;
}

export interface OrderFormValues extends Pick<Order, "customerName" | "frequency" | "notes"> {
  firstDeliveryDate: LocalDate | null;
  lines: OrderLineValues[];
}

export type OrderFormOutput = Pick<
  Order,
  "customerName" | "frequency" | "notes" | "firstDeliveryDate" | "lines"
>;

export function createLineValues(productKind: OrderLine["productKind"]): OrderLineValues {
  return { productKind, productId: "", unit: "grams", amount: "" };
}

/** The form shows a standing order's next scheduled date, because its first one can be years past. */
function getFormDate(order: Order, today: LocalDate): LocalDate {
  return listScheduledDates(order, today, undefined, 1)[0] ?? order.firstDeliveryDate;
}

export function createOrderFormValues(
  order: Order | undefined,
  today: LocalDate,
  weightUnit: WeightUnit,
): OrderFormValues {
  if (order === undefined) {
    const lines = [createLineValues("variety")];
    return { customerName: "", frequency: "weekly", firstDeliveryDate: null, lines, notes: "" };
  }
  return {
    customerName: order.customerName,
    frequency: order.frequency,
    firstDeliveryDate: getFormDate(order, today),
    lines: order.lines.map((line) =>
      line.unit === "grams"
        ? { ...line, amount: formatWeightInput(line.amount, weightUnit), initialGrams: line.amount }
        : { ...line, amount: String(line.amount) },
    ),
    notes: order.notes,
  };
}

function createLineSchema(weightUnit: WeightUnit): z.ZodType<OrderLine, OrderLineValues> {
  return z
    .custom<OrderLineValues>()
    .transform(({ productKind, productId, unit, amount, initialGrams }, context) => {
      const amountSchema =
        unit === "grams"
          ? createWeightInputSchema(weightUnit, initialGrams).pipe(lineGramsSchema)
          : numberInputSchema.pipe(trayCountSchema);
      const { data, error } = amountSchema.safeParse(amount);
      if (productId === "") {
        const message = productKind === "variety" ? "varietyRequired" : "orders:errors.blendRequired";
        context.issues.push({ code: "custom", input: productId, path: ["productId"], message });
      }
      for (const { message } of error?.issues ?? []) {
        context.issues.push({ code: "custom", input: amount, path: ["amount"], message });
      }
      return { productKind, productId, unit, amount: data ?? NaN };
    });
}

export function getDeliveryDateRange(today: LocalDate): { minimumDate: LocalDate; maximumDate: LocalDate } {
  return { minimumDate: today, maximumDate: getPlantDateRange(today).maximumDate };
}

/** The date range applies only to a date other than `initialDate`. */
export function createOrderFormSchema(
  weightUnit: WeightUnit,
  today: LocalDate,
  initialDate: LocalDate | null,
): z.ZodType<OrderFormOutput, OrderFormValues> {
  const { minimumDate, maximumDate } = getDeliveryDateRange(today);
  return z.object({
    customerName: nameSchema,
    frequency: z.enum(ORDER_FREQUENCIES),
    firstDeliveryDate: z
      .string()
      .nullable()
      .pipe(z.string({ error: "orders:errors.dateRequired" }))
      .pipe(localDateSchema)
      .refine((date) => date === initialDate || (date >= minimumDate && date <= maximumDate), {
        error: "orders:errors.dateRange",
      }),
    lines: z.array(createLineSchema(weightUnit)).min(1).max(MAX_ORDER_LINE_COUNT),
    notes: notesSchema,
  });
}

/** `saveRecords` sets `updatedAt`. */
export function createOrder(output: OrderFormOutput, id: string): Order {
  return { ...output, id, isPaused: false, skippedDates: [], updatedAt: "", deleted: false };
}

/** An unedited date and frequency keep the stored schedule. A date after `endDate` starts the order again. */
export function applyOrderForm(output: OrderFormOutput, order: Order, today: LocalDate): Order {
  const { firstDeliveryDate, frequency } = output;
  if (firstDeliveryDate === getFormDate(order, today) && frequency === order.frequency) {
    return { ...order, ...output, firstDeliveryDate: order.firstDeliveryDate };
  }
  const isRestarted = order.endDate !== undefined && firstDeliveryDate > order.endDate;
  return { ...order, ...output, endDate: isRestarted ? undefined : order.endDate };
}
