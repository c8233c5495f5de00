import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { useAppearance } from "@/components/theme/useAppearance";

interface TabHeaderProps {
  title: string;
  caption?: string;
  /** Usually one or two IconButtons. */
  action?: ReactNode;
}

export function TabHeader({ title, caption, action }: TabHeaderProps): ReactElement {
  const { isLargeText } = useAppearance();
  const captionText = caption ? (
    <AppText variant="caption" color="textMuted">
      {caption}
    </AppText>
  ) : null;
  // A large caption takes the full width, because it would wrap beside the action.
  return (
    <View className={`px-5 ${isLargeText ? "pt-1" : "pb-2 pt-3"}`}>
      {isLargeText && captionText}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {!isLargeText && captionText}
          <AppText variant="display" isHeading>
            {title}
          </AppText>
        </View>
        {action}
      </View>
    </View>
  );
}
