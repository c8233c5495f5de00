import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "@/components/common/Button";
import { CenteredMessage } from "@/components/common/CenteredMessage";
import type { IconName } from "@/components/common/Icon";
import { IconBadge } from "@/components/common/IconBadge";
import type { Tone } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";

interface EmptyStateProps {
  title: string;
  message?: string;
  illustration?: ReactNode;
  /** Drawn as a large badge, where there is no illustration. */
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps;
}

/** With large text the picture is omitted, so that the message and the action fit on a small phone. */
export function EmptyState({
  title,
  message,
  illustration,
  icon,
  tone,
  action,
}: EmptyStateProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <View className={`gap-5 ${isLargeText ? "py-3" : "py-6"}`}>
      {!isLargeText && (
        <View className="items-center">
          {illustration ?? (icon && <IconBadge icon={icon} tone={tone} size={80} />)}
        </View>
      )}
      <CenteredMessage title={title} message={message} />
      {action && <Button {...action} />}
    </View>
  );
}
