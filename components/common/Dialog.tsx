import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, type ButtonProps } from "@/components/common/Button";
import { CenteredMessage } from "@/components/common/CenteredMessage";
import type { IconName } from "@/components/common/Icon";
import { IconBadge } from "@/components/common/IconBadge";
import { Overlay } from "@/components/common/Overlay";
import type { Tone } from "@/components/theme/colors";

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stacked in order. An action does not close the dialog by itself. */
  actions: readonly ButtonProps[];
  /** Called for Android's back button and a tap on the scrim. */
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({
  isOpen,
  title,
  message,
  icon,
  tone,
  actions,
  onClose,
  children,
}: DialogProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;
  return (
    <Overlay label={title} onClose={onClose} className="items-center justify-center p-5">
      <View
        className="w-full max-w-[400px] shrink overflow-hidden rounded-3xl border border-border bg-surface"
        style={{ marginBottom: insets.bottom }}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-5 pt-6">
          {icon && (
            <View className="items-center">
              <IconBadge icon={icon} tone={tone} size={56} />
            </View>
          )}
          <CenteredMessage title={title} message={message} />
          {children}
          <View className="gap-2 pt-2">
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
