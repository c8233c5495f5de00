import Slider from "@react-native-community/slider";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { TextSample } from "@/components/settings/TextSample";
import { toPercent } from "@/components/settings/textScalePercent";
import { useAppearance } from "@/components/theme/useAppearance";
import { clamp } from "@/domain/numbers/arithmetic";
import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from "@/domain/settings/settings";

// The native slider reports 32-bit floats, so it works in whole percents.
const MIN_PERCENT = toPercent(MIN_TEXT_SCALE);
const MAX_PERCENT = toPercent(MAX_TEXT_SCALE);
const STEP_PERCENT = 5;

interface TextSizeCardProps {
  textScale: number;
  onChange: (textScale: number) => void;
}

/** A drag resizes only the sample, because resizing the screen would move the slider under the finger. */
export function TextSizeCard({ textScale, onChange }: TextSizeCardProps): ReactElement {
  const { t } = useTranslation("settings");
  const { colors } = useAppearance();
  const isDraggingRef = useRef(false);
  const [draggedPercent, setDraggedPercent] = useState<number | null>(null);
  const savedPercent = toPercent(textScale);
  const percent = draggedPercent ?? savedPercent;
  const percentText = t("appearance.percent", { percent });

  function savePercent(value: number): void {
    isDraggingRef.current = false;
    setDraggedPercent(null);
    onChange(clamp(Math.round(value), MIN_PERCENT, MAX_PERCENT) / 100);
  }

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText weight="semibold" isHeading>
          {t("appearance.textSize")}
        </AppText>
        <AppText weight="semibold" tone="accent">
          {percentText}
        </AppText>
      </View>
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="format-font-size-decrease"
          label={t("appearance.smaller")}
          isDisabled={savedPercent <= MIN_PERCENT}
          onPress={() => {
            savePercent(percent - STEP_PERCENT);
          }}
        />
        <Slider
          aria-label={t("appearance.textSize")}
          aria-valuemin={MIN_PERCENT}
          aria-valuemax={MAX_PERCENT}
          aria-valuenow={percent}
          aria-valuetext={percentText}
          style={{ flex: 1, height: 44 }}
          minimumValue={MIN_PERCENT}
          maximumValue={MAX_PERCENT}
          step={STEP_PERCENT}
          value={savedPercent}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          onSlidingStart={() => {
            isDraggingRef.current = true;
          }}
          onValueChange={(value) => {
            // A screen reader changes the value without a drag.
            if (isDraggingRef.current) setDraggedPercent(Math.round(value));
            else savePercent(value);
          }}
          onSlidingComplete={savePercent}
        />
        <IconButton
          icon="format-font-size-increase"
          label={t("appearance.larger")}
          isDisabled={savedPercent >= MAX_PERCENT}
          onPress={() => {
            savePercent(percent + STEP_PERCENT);
          }}
        />
      </View>
      <TextSample textScale={percent / 100} />
    </Card>
  );
}
