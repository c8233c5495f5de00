import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";

export function CenteredMessage({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View className="gap-2">
      <AppText variant="title" weight="bold" isHeading className="text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" className="text-center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}
