import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import type { ButtonAction } from "@/components/common/Button";
import type { Tone } from "@/components/theme/colors";

export interface ToastOptions {
  message: string;
  /** Selects the icon: a check for "accent" (default), a warning for "danger", otherwise information. */
  tone?: Tone;
  action?: ButtonAction;
}

const MESSAGE_DURATION_MS = 4000;
const EXTENDED_DURATION_MS = 8000;

function showToast(options: ToastOptions): void {
  const needsMoreTime = options.action !== undefined || options.tone === "danger";
  Toast.show({
    type: "app",
    props: options,
    visibilityTime: needsMoreTime ? EXTENDED_DURATION_MS : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

/** `showToast` has a stable identity. A new toast replaces the visible one. */
export function useToast(): { showToast: (options: ToastOptions) => void } {
  return { showToast };
}
