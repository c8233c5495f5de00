import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Header } from "@/components/common/Header";
import { IconButton } from "@/components/common/IconButton";
import { Screen } from "@/components/common/Screen";
import { DeleteVarietyButton } from "@/components/handbook/detail/DeleteVarietyButton";
import { FiguresCard } from "@/components/handbook/detail/FiguresCard";
import { RecipeSummary } from "@/components/handbook/detail/RecipeSummary";
import { TipsCard } from "@/components/handbook/detail/TipsCard";
import { VarietyHeading } from "@/components/handbook/detail/VarietyHeading";
import { MissingVarietyScreen } from "@/components/handbook/MissingVarietyScreen";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { LearnedTimingsBanner } from "@/components/learnedTimings/LearnedTimingsBanner";
import type { ScreenProps } from "@/components/navigation/routes";
import { VarietySeedSources } from "@/components/seedSources/VarietySeedSources";
import { UnsafePlantBanner } from "@/components/varieties/UnsafePlantBanner";
import { listVarietyFigures } from "@/domain/varieties/varietyFigures";
import { getRecipe } from "@/domain/varieties/varietyPreference";
import { selectTrayAreaRatio } from "@/store/settings/settingsSelectors";
import { saveVarietyPreference } from "@/store/varieties/saveVarietyPreference";
import { selectVarietyById, selectVarietyPreference } from "@/store/varieties/varietySelectors";

export default function VarietyDetailScreen({
  route,
  navigation,
}: ScreenProps<"VarietyDetail">): ReactElement {
  const { varietyId } = route.params;
  const { t } = useTranslation(["handbook", "common"]);
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const variety = useAppSelector((state) => selectVarietyById(state, varietyId));
  const preference = useAppSelector((state) => selectVarietyPreference(state, varietyId));
  const trayAreaRatio = useAppSelector(selectTrayAreaRatio);
  if (variety === undefined) return <MissingVarietyScreen />;

  const recipe = getRecipe(variety, preference, trayAreaRatio);
  const figures = listVarietyFigures(variety, preference);
  const headerActions = (
    <>
      <IconButton
        icon="content-copy"
        label={t("detail.duplicate")}
        onPress={() => {
          navigation.push("VarietyEditor", { templateVarietyId: varietyId });
        }}
      />
      {variety.isCustom && (
        <IconButton
          icon="pencil-outline"
          label={t("common:edit")}
          onPress={() => {
            navigation.push("VarietyEditor", { varietyId });
          }}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<Header action={headerActions} />}
      footer={
        <Button
          label={t("detail.plant")}
          onPress={() => {
            navigation.navigate("NewPlanting", { varietyId });
          }}
        />
      }
    >
      <VarietyHeading variety={variety} presoakHours={recipe.timings.presoakHours} />
      <UnsafePlantBanner
        names={[variety.name, variety.scientificName, variety.family, ...variety.otherNames]}
      />
      <RecipeSummary recipe={recipe} figures={figures} />
      <LearnedTimingsBanner
        variety={variety}
        timings={recipe.timings}
        onApply={(timings) => {
          showUndoToast(t("detail.timingsApplied"), dispatch(saveVarietyPreference(varietyId, { timings })));
        }}
      />
      {variety.safetyNote ? (
        <Banner
          tone="light"
          icon="shield-alert-outline"
          title={t("field.safetyNote")}
          message={variety.safetyNote}
        />
      ) : null}
      <TipsCard tips={variety.tips} />
      <FiguresCard variety={variety} figures={figures} />
      {variety.sourceCredit ? (
        <AppText variant="caption" color="textMuted" className="px-1">
          {t(variety.isCustom ? "detail.customCredit" : "detail.credit", { credit: variety.sourceCredit })}
        </AppText>
      ) : null}
      <VarietySeedSources varietyId={varietyId} />
      {variety.isCustom && <DeleteVarietyButton variety={variety} />}
    </Screen>
  );
}
