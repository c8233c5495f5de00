import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { useHasScreenLostFocus } from "@/components/common/useHasScreenLostFocus";
import { ThemeScope } from "@/components/theme/ThemeScope";

const SLIDE_DISTANCE = 40;
const ENTRANCE_DURATION_MS = 200;

interface OverlayProps {
  /** The accessible name. */
  label: string;
  onClose: () => void;
  /** Positions `children` in the window. */
  className: string;
  children: ReactNode;
}

/**
 * iOS cannot present a Modal (or a share sheet) while another Modal is open or dismissing, so there the
 * layer is a window-level view, which needs no presentation.
 */
function OverlayLayer({ label, onClose, className, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    flex: 1,
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  // withTiming jumps to its end value when the system asks for reduced motion.
  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  // A layout effect runs before an input inside the overlay takes focus natively.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  // A browser mounts a Modal outside the root's CSS variables, hence the second ThemeScope.
  const content = (
    <ThemeScope>
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <View className="flex-1 bg-scrim/60" />
      </Animated.View>
      {/* The keyboard covers the bottom inset that the content already leaves free. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
        <Animated.View style={slideStyle}>
          <View
            onAccessibilityEscape={onClose}
            className={`flex-1 ${className}`}
            style={{ marginTop: insets.top }}
          >
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
            {children}
          </View>
        </Animated.View>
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

/**
 * Draws `children` over a scrim while it is mounted. When a notification opens another screen, it is
 * hidden until its own screen returns, because it would otherwise cover the new one.
 */
export function Overlay(props: OverlayProps): ReactElement | null {
  return useHasScreenLostFocus() ? null : <OverlayLayer {...props} />;
}
