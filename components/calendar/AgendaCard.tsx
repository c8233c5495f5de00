import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { useAppearance } from "@/components/theme/useAppearance";
import { DETAIL_SEPARATOR, joinDetails } from "@/i18n/joinDetails";

interface AgendaCardProps {
  title: string;
  /** Shown in the danger color, before `details`. */
  warning?: string;
  /** Empty strings are skipped. */
  details?: readonly string[];
  /** Defaults to the card's text. */
  accessibilityLabel?: string;
  /** Hidden when text is large. */
  picture?: ReactNode;
  tag?: ReactNode;
  checkbox?: ReactNode;
  isDone?: boolean;
  /** Defined only for a card that expands. */
  isExpanded?: boolean;
  onPress: () => void;
}

export function AgendaCard({
  title,
  warning,
  details = [],
  accessibilityLabel,
  picture,
  tag,
  checkbox,
  isDone = false,
  isExpanded,
  onPress,
}: AgendaCardProps): ReactElement {
  const { isLargeText } = useAppearance();
  const detailText = joinDetails(details);
  return (
    <Card padding="none" className="flex-row items-center pr-1.5">
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-expanded={isExpanded}
        onPress={onPress}
        className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2 pl-3 active:opacity-60"
      >
        {!isLargeText && picture}
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText weight="semibold" color={isDone ? "textMuted" : "text"} className="shrink">
              {title}
            </AppText>
            {tag}
          </View>
          {(warning !== undefined || detailText !== "") && (
            <AppText variant="caption" color="textMuted">
              {warning !== undefined && (
                <AppText variant="caption" weight="semibold" tone="danger">
                  {warning}
                </AppText>
              )}
              {warning !== undefined && detailText !== "" && DETAIL_SEPARATOR}
              {detailText}
            </AppText>
          )}
        </View>
        {isExpanded !== undefined && (
          <View className={checkbox ? "-ml-2" : "w-11 items-center"}>
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="textMuted" />
          </View>
        )}
      </Pressable>
      {checkbox}
    </Card>
  );
}
