import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { ThemeScope } from "@/components/theme/ThemeScope";

interface OverlayProps {
  /** The accessible name. */
  label: string;
  onClose: () => void;
  /** Positions `children` in the window. */
  className: string;
  children: ReactNode;
}

/**
 * Draws `children` over a scrim while it is mounted. iOS cannot present a Modal (or a share sheet) while
 * another Modal is open or dismissing, so there it is a window-level view, which needs no presentation.
 */
export function Overlay({ label, onClose, className, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();

  // A layout effect runs before an input inside the overlay takes focus natively.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  // A browser mounts a Modal outside the root's CSS variables, hence the second ThemeScope.
  const content = (
    <ThemeScope>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim/60" />
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <View
          onAccessibilityEscape={onClose}
          className={className}
          style={[styles.passThrough, { marginTop: insets.top }]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </ThemeScope>
  );

  if (Platform.OS === "ios")
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ passThrough: { flex: 1, pointerEvents: "box-none" } });
