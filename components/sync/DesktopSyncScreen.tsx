import { type ReactElement, useState } from "react";

import { useAppSelector } from "@/components/hooks/useStore";
import { PairedView } from "@/components/sync/PairedView";
import { PairingView } from "@/components/sync/PairingView";
import { useSyncRun } from "@/components/sync/useSyncRun";

export default function DesktopSyncScreen(): ReactElement {
  const desktop = useAppSelector((state) => state.sync.desktop);
  // Not derived from `desktop`, which is set before the pairing has stored its token.
  const [isPairing, setIsPairing] = useState(desktop === null);
  const syncRun = useSyncRun();

  if (isPairing || desktop === null) {
    return (
      <PairingView
        currentAddress={desktop}
        onPaired={() => {
          setIsPairing(false);
          // The pairing has just reached the desktop, whatever the network type is.
          syncRun.startSync({ skipsWifiCheck: true });
        }}
        onCancel={desktop === null ? undefined : () => setIsPairing(false)}
      />
    );
  }
  return <PairedView desktop={desktop} syncRun={syncRun} onStartPairing={() => setIsPairing(true)} />;
}
