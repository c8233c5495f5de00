import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { enableScreens } from "react-native-screens";

import { startFirstSession } from "@/dev/preview/currentSession";
import { DevRoot } from "@/dev/preview/DevRoot";
import { keepHiddenScreenLayout } from "@/dev/preview/hiddenScreens";
import { IS_BROWSER } from "@/dev/preview/isBrowser";
import { installPhoneFrame } from "@/dev/preview/phoneFrame";
import { installRandomUuid } from "@/services/device/installRandomUuid";

// A phone enables this by default. Without it, a browser keeps the hidden tabs focusable.
enableScreens();
if (IS_BROWSER) {
  installPhoneFrame();
  keepHiddenScreenLayout();
} else {
  installRandomUuid(randomUUID);
}
void startFirstSession();
registerRootComponent(DevRoot);
