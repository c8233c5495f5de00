export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of `options`. */
export interface ChoiceProps<Value, Option = ChoiceOption<Value>> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  value: Value | null;
  onChange: (value: Value) => void;
}
