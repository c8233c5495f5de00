import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export default function SeedLotScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
