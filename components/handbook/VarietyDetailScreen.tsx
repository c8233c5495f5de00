import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export default function VarietyDetailScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
