/** A sheet repeats the same few names, dates and amounts on thousands of rows. */
export function memoizeByText<Value>(compute: (text: string) => Value): (text: string) => Value {
  const values = new Map<string, Value>();
  return (text) => {
    const storedValue = values.get(text);
    if (storedValue !== undefined || values.has(text)) return storedValue as Value;
    const value = compute(text);
    values.set(text, value);
    return value;
  };
}
