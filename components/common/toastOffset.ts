import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useSyncExternalStore } from "react";

// Module state, like react-native-toast-message's own: ToastHost is a sibling of the navigator.
let toastOffset = 0;
const listeners = new Set<() => void>();

function subscribeToOffset(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns the height that the focused screen's footer, tab bar and safe area occupy. */
export function useToastOffset(): number {
  return useSyncExternalStore(subscribeToOffset, () => toastOffset);
}

/** Keeps toasts `offset` above the window's bottom edge while the calling screen is focused. */
export function usePublishToastOffset(offset: number): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const publishOffset = (): void => {
      toastOffset = offset;
      for (const listener of listeners) listener();
    };
    if (navigation?.isFocused() ?? true) publishOffset();
    return navigation?.addListener("focus", publishOffset);
  }, [navigation, offset]);
}
