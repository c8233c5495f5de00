import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";

interface TabHeaderProps {
  title: string;
  caption?: string;
  /** Usually one or two IconButtons. */
  action?: ReactNode;
}

export function TabHeader({ title, caption, action }: TabHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-5 pb-2 pt-3">
      <View className="flex-1">
        {caption ? (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        ) : null}
        <AppText variant="display" isHeading>
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}
