import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export default function AboutScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
