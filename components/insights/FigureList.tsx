import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { IconBadge } from "@/components/common/IconBadge";
import { useVarietyFigures } from "@/components/insights/useVarietyFigures";
import { useAppearance } from "@/components/theme/useAppearance";
import type { VarietyInsights } from "@/domain/insights/insights";

/** A variety's figures, each with its comparison. */
export function FigureList({ insights }: { insights: VarietyInsights }): ReactElement {
  const { t } = useTranslation("insights");
  const { isLargeText } = useAppearance();
  const figures = useVarietyFigures(insights);
  return (
    <Card padding="rows">
      {figures.map(({ label, icon, tone, value, detail, basis }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View accessible className="flex-row items-center gap-3 py-3">
            {!isLargeText && <IconBadge icon={icon} tone={tone} />}
            <View className="flex-1">
              <View
                className={isLargeText ? "" : "flex-row flex-wrap items-baseline justify-between gap-x-3"}
              >
                <AppText weight="semibold" className="shrink">
                  {label}
                </AppText>
                <AppText variant="title" color={value === undefined ? "textMuted" : "text"}>
                  {value ?? t("noFigure")}
                </AppText>
              </View>
              {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
              <AppText variant="caption" color="textMuted">
                {basis}
              </AppText>
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
