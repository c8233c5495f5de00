import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/common/useToast";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch } from "@/components/hooks/useStore";
import { FileChoice } from "@/components/spreadsheets/FileChoice";
import { ImportResult } from "@/components/spreadsheets/ImportResult";
import { PreviewView } from "@/components/spreadsheets/PreviewView";
import type { SheetKind } from "@/domain/spreadsheets/columns";
import { hasOpenPlantings } from "@/domain/spreadsheets/importPlan";
import type { ImportPreview } from "@/domain/spreadsheets/importTypes";
import type { Table } from "@/domain/spreadsheets/table";
import { offerNotificationsAfterSave } from "@/store/notifications/permissionThunks";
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
  const [step, setStep] = useState<Step>({ name: "file" });

  function saveImport(preview: ImportPreview, kind: SheetKind): void {
    setStep({
      name: "result",
      kind,
      rowCount: preview.addedRows.length,
      receipt: dispatch(confirmImport(preview)),
    });
    haptics.playSuccess();
    if (hasOpenPlantings(preview)) void dispatch(offerNotificationsAfterSave());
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
      return <PreviewView table={step.table} onConfirm={saveImport} />;
    case "result":
      return (
        <ImportResult
          message={t(`done.${step.kind}`, { count: step.rowCount })}
          onUndo={() => undoImport(step.receipt)}
        />
      );
  }
}
