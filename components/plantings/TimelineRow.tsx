import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Icon } from "@/components/common/Icon";
import { IconBadge } from "@/components/common/IconBadge";
import { type GuideTopic, useAppNavigation } from "@/components/navigation/routes";
import type { StepAppearance } from "@/components/steps/stepAppearance";
import type { Tone } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";

interface TimelineRowProps {
  appearance: StepAppearance;
  title: string;
  dateText: string;
  /** Highlights `dateText`. */
  dateTone?: Tone;
  guidance: string;
  topic: GuideTopic;
  isFirst: boolean;
  isLast: boolean;
  checkbox?: ReactNode;
}

export function TimelineRow({
  appearance,
  title,
  dateText,
  dateTone,
  guidance,
  topic,
  isFirst,
  isLast,
  checkbox,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation("plantings");
  const navigation = useAppNavigation();
  const { isLargeText } = useAppearance();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="flex-row gap-3">
      {!isLargeText && (
        <View className="items-center">
          <View className={`h-2.5 w-0.5 ${isFirst ? "bg-transparent" : "bg-border"}`} />
          <IconBadge {...appearance} size={36} />
          <View className={`w-0.5 flex-1 ${isLast ? "bg-transparent" : "bg-border"}`} />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row items-center">
          <Pressable
            role="button"
            aria-label={`${title}, ${dateText}`}
            aria-expanded={isExpanded}
            accessibilityHint={t("timeline.guidanceHint")}
            onPress={() => {
              setIsExpanded(!isExpanded);
            }}
            className="min-h-14 flex-1 justify-center py-1.5 active:opacity-60"
          >
            <View className="flex-row items-center gap-1">
              <AppText weight="semibold" className="shrink">
                {title}
              </AppText>
              <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="textMuted" />
            </View>
            <AppText variant="caption" tone={dateTone ?? "neutral"} weight={dateTone && "semibold"}>
              {dateText}
            </AppText>
          </Pressable>
          {checkbox}
        </View>
        {isExpanded && (
          <View className="items-start pr-1">
            <AppText>{guidance}</AppText>
            <Button
              variant="text"
              label={t("timeline.readMore")}
              onPress={() => {
                navigation.navigate("GuideTopic", { topic });
              }}
            />
          </View>
        )}
      </View>
    </View>
  );
}
