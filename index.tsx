import { registerRootComponent } from "expo";

import { App } from "@/app/App";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import { createAppStore } from "@/store/createAppStore";

const services = createDeviceServices();
// Android mounts the root again when it recreates the activity. A second store would drop the queued writes.
const store = createAppStore(services);

registerRootComponent(() => <App services={services} store={store} />);
