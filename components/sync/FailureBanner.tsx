import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { useOpenSystemSettings } from "@/components/hooks/useOpenSystemSettings";
import type { SyncFailure } from "@/store/sync/syncFailure";

interface FailureBannerProps {
  failure: SyncFailure;
  /** Repeats the attempt without the Wi-Fi check. */
  onTryAnyway: () => void;
}

export function FailureBanner({ failure, onTryAnyway }: FailureBannerProps): ReactElement {
  const { t } = useTranslation("sync");
  const openSettings = useOpenSystemSettings();
  const text = { title: t(`failure.${failure}.title`), message: t(`failure.${failure}.message`) };
  if (failure === "notOnWifi") {
    return (
      <Banner
        {...text}
        tone="danger"
        icon="wifi-off"
        action={{ label: t("tryAnyway"), onPress: onTryAnyway }}
      />
    );
  }
  // iOS reports a denied local network permission as a connection failure.
  const action = failure === "timeout" ? { label: t("phoneSettings"), onPress: openSettings } : undefined;
  return <Banner {...text} tone="danger" action={action} />;
}
