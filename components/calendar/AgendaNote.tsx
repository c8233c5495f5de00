import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import type { StepAppearance } from "@/components/steps/stepAppearance";
import { useToneColors } from "@/components/theme/useToneColors";

/** An agenda line without a checkbox. */
export function AgendaNote({ text, icon, tone }: StepAppearance & { text: string }): ReactElement {
  const { muted } = useToneColors(tone);
  return (
    <View
      className="flex-row items-center gap-3 rounded-2xl border border-control-border px-3 py-2.5"
      style={{ backgroundColor: muted }}
    >
      <Icon name={icon} tone={tone} size={20} />
      <AppText variant="caption" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
