import { useEffect, useState } from "react";

import { useAppDispatch } from "@/components/hooks/useStore";
import type { ImportChoices, ImportPreview } from "@/domain/spreadsheets/importTypes";
import type { Table } from "@/domain/spreadsheets/table";
import { logError } from "@/store/errors/logError";
import { previewImport } from "@/store/spreadsheets/importThunks";

interface PreviewState {
  /** The latest finished preview. It stays on screen while the next one is computed. */
  preview: ImportPreview | undefined;
  status: "computing" | "ready" | "failed";
  progress: number;
}

export function useImportPreview(table: Table, choices: ImportChoices): PreviewState {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<{ choices: ImportChoices; preview?: ImportPreview }>();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const finishPreview = (preview?: ImportPreview): void => {
      if (!isCurrent) return;
      setResult({ choices, preview });
      setProgress(0);
    };
    const reportProgress = (fraction: number): void => {
      if (isCurrent) setProgress(fraction);
    };
    dispatch(previewImport(table, choices, reportProgress)).then(finishPreview, (error: unknown) => {
      dispatch(logError(error, "Previewing an import"));
      finishPreview();
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, table, choices]);

  if (result?.choices !== choices) return { preview: result?.preview, status: "computing", progress };
  return { preview: result.preview, status: result.preview ? "ready" : "failed", progress };
}
