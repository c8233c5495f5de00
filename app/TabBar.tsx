import { TabBarLayoutCallbackContext, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useContext, type ReactElement } from "react";
import { Platform, Pressable, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { useAppearance } from "@/components/theme/useAppearance";

// iOS has no tab trait that VoiceOver reads, so React Navigation's own bar also uses "button" there.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

/** With large text only the selected tab shows its label, because five labels do not fit on a phone. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors, isLargeText } = useAppearance();
  const reportLayout = useContext(TabBarLayoutCallbackContext);
  return (
    <View
      className="rounded-t-3xl border border-b-0 border-tab-bar-border bg-tab-bar"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
      onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}
    >
      <View role="tablist" className="w-full max-w-content flex-row self-center px-1.5">
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const title = options?.title ?? route.name;
          const isSelected = index === state.index;
          const hasLabel = isSelected || !isLargeText;
          const selectTab = (): void => {
            const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
          };
          return (
            <Pressable
              key={route.key}
              role={TAB_ROLE}
              aria-label={title}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={selectTab}
              className={`min-w-11 grow items-center gap-0.5 py-2.5 active:opacity-60 ${hasLabel ? "" : "justify-center"}`}
            >
              <View
                aria-hidden
                className={`h-8 items-center justify-center rounded-2xl ${hasLabel ? "w-[52px]" : "w-11"} ${isSelected ? "bg-tab-active" : "bg-tab-bar"}`}
              >
                {options?.tabBarIcon?.({
                  focused: isSelected,
                  color: isSelected ? colors.tabBar : colors.onTabBar,
                  size: 22,
                })}
              </View>
              {hasLabel && (
                <AppText variant="micro" color={isSelected ? "tabActive" : "onTabBar"}>
                  {title}
                </AppText>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
