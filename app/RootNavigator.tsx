import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from "@react-navigation/native";
import { createStackNavigator, type StackNavigationOptions } from "@react-navigation/stack";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";

import { loadScreen, STACK_SCREEN_NAMES } from "@/app/screenLoaders";
import { TabNavigator } from "@/app/TabNavigator";
import type { StackParams } from "@/components/navigation/routes";
import { useNotificationResponses } from "@/components/notifications/useNotificationResponses";
import { useAppearance } from "@/components/theme/useAppearance";

const Stack = createStackNavigator<StackParams>();

const INSTANT_SPEC = { animation: "timing", config: { duration: 0 } } as const;

/**
 * `animation: "none"` would give the covered screen `display: "none"`, under which a FlashList measures
 * each row as 0 high and mounts them all.
 */
const INSTANT_TRANSITION_OPTIONS: StackNavigationOptions = {
  animation: "fade",
  transitionSpec: { open: INSTANT_SPEC, close: INSTANT_SPEC },
};

export type NavigationRef = NavigationContainerRefWithCurrent<StackParams>;

export function RootNavigator({ navigationRef }: { navigationRef: NavigationRef }): ReactElement {
  const { t } = useTranslation("app");
  const { colors, isDark } = useAppearance();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  useNotificationResponses(navigationRef, isReady);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => {
        setIsReady(true);
      }}
      documentTitle={{ formatter: () => t("name") }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...(isMotionReduced && INSTANT_TRANSITION_OPTIONS),
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_SCREEN_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} getComponent={() => loadScreen(name)} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
