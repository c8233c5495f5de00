import { toTraySizeFormValues, traySizeFormSchema } from "@/domain/varieties/traySizeForm";

test("converts centimeters to inches", () => {
  const size = traySizeFormSchema.parse({ width: "25,4", length: "50.8", unit: "cm" });
  expect(size).toEqual({ kind: "custom", widthInches: 10, lengthInches: 20 });
});

test.each([
  { width: "30", length: "60.5", unit: "cm" },
  { width: "10.75", length: "21", unit: "in" },
])("round-trips a size in $unit", (values) => {
  expect(toTraySizeFormValues(traySizeFormSchema.parse(values))).toEqual(values);
});

test.each([
  ["", "in"],
  ["61", "in"],
  ["2", "cm"],
  ["153", "cm"],
])("rejects a width of %j %s", (width, unit) => {
  expect(traySizeFormSchema.safeParse({ width, length: "20", unit }).error.issues).toMatchObject([
    { path: ["width"], message: `handbook:traySize.sideRange.${unit}` },
  ]);
});
