import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";

import { startFirstSession } from "@/dev/preview/currentSession";
import { DevRoot } from "@/dev/preview/DevRoot";
import { keepHiddenScreenLayout } from "@/dev/preview/hiddenScreens";
import { IS_BROWSER } from "@/dev/preview/isBrowser";
import { installPhoneFrame } from "@/dev/preview/phoneFrame";

// A phone enables this by default. Without it, a browser keeps the hidden tabs focusable.
enableScreens();
if (IS_BROWSER) {
  installPhoneFrame();
  keepHiddenScreenLayout();
}
void startFirstSession();
registerRootComponent(DevRoot);
