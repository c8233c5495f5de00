import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import type { IconName } from "@/components/common/Icon";
import { IconBadge } from "@/components/common/IconBadge";
import type { Tone } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Drawn as an IconBadge in `tone`. */
  icon?: IconName;
  tone?: Tone;
  /** Drawn before the text, such as a variety's picture. */
  leading?: ReactNode;
  /** Drawn after the text, or below it when text is large. */
  value?: string;
}

export const ROW_CLASS = "min-h-[52px] flex-row items-center gap-3 py-2";

/** The picture and text that ListRow, SwitchRow and RadioRow share. */
export function RowContent({ title, subtitle, icon, tone, leading, value }: RowContentProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <>
      {leading}
      {icon && !isLargeText && <IconBadge icon={icon} tone={tone} />}
      <View className="flex-1">
        <AppText weight="semibold" color={tone === "danger" ? "danger" : "text"}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {value && isLargeText ? <AppText color="textMuted">{value}</AppText> : null}
      </View>
      {value && !isLargeText ? (
        <AppText color="textMuted" className="max-w-[45%] text-right">
          {value}
        </AppText>
      ) : null}
    </>
  );
}
