import { compareSeedUses, getSeedUse } from "@/domain/seeds/seedUse";
import { buildPlanting } from "@/test/support/builders";

test("orders one day's uses by the instant of creation, whatever its UTC offset", () => {
  const earlierUse = getSeedUse(buildPlanting({ createdAt: "2026-08-01T12:00:00+05:00" }));
  const laterUse = getSeedUse(buildPlanting({ createdAt: "2026-08-01T08:00:00Z" }));
  expect(compareSeedUses(earlierUse, laterUse)).toBeLessThan(0);
});
