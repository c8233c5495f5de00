import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/common/TextField";
import { useValidationMessage } from "@/components/common/useValidationMessage";

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "error" | "ref"
> {
  control: Control<Values, unknown, Output>;
  /** The path of a string value. */
  name: FieldPath<Values>;
}

/** A TextField bound to react-hook-form. The schema's messages are keys of the validation namespace. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const translateError = useValidationMessage();
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={translateError(fieldState.error)}
      {...fieldProps}
    />
  );
}
