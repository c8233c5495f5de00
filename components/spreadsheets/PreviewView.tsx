import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Header } from "@/components/common/Header";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Screen } from "@/components/common/Screen";
import { useLeaveConfirmation } from "@/components/common/useLeaveConfirmation";
import { PreviewList } from "@/components/spreadsheets/PreviewList";
import { useImportPreview } from "@/components/spreadsheets/useImportPreview";
import type { SheetKind } from "@/domain/spreadsheets/columns";
import { createDefaultChoices, findImportBlocker } from "@/domain/spreadsheets/importPlan";
import type { ImportPreview } from "@/domain/spreadsheets/importTypes";
import type { Table } from "@/domain/spreadsheets/table";

interface PreviewViewProps {
  table: Table;
  isSaving: boolean;
  onConfirm: (preview: ImportPreview, kind: SheetKind) => void;
}

export function PreviewView({ table, isSaving, onConfirm }: PreviewViewProps): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const [defaultChoices] = useState(() => createDefaultChoices(table));
  const [choices, setChoices] = useState(defaultChoices);
  const { preview, status, progress } = useImportPreview(table, choices);
  const { leaveDialog } = useLeaveConfirmation(choices !== defaultChoices);

  function renderFooter(): ReactElement {
    if (preview === undefined || progress > 0) {
      return (
        <View className="gap-2 py-1">
          <AppText weight="semibold">{t("import.reading")}</AppText>
          <ProgressBar progress={progress} accessibilityLabel={t("import.reading")} />
        </View>
      );
    }
    const count = preview.addedRows.length;
    const blocker = findImportBlocker(preview, choices);
    return (
      <Button
        label={blocker ? t(`preview.blocker.${blocker}`) : t(`preview.confirm.${choices.kind}`, { count })}
        isDisabled={status !== "ready" || blocker !== undefined}
        isLoading={isSaving}
        onPress={() => onConfirm(preview, choices.kind)}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      isPadded={false}
      header={<Header title={t("preview.title")} />}
      footer={status === "failed" ? undefined : renderFooter()}
    >
      {status === "failed" && (
        <View className="px-5">
          <Banner tone="danger" message={t("import.readFailed")} />
        </View>
      )}
      {preview && <PreviewList table={table} preview={preview} choices={choices} onChange={setChoices} />}
      {leaveDialog}
    </Screen>
  );
}
