import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useState, useSyncExternalStore } from "react";

/** Whether the enclosing screen had the focus when the caller mounted, and does not have it now. */
export function useHasScreenLostFocus(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation?.addListener("focus", listener);
      const removeBlurListener = navigation?.addListener("blur", listener);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  // `useIsFocused` throws outside a navigator.
  const isFocused = useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
  const [wasInitiallyFocused] = useState(isFocused);
  return wasInitiallyFocused && !isFocused;
}
