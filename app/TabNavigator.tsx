import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { loadScreen, TAB_SCREEN_NAMES } from "@/app/screenLoaders";
import { TabBar } from "@/app/TabBar";
import type { IconName } from "@/components/common/Icon";
import type { TabParams } from "@/components/navigation/routes";

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Calendar: "calendar-month",
  Trays: "sprout",
  Handbook: "book-open-variant",
  Farm: "barn",
  Settings: "cog",
};

export function TabNavigator(): ReactElement {
  const { t } = useTranslation("app");
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TAB_SCREEN_NAMES.map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={() => loadScreen(name)}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ color, size }) => (
              <MaterialCommunityIcons name={TAB_ICONS[name]} color={color} size={size} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
