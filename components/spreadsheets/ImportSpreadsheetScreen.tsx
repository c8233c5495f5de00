import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SaveResult } from "@/components/common/SaveResult";
import { useToast } from "@/components/common/useToast";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch } from "@/components/hooks/useStore";
import { FileChoice } from "@/components/spreadsheets/FileChoice";
import { PreviewView } from "@/components/spreadsheets/PreviewView";
import type { SheetKind } from "@/domain/spreadsheets/columns";
import type { ImportPreview } from "@/domain/spreadsheets/importTypes";
import type { Table } from "@/domain/spreadsheets/table";
import { flushStorage } from "@/store/persistence/flushStorage";
import { type ChangeReceipt, undoChange } from "@/store/records/recordThunks";
import { confirmImport } from "@/store/spreadsheets/importThunks";

type Step =
  | { name: "file" }
  | { name: "preview"; table: Table }
  | { name: "result"; kind: SheetKind; rowCount: number; receipt: ChangeReceipt };

export default function ImportSpreadsheetScreen(): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { isRunning, runTask } = useGuardedTask();
  const [step, setStep] = useState<Step>({ name: "file" });

  async function saveImport(preview: ImportPreview, kind: SheetKind): Promise<void> {
    const receipt = dispatch(confirmImport(preview));
    if (await dispatch(flushStorage())) haptics.playSuccess();
    else haptics.playWarning();
    setStep({ name: "result", kind, rowCount: preview.addedRows.length, receipt });
  }

  function undoImport(receipt: ChangeReceipt): void {
    dispatch(undoChange(receipt));
    showToast({ message: t("done.undone") });
    setStep({ name: "file" });
  }

  switch (step.name) {
    case "file":
      return <FileChoice onTableRead={(table) => setStep({ name: "preview", table })} />;
    case "preview":
      return (
        <PreviewView
          table={step.table}
          isSaving={isRunning}
          onConfirm={(preview, kind) =>
            runTask(() => saveImport(preview, kind), {
              context: "Importing a spreadsheet",
              failureMessage: t("import.saveFailed"),
            })
          }
        />
      );
    case "result":
      return (
        <SaveResult
          headerTitle={t("import.title")}
          savedText={{ title: t("done.title"), message: t(`done.${step.kind}`, { count: step.rowCount }) }}
          unsavedText={{ title: t("unsaved.title"), message: t("unsaved.message") }}
          closeLabel={t("done.close")}
          undoLabel={t("done.undo")}
          onUndo={() => undoImport(step.receipt)}
        />
      );
  }
}
