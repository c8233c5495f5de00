import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { useAppNavigation } from "@/components/navigation/routes";
import type { RestoreReceipt } from "@/store/backup/restoreThunks";
import { selectStorageStatus } from "@/store/persistence/storageStatusSlice";

/** Has no footer, where a double tap on Restore would close the screen and lose its Undo. */
export function RestoreResult({
  receipt,
  onUndo,
}: {
  receipt: RestoreReceipt;
  onUndo: () => void;
}): ReactElement {
  const { t } = useTranslation("backup");
  const navigation = useAppNavigation();
  const { hasWriteFailed } = useAppSelector(selectStorageStatus);
  const restoredCount = receipt.writes.filter((entry) => entry.outcome !== "tombstone").length;
  return (
    <Screen header={<Header title={t("preview.title")} />}>
      <View className="grow justify-center">
        <EmptyState
          illustration={<SpotIllustration name={hasWriteFailed ? "warning" : "done"} />}
          title={t(hasWriteFailed ? "unsaved.title" : "done.title")}
          message={hasWriteFailed ? t("unsaved.message") : t("done.message", { count: restoredCount })}
          action={{ label: t("done.close"), onPress: () => navigation.goBack() }}
        />
        <Button label={t("done.undo")} icon="undo" variant="text" onPress={onUndo} />
      </View>
    </Screen>
  );
}
