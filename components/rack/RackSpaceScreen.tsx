import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export default function RackSpaceScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
