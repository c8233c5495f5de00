import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import type { ButtonAction } from "@/components/common/Button";
import { Icon, type IconName } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { useAnnouncement } from "@/components/common/useAnnouncement";
import type { Tone } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";
import { useToneColors } from "@/components/theme/useToneColors";

interface BannerProps {
  message: string;
  title?: string;
  /** A "danger" banner is an alert for screen readers. */
  tone?: Tone;
  /** Hidden when text is large. */
  icon?: IconName;
  action?: ButtonAction;
  /** Adds a close button. */
  onDismiss?: () => void;
}

export function Banner({
  message,
  title,
  tone = "accent",
  icon = tone === "danger" ? "alert-circle-outline" : "information-outline",
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation("common");
  const { muted } = useToneColors(tone);
  const { isLargeText } = useAppearance();
  const isAlert = tone === "danger";
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      className="flex-row items-start gap-3 rounded-2xl border border-control-border p-3"
      style={{ backgroundColor: muted }}
    >
      {!isLargeText && <Icon name={icon} tone={tone} />}
      <View className="flex-1 self-center">
        <View accessible role={isAlert ? "alert" : undefined}>
          {title ? <AppText weight="semibold">{title}</AppText> : null}
          <AppText>{message}</AppText>
        </View>
        {action && (
          <Pressable
            role="button"
            onPress={action.onPress}
            className="-mb-2 min-h-11 min-w-11 max-w-full justify-center self-start active:opacity-60"
          >
            <AppText weight="bold" tone={tone}>
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
      {onDismiss && (
        <View className="-m-2.5">
          <IconButton icon="close" variant="plain" label={t("close")} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}
