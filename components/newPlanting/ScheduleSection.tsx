import isDeepEqual from "fast-deep-equal";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Divider } from "@/components/common/Divider";
import { useFormatters } from "@/components/hooks/useFormatters";
import { AdjustSection } from "@/components/newPlanting/AdjustSection";
import { RepeatSection } from "@/components/newPlanting/RepeatSection";
import { SchedulePreview } from "@/components/newPlanting/SchedulePreview";
import type { NewPlantingForm } from "@/components/newPlanting/useNewPlantingForm";
import { getFormRecipe, type NewPlantings } from "@/domain/newPlanting/buildPlantings";
import type { Recipe } from "@/domain/varieties/varietyPreference";

interface ScheduleSectionProps {
  form: NewPlantingForm;
  plantings: NewPlantings;
  handbookRecipe: Recipe;
}

/** The live preview, and below it the options that change it. */
export function ScheduleSection({ form, plantings, handbookRecipe }: ScheduleSectionProps): ReactElement {
  const { weightUnit } = useFormatters();
  const isAdjusted = !isDeepEqual(getFormRecipe(form.values, weightUnit), handbookRecipe);
  return (
    <>
      <SchedulePreview planting={plantings[0]} isAdjusted={isAdjusted} />
      <View>
        <AdjustSection form={form} handbookRecipe={handbookRecipe} />
        <Divider />
        <RepeatSection form={form} plantings={plantings} />
        <Divider />
      </View>
    </>
  );
}
