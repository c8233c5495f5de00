import * as fc from "fast-check";

import { buildLabelCode, parseLabelCode } from "@/domain/labels/labelCode";

test("reads the format that is already on printed labels", () => {
  expect(parseLabelCode("Traylight planting 7f3a-01")).toBe("7f3a-01");
});

test.each([
  ["an empty code", ""],
  ["a web address", "https://example.com/Traylight planting 1"],
  ["a pairing code", "traylight://pair?host=farm.local&port=8765"],
  ["a code without an id", "Traylight planting "],
  ["an id of 101 characters", buildLabelCode("x".repeat(101))],
])("rejects %s", (_name, text) => {
  expect(parseLabelCode(text)).toBeUndefined();
});

test("returns every valid id unchanged", () => {
  const idArbitrary = fc.string({ unit: "binary", minLength: 1, maxLength: 50 });
  fc.assert(fc.property(idArbitrary, (id) => parseLabelCode(buildLabelCode(id)) === id));
});

test("accepts a mutated code only if it is exactly the code of the returned id", () => {
  const code = buildLabelCode("0b9e4c52-6f1d-4a7e-8c3b-5d2f9a1e7b60");
  const mutatedCodeArbitrary = fc
    .tuple(
      fc.nat(code.length),
      fc.nat(code.length),
      fc.string({ unit: "binary", maxLength: 120, size: "max" }),
    )
    .map(
      ([index, deletedCount, insertion]) =>
        code.slice(0, index) + insertion + code.slice(index + deletedCount),
    );
  const property = fc.property(mutatedCodeArbitrary, (text) => {
    const id = parseLabelCode(text);
    return id === undefined || (buildLabelCode(id) === text && id !== "" && [...id].length <= 100);
  });
  fc.assert(property, { numRuns: 3000 });
});
