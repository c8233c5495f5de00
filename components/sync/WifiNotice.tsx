import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch } from "@/components/hooks/useStore";
import { logError } from "@/store/errors/logError";

/** Warns before an attempt while the phone is off Wi-Fi. Checks on mount and on each return to the foreground. */
export function WifiNotice(): ReactElement | null {
  const { t } = useTranslation("sync");
  const dispatch = useAppDispatch();
  const { lifecycle, network } = useServices();
  const [isOnLocalNetwork, setIsOnLocalNetwork] = useState(true);

  useEffect(() => {
    function checkNetwork(): void {
      network.isOnLocalNetwork().then(setIsOnLocalNetwork, (error: unknown) => {
        dispatch(logError(error, "Checking the network type", "warn"));
      });
    }
    checkNetwork();
    return lifecycle.addForegroundListener(checkNetwork);
  }, [dispatch, lifecycle, network]);

  if (isOnLocalNetwork) return null;
  return <Banner tone="light" icon="wifi-off" message={t("failure.notOnWifi.message")} />;
}
