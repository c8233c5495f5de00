import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { DoubleTapGuard } from "@/components/common/DoubleTapGuard";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { useAppSelector } from "@/components/hooks/useStore";
import type { ScreenProps } from "@/components/navigation/routes";
import { MissingPlanting } from "@/components/plantings/MissingPlanting";
import { OutcomeList } from "@/components/plantings/OutcomeList";
import { PlantingFacts } from "@/components/plantings/PlantingFacts";
import { PlantingHero } from "@/components/plantings/PlantingHero";
import { PlantingMenu } from "@/components/plantings/PlantingMenu";
import { PlantingStats } from "@/components/plantings/PlantingStats";
import { PresoakBanner, PresoakButton } from "@/components/plantings/Presoak";
import { ScheduleShift } from "@/components/plantings/ScheduleShift";
import { Timeline } from "@/components/plantings/Timeline";
import { useEventToggle } from "@/components/plantings/useEventToggle";
import { useOutcomeSheet } from "@/components/plantings/useOutcomeSheet";
import { usePlantingActions } from "@/components/plantings/usePlantingActions";
import { VarietyAdvice } from "@/components/plantings/VarietyAdvice";
import { ReplacedVersionBanner } from "@/components/sync/ReplacedVersionBanner";
import { useAppearance } from "@/components/theme/useAppearance";
import { isFinished } from "@/domain/plantings/harvests";
import { getMainAction } from "@/domain/plantings/overview";
import type { Planting } from "@/domain/plantings/planting";
import { canStartPresoak } from "@/domain/plantings/presoak";
import { isAwaitingSowing } from "@/domain/plantings/status";
import { selectToday } from "@/store/clock/todaySlice";
import { selectPlantingById } from "@/store/plantings/plantingSelectors";
import { selectVarietyById } from "@/store/varieties/varietySelectors";

const MAX_HEADER_NAME_LENGTH = 28;

function PlantingDetail({ planting }: { planting: Planting }): ReactElement {
  const { t } = useTranslation("plantings");
  const { isLargeText } = useAppearance();
  const today = useAppSelector(selectToday);
  const hasVariety = useAppSelector((state) => selectVarietyById(state, planting.varietyId) !== undefined);
  const { toggleEvent, overlays } = useEventToggle();
  const { openOutcomeSheet, outcomeSheet } = useOutcomeSheet();
  const actions = usePlantingActions(planting, today, openOutcomeSheet);
  const mainAction = getMainAction(planting, today);
  // Before sowing the steps matter more than moving them, so these buttons follow the timeline.
  const isSown = !isAwaitingSowing(planting, today);
  const scheduleShift = !isFinished(planting) && <ScheduleShift planting={planting} />;

  function renderMainButton(): ReactElement | null {
    switch (mainAction.type) {
      case "startPresoak":
        return <PresoakButton plantingId={planting.id} />;
      case "markPlanted":
        return (
          <Button
            label={t("detail.markPlanted")}
            onPress={() => {
              toggleEvent(mainAction.event);
            }}
          />
        );
      case "markHarvested":
        return <Button label={t("detail.markHarvested")} onPress={actions.openHarvest} />;
      case "plantAgain":
        return hasVariety ? <Button label={t("detail.plantAgain")} onPress={actions.plantAgain} /> : null;
    }
  }

  const { name } = planting.varietySnapshot;
  // The header is pinned, so a name that wraps there would take up to a third of the screen.
  const isNameInHeader = !isLargeText && name.length <= MAX_HEADER_NAME_LENGTH;
  const mainButton = renderMainButton();
  return (
    <Screen
      header={
        <Header
          title={isNameInHeader ? name : undefined}
          action={
            <PlantingMenu planting={planting} today={today} actions={actions} hasVariety={hasVariety} />
          }
        />
      }
      footer={mainButton && <DoubleTapGuard changeKey={planting.updatedAt}>{mainButton}</DoubleTapGuard>}
    >
      {!isNameInHeader && (
        <AppText variant="title" isHeading>
          {name}
        </AppText>
      )}
      <ReplacedVersionBanner recordId={planting.id} />
      <PlantingHero planting={planting} today={today} />
      <PresoakBanner planting={planting} today={today} />
      <PlantingStats planting={planting} />
      {isSown && scheduleShift}
      <Timeline planting={planting} today={today} onToggle={toggleEvent} />
      {!isSown && scheduleShift}
      {mainAction.type !== "startPresoak" && canStartPresoak(planting) && (
        <PresoakButton plantingId={planting.id} variant="secondary" />
      )}
      <OutcomeList
        planting={planting}
        onOpen={(outcome) => {
          openOutcomeSheet(planting.id, outcome);
        }}
      />
      <VarietyAdvice planting={planting} today={today} />
      <PlantingFacts planting={planting} />
      {overlays}
      {outcomeSheet}
    </Screen>
  );
}

export default function PlantingDetailScreen({ route }: ScreenProps<"PlantingDetail">): ReactElement {
  const planting = useAppSelector((state) => selectPlantingById(state, route.params.plantingId));
  return planting ? <PlantingDetail key={planting.id} planting={planting} /> : <MissingPlanting />;
}
