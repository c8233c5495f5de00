import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button, type ButtonAction } from "@/components/common/Button";

interface SectionProps {
  title: string;
  action?: ButtonAction;
  /** Omit to draw the heading alone, as in a virtualized list. */
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className={`flex-row flex-wrap items-center justify-between gap-x-3 ${action ? "" : "pt-2"}`}>
        <AppText weight="semibold" isHeading className="shrink">
          {title}
        </AppText>
        {action && <Button variant="text" {...action} />}
      </View>
      {children}
    </View>
  );
}
