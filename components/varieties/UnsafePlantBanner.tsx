import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { findUnsafePlantKind } from "@/domain/varieties/unsafePlants";

/** Renders nothing unless one of `names` suggests a seedling that is not safe to eat. */
export function UnsafePlantBanner({
  names,
}: {
  names: readonly (string | undefined)[];
}): ReactElement | null {
  const { t } = useTranslation("handbook");
  const kind = findUnsafePlantKind(names);
  if (kind === undefined) return null;
  return <Banner tone="danger" title={t("unsafePlant.title")} message={t(`unsafePlant.${kind}`)} />;
}
