import { hash, randomUUID } from "node:crypto";

import { html } from "hono/html";
import type { z } from "zod";

import type { AppContext } from "@/desktop/companion";
import { renderMissingPage } from "@/desktop/page/messagePages";
import { getViewContext } from "@/desktop/page/pageContext";
import { renderAlert, renderLinkButton } from "@/desktop/page/parts/elements";
import { CHECKED_VALUE, type Field, renderField } from "@/desktop/page/parts/fields";
import { type Page, type PageResponse, renderPage } from "@/desktop/page/parts/layout";
import { WriteError } from "@/desktop/storage/dataStore";
import { WEIGHT_UNITS, type WeightUnit } from "@/domain/numbers/weight";
import { i18n } from "@/i18n/i18n";

type FormValues<Name extends string> = Record<Name, string>;
type FieldErrors = Map<string, string>;

export interface FormPage<Name extends string> extends Omit<Page, "content" | "status"> {
  backUrl: string;
  fields: Field<Name>[];
  /** For an edit, the values of the stored record. */
  initialValues: FormValues<Name>;
  /** Whether a sync can change `initialValues` while the form is open. */
  isEdit?: boolean;
  /** A deleted record is saved only by a second submit. `save` must then clear `deleted`. */
  isRecordDeleted?: boolean;
  submitLabel: string;
  /** Stores the values and redirects, or returns the validation error. */
  save: (values: FormValues<Name>) => Response | z.ZodError;
  /** The values of the messages' placeholders. */
  messageValues?: Record<string, number>;
}

/** Returns the unit that the form showed, even if the setting has changed since. */
export function getFormUnit(context: AppContext): WeightUnit {
  const postedUnit = context.var.formFields.get("weightUnit");
  return WEIGHT_UNITS.find((unit) => unit === postedUnit) ?? getViewContext(context).formatters.weightUnit;
}

/** Returns the id for the entry that a form creates. A repeated submit has the same id, and creates none. */
export function getSubmissionId(context: AppContext): string {
  return hash("sha256", context.var.formFields.toString(), "base64url");
}

function normalizeNewlines(text: string): string {
  return text.replace(/\r\n?/g, "\n");
}

function describeValue({ type, choices }: Field, value: string): string {
  if (type === "checkbox") return i18n.t(value === CHECKED_VALUE ? "desktop:form.on" : "desktop:form.off");
  return choices?.find((choice) => choice.value === value)?.label ?? value;
}

/**
 * Merges an edit with the stored record, field by field. An untouched field takes the stored value. A field
 * that was changed both in the form and in the record is a conflict.
 */
function readSubmission<Name extends string>(
  posted: URLSearchParams,
  { fields, initialValues, isEdit }: FormPage<Name>,
): { values: FormValues<Name>; conflicts: FieldErrors } {
  const values = { ...initialValues };
  const conflicts: FieldErrors = new Map();
  for (const field of fields) {
    const typedValue = normalizeNewlines(posted.get(field.name) ?? "");
    const baseValue = normalizeNewlines(posted.get(`base.${field.name}`) ?? "");
    const storedValue = normalizeNewlines(initialValues[field.name]);
    if (isEdit && typedValue === baseValue) continue;
    values[field.name] = typedValue;
    if (isEdit && storedValue !== baseValue && storedValue !== typedValue) {
      conflicts.set(
        field.name,
        i18n.t("desktop:form.conflict", { value: describeValue(field, storedValue) }),
      );
    }
  }
  return { values, conflicts };
}

/** Each issue's message is a key of the validation namespace, or has a namespace of its own. */
function translateIssues({ issues }: z.ZodError, messageValues = {}): FieldErrors {
  const errors: FieldErrors = new Map();
  for (const { path, message } of issues) {
    const name = String(path[0]);
    if (errors.has(name)) continue;
    errors.set(name, i18n.t(message, { ...messageValues, ns: "validation", defaultValue: message }));
  }
  return errors;
}

function renderForm<Name extends string>(
  context: AppContext,
  form: FormPage<Name>,
  values: FormValues<Name>,
  failure?: { status: 400 | 409 | 500; message: string; errors?: FieldErrors },
): PageResponse {
  const { fields, initialValues, isEdit } = form;
  const hiddenValues = [
    ["weightUnit", getFormUnit(context)],
    ["nonce", randomUUID()],
    ["restoresRecord", String(form.isRecordDeleted === true)],
    ...(isEdit ? fields.map(({ name }) => [`base.${name}`, initialValues[name]]) : []),
  ];
  const content = html`${failure && renderAlert(failure.message)}
    <form
      class="card form"
      method="post"
      novalidate
      autocomplete="off"
      data-edited="${String(failure !== undefined)}"
    >
      ${hiddenValues.map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
      ${fields.map((field) => renderField(field, values[field.name], failure?.errors?.get(field.name)))}
      <div class="actions">
        <button class="button primary">${form.submitLabel}</button>
        ${renderLinkButton(form.backUrl, i18n.t("cancel"), "secondary")}
      </div>
    </form>`;
  return renderPage(context, { ...form, content, width: "narrow", status: failure?.status });
}

/** Shows the form for a GET and submits it for a POST. A failed submit shows it again with its values. */
export function handleForm<Name extends string>(context: AppContext, form: FormPage<Name>): PageResponse {
  if (context.req.method !== "POST") {
    return form.isRecordDeleted ? renderMissingPage(context) : renderForm(context, form, form.initialValues);
  }

  const { formFields } = context.var;
  const { values, conflicts } = readSubmission(formFields, form);
  const needsRestoreConfirmation =
    form.isRecordDeleted === true && formFields.get("restoresRecord") !== "true";
  if (needsRestoreConfirmation || conflicts.size > 0) {
    return renderForm(context, form, values, {
      status: 409,
      message: i18n.t(
        needsRestoreConfirmation ? "desktop:form.deletedSummary" : "desktop:form.conflictSummary",
      ),
      errors: conflicts,
    });
  }
  try {
    const result = form.save(values);
    if (!("issues" in result)) return result;
    const errors = translateIssues(result, form.messageValues);
    return renderForm(context, form, values, {
      status: 400,
      message: i18n.t("newPlanting:notSaved"),
      errors,
    });
  } catch (error) {
    if (!(error instanceof WriteError)) throw error;
    context.var.companion.logError(error);
    return renderForm(context, form, values, { status: 500, message: i18n.t("desktop:form.writeFailed") });
  }
}
