import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { useToast } from "@/components/common/useToast";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { ReplacedVersionCard } from "@/components/sync/ReplacedVersionCard";
import {
  applyReplacedVersion,
  dismissReplacedVersions,
  type Resolution,
  undoResolution,
} from "@/store/sync/replacedVersionThunks";
import { selectReplacedVersions } from "@/store/sync/syncSelectors";

/** The list is a queue: resolving a card reveals the next, so the mounted rows do not grow with its length. */
const VISIBLE_COUNT = 5;

export function ReplacedVersionList(): ReactElement | null {
  const { t } = useTranslation(["sync", "common"]);
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const versions = useAppSelector(selectReplacedVersions);
  if (versions.length === 0) return null;

  function confirmResolution(
    messageKey: "replaced.applied" | "replaced.dismissed",
    resolution: Resolution,
  ): void {
    haptics.playSuccess();
    showToast({
      message: t(messageKey),
      action: { label: t("common:undo"), onPress: () => dispatch(undoResolution(resolution)) },
    });
  }

  return (
    <>
      <Banner
        tone="light"
        icon="history"
        title={t("replaced.title", { count: versions.length })}
        message={t("replaced.message")}
      />
      {versions.slice(0, VISIBLE_COUNT).map((version) => (
        <ReplacedVersionCard
          key={version.id}
          version={version}
          onApply={() => confirmResolution("replaced.applied", dispatch(applyReplacedVersion(version)))}
          onDismiss={() =>
            confirmResolution("replaced.dismissed", dispatch(dismissReplacedVersions([version])))
          }
        />
      ))}
      {versions.length > VISIBLE_COUNT && (
        <>
          <AppText color="textMuted" className="text-center">
            {t("replaced.more", { count: versions.length - VISIBLE_COUNT })}
          </AppText>
          <Button
            variant="secondary"
            label={t("replaced.dismissAll")}
            onPress={() =>
              confirmResolution("replaced.dismissed", dispatch(dismissReplacedVersions(versions)))
            }
          />
        </>
      )}
    </>
  );
}
