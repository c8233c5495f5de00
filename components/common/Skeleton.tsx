import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

interface SkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

/** Gray blocks in the place of content that is loading. */
export function Skeleton({ rowCount = 3, rowHeight = 72 }: SkeletonProps): ReactElement {
  const { t } = useTranslation("common");
  return (
    <View accessible role="progressbar" aria-label={t("loading")} aria-busy className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          className="rounded-2xl border border-control-border bg-surface-muted"
          style={{ height: rowHeight }}
        />
      ))}
    </View>
  );
}
