import { registerRootComponent } from "expo";

import { startFirstSession } from "@/dev/preview/currentSession";
import { DevRoot } from "@/dev/preview/DevRoot";
import { IS_BROWSER } from "@/dev/preview/isBrowser";
import { installPhoneFrame } from "@/dev/preview/phoneFrame";

if (IS_BROWSER) installPhoneFrame();
void startFirstSession();
registerRootComponent(DevRoot);
