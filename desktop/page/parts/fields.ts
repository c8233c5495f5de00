import { html } from "hono/html";

import type { Html, HtmlContent } from "@/desktop/page/parts/elements";
import { renderIcon } from "@/desktop/page/parts/icons";
import { BUNDLED_VARIETIES } from "@/domain/varieties/bundledVarieties";

export interface Choice {
  value: string;
  label: string;
}

export interface Field<Name extends string = string> {
  name: Name;
  label: string;
  hint?: string;
  /** The default is "text". A field with `choices` is a select. */
  type?: "date" | "integer" | "decimal" | "multiline" | "checkbox";
  choices?: Choice[];
  isHalfWidth?: boolean;
}

export const CHECKED_VALUE = "on";

export const VARIETY_CHOICES: Choice[] = BUNDLED_VARIETIES.map(({ id, name }) => ({
  value: id,
  label: name,
})).sort((first, second) => first.label.localeCompare(second.label));

function renderControl({ name, type, choices }: Field, value: string, isInvalid: boolean): Html {
  const attributes = html`id="${name}" name="${name}" aria-describedby="${name}-help"
  aria-invalid="${String(isInvalid)}"`;
  if (choices) {
    const options = choices.map(
      (choice) =>
        html`<option value="${choice.value}" ${choice.value === value && "selected"}>
          ${choice.label}
        </option>`,
    );
    return html`<div class="select">
      <select ${attributes}>
        ${options}</select
      >${renderIcon("forward")}
    </div>`;
  }
  switch (type) {
    case "multiline":
      // The HTML parser drops a newline that directly follows the start tag.
      return html`<textarea ${attributes} rows="3">${`\n${value}`}</textarea>`;
    case "checkbox":
      return html`<input
        ${attributes}
        type="checkbox"
        value="${CHECKED_VALUE}"
        ${value === CHECKED_VALUE && "checked"}
      />`;
    case "date":
      return html`<input ${attributes} type="date" value="${value}" />`;
    case "integer":
      return html`<input ${attributes} type="number" value="${value}" />`;
    default:
      return html`<input ${attributes} value="${value}" inputmode="${type ?? "text"}" />`;
  }
}

export function renderField(field: Field, value: string, error: string | undefined): Html {
  const { name, label, hint, type, isHalfWidth } = field;
  const help: HtmlContent = error === undefined ? hint : [renderIcon("alert"), error];
  return html`<div class="field ${isHalfWidth && "half"} ${type === "checkbox" && "inline"}">
    <label for="${name}">${label}</label>
    ${renderControl(field, value, error !== undefined)}
    <p id="${name}-help" class="${error === undefined ? "muted" : "error"}">${help}</p>
  </div>`;
}
