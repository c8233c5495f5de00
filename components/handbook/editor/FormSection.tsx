import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";

interface FormSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

/** A group of fields whose heading is larger than their labels. */
export function FormSection({ title, hint, children }: FormSectionProps): ReactElement {
  return (
    <View className="mt-2 gap-3 border-t border-border pt-4">
      <View className="gap-0.5">
        <AppText variant="title" isHeading>
          {title}
        </AppText>
        {hint ? (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
