import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon, type IconName } from "@/components/common/Icon";

const VARIANT_CLASSES = {
  primary: "bg-button",
  secondary: "border border-control-border bg-surface-muted",
  plain: "",
};

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** primary is charcoal, secondary (default) is gray, plain has no fill. */
  variant?: keyof typeof VARIANT_CLASSES;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "secondary",
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${VARIANT_CLASSES[variant]} ${isDisabled ? "opacity-40" : ""}`}
    >
      <Icon name={icon} size={24} color={variant === "primary" ? "onButton" : "text"} />
    </Pressable>
  );
}
