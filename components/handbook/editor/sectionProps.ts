import type { UseFormReturn } from "react-hook-form";

import type { Variety } from "@/domain/varieties/variety";
import type { VarietyFormValues } from "@/domain/varieties/varietyForm";

export interface VarietyFormSectionProps {
  form: UseFormReturn<VarietyFormValues, unknown, Variety>;
}
