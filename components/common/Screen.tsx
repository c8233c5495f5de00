import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePublishToastOffset } from "@/components/common/toastOffset";

/** Leaves room for a field's error between the focused input and the keyboard or footer. */
const FOCUSED_INPUT_MARGIN = 48;

interface ScreenProps {
  /** A Header or TabHeader. It does not scroll. */
  header?: ReactNode;
  /** The main action, pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a FlashList. */
  isScrollable?: boolean;
  /** Pass false to drop the side margins and the gap between children. */
  isPadded?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isPadded = true,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(TabBarLayoutContext)?.height;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const bottomBarHeight = tabBarHeight ?? insets.bottom;
  usePublishToastOffset(footerHeight + bottomBarHeight);

  const contentClass = `w-full max-w-content self-center ${isPadded ? "gap-3 px-5 pt-1" : ""}`;
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
      }}
    >
      <View className="w-full max-w-content self-center">{header}</View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className={`grow pb-6 ${contentClass}`}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className={`flex-1 ${contentClass}`}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomBarHeight }}>
          <View
            className="w-full max-w-content gap-2 self-center bg-background px-5 pb-3 pt-2"
            onLayout={(event) => {
              setMeasuredFooterHeight(event.nativeEvent.layout.height);
            }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
