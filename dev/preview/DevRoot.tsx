import type { ReactElement } from "react";
import { ActivityIndicator, Text, View } from "react-native";

import { App } from "@/app/App";
import { DevMenuHost } from "@/dev/menu/DevMenuHost";
import { useCurrentSession } from "@/dev/preview/currentSession";
import { IS_BROWSER } from "@/dev/preview/isBrowser";
import { isMenuHiddenByUrl } from "@/dev/preview/urlOptions";

const IS_MENU_HIDDEN = IS_BROWSER && isMenuHiddenByUrl();

export function DevRoot(): ReactElement {
  const session = useCurrentSession();
  if (session === null) return <ActivityIndicator aria-label="Loading" className="flex-1" />;
  if (session instanceof Error) return <Text className="p-10">{session.message}</Text>;
  return (
    <View key={session.id} className="flex-1">
      <View className="flex-1 overflow-hidden">
        <App services={session.services} store={session.store} navigationRef={session.navigationRef} />
      </View>
      {!IS_MENU_HIDDEN && <DevMenuHost session={session} />}
    </View>
  );
}
