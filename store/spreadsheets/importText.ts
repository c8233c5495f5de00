import type { Field } from "@/domain/spreadsheets/columns";
import type { RowProblem } from "@/domain/spreadsheets/importTypes";
import type { SpreadsheetError } from "@/domain/spreadsheets/table";
import type validation from "@/i18n/en/validation.json";
import { i18n } from "@/i18n/i18n";

const MAX_QUOTED_LENGTH = 40;

export function shortenCell(cell: string): string {
  return cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell;
}

export function describeRefusal({ refusal, rowNumber }: SpreadsheetError): string {
  return i18n.t(`spreadsheets:refusal.${refusal}`, { rowNumber });
}

export function describeMissingFields(fields: readonly Field[]): string {
  const names = fields.map((field) => i18n.t(`spreadsheets:field.${field}`));
  return i18n.t("spreadsheets:preview.missingFields", { fields: names.join(", ") });
}

export function describeProblem({ reason, field, cell = "", validationKey }: RowProblem): string {
  return i18n.t(`spreadsheets:skip.${reason}`, {
    field: field && i18n.t(`spreadsheets:field.${field}`),
    cell: shortenCell(cell),
    rule: validationKey && i18n.t(`validation:${validationKey as keyof typeof validation}`),
  });
}
