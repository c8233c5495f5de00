import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, Modal, Platform, Pressable, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { ThemeScope } from "@/components/theme/ThemeScope";

const SLIDE_DISTANCE = 40;
const SLIDE_DURATION_MS = 160;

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
  const translateY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ flex: 1, transform: [{ translateY: translateY.get() }] }));

  // withTiming jumps to its end value when the system asks for reduced motion.
  useEffect(() => {
    translateY.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [translateY]);

  // A layout effect runs before an input inside the overlay takes focus natively.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  // A browser mounts a Modal outside the root's CSS variables, hence the second ThemeScope.
  const content = (
    <ThemeScope>
      <View className="absolute inset-0 bg-scrim/60" />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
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
