import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon, type IconName } from "@/components/common/Icon";
import { useAppearance } from "@/components/theme/useAppearance";

const VARIANTS = {
  primary: { className: "bg-button", color: "onButton" },
  secondary: { className: "border border-control-border bg-surface-muted", color: "text" },
  danger: { className: "border border-danger bg-danger-muted", color: "danger" },
  text: { className: "", color: "accent" },
} as const;

/** A labeled callback, for components that draw their own button. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  /** Hidden when text is large. */
  icon?: IconName;
  /** 44 high with narrower padding, for use inside a card or row. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className = "",
}: ButtonProps): ReactElement {
  const { colors, isLargeText } = useAppearance();
  const { className: variantClass, color } = VARIANTS[variant];
  const pillClass = isCompact ? "min-h-11 px-4" : "min-h-[52px] px-5";
  const sizeClass = variant === "text" ? "min-h-11 min-w-11" : pillClass;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-[26px] py-2 active:opacity-70 ${sizeClass} ${variantClass} ${isDisabled ? "opacity-40" : ""} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && !isLargeText && <Icon name={icon} size={20} color={color} />}
      <AppText
        weight={variant === "primary" ? "bold" : "semibold"}
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
