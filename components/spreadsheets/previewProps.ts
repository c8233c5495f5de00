import type { ImportChoices, ImportPreview } from "@/domain/spreadsheets/importTypes";
import type { Table } from "@/domain/spreadsheets/table";

export interface PreviewProps {
  table: Table;
  preview: ImportPreview;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}
