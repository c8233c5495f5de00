import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { AppText } from "@/components/common/AppText";
import { Icon, type IconName } from "@/components/common/Icon";
import { useToastOffset } from "@/components/common/toastOffset";
import type { ToastOptions } from "@/components/common/useToast";
import type { Tone } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";

const TONE_ICONS: Partial<Record<Tone, IconName>> = { accent: "check-circle", danger: "alert-circle" };

function ToastCard({ message, tone = "accent", action }: ToastOptions): ReactElement {
  const { isLargeText } = useAppearance();
  const offset = useToastOffset();
  return (
    <View
      className="min-h-[52px] w-[90%] max-w-[480px] flex-row flex-wrap items-center justify-end gap-x-3 rounded-2xl border border-outline bg-tab-bar px-4 py-1"
      style={{ marginBottom: offset }}
    >
      <View className={`flex-row items-center gap-3 py-2 ${isLargeText ? "w-full" : "flex-1"}`}>
        <Icon name={TONE_ICONS[tone] ?? "information"} color={tone === "accent" ? "tabActive" : "onHero"} />
        <AppText role="alert" color="onHero" className="flex-1">
          {message}
        </AppText>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          className="min-h-11 min-w-11 items-center justify-center px-1 active:opacity-60"
        >
          <AppText weight="bold" color="tabActive">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

// The library only moves a hidden toast off screen, where a screen reader could still press its action.
const TOAST_CONFIG: ToastConfig = {
  app: ({ isVisible, props }: ToastConfigParams<ToastOptions>) => isVisible && <ToastCard {...props} />,
  // The library renders its default type before the first toast.
  success: () => null,
};

/** Mount once, after the navigator and inside AppearanceProvider. */
export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={8} />;
}
