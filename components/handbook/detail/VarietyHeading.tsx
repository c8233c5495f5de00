import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Tag } from "@/components/common/Tag";
import { STAGE_APPEARANCE } from "@/components/steps/stepAppearance";
import { getNameVariant } from "@/components/theme/getNameVariant";
import { DifficultyTag } from "@/components/varieties/DifficultyTag";
import { TrayPicture } from "@/components/varieties/TrayPicture";
import type { Variety } from "@/domain/varieties/variety";
import { listDistinctOtherNames } from "@/domain/varieties/varietyName";
import { joinDetails } from "@/i18n/joinDetails";

interface VarietyHeadingProps {
  variety: Variety;
  /** The grower's own value, where there is one. */
  presoakHours: number;
}

export function VarietyHeading({ variety, presoakHours }: VarietyHeadingProps): ReactElement {
  const { t } = useTranslation("handbook");
  const taxonomy = joinDetails([variety.scientificName, variety.family]);
  const otherNames = variety.isCustom ? variety.otherNames : listDistinctOtherNames(variety);
  return (
    <>
      <TrayPicture illustration={variety.illustration} stage="harvest" />
      <View className="gap-0.5">
        <AppText variant={getNameVariant(variety.name)} weight="bold" isHeading>
          {variety.name}
        </AppText>
        {taxonomy !== "" && (
          <AppText color="textMuted" className="italic">
            {taxonomy}
          </AppText>
        )}
        {otherNames.length > 0 && (
          <AppText variant="caption" color="textMuted">
            {t("detail.otherNames", { names: otherNames.join(", ") })}
          </AppText>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <DifficultyTag difficulty={variety.difficulty} />
        {presoakHours > 0 ? (
          <Tag label={t("detail.presoakTag", { hours: presoakHours })} {...STAGE_APPEARANCE.presoak} />
        ) : (
          <Tag label={t("filters.noPresoak")} />
        )}
        {variety.flavorNotes !== "" && <Tag label={variety.flavorNotes} tone="accent" />}
        {variety.isCustom && <Tag label={t("list.custom")} icon="account-outline" />}
      </View>
    </>
  );
}
