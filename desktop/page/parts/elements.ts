import { html } from "hono/html";

import { buildUrl } from "@/desktop/page/pageContext";
import { type Appearance, type IconName, renderIcon, renderSeedlings } from "@/desktop/page/parts/icons";
import { i18n } from "@/i18n/i18n";

/** The `html` tag escapes every interpolated value that is not itself `Html`. */
export type Html = ReturnType<typeof html>;
export type HtmlContent = Html | string | false | undefined | HtmlContent[];

type ButtonVariant = "primary" | "secondary" | "danger";

const PAGE_SIZE = 50;

export function renderLinkButton(url: string, label: string, variant: ButtonVariant, icon?: IconName): Html {
  return html`<a class="button ${variant}" href="${url}">${icon && renderIcon(icon)}${label}</a>`;
}

export function renderPostButton(url: string, label: string, variant: ButtonVariant = "secondary"): Html {
  return html`<form method="post" action="${url}"><button class="button ${variant}">${label}</button></form>`;
}

/** A button that posts to `url` after a confirmation. `id` must be unique in the page. */
export function renderConfirmButton(options: {
  id: string;
  url: string;
  label: string;
  title: string;
  message: string;
}): Html {
  const { id, url, label, title, message } = options;
  return html`<button class="button danger" popovertarget="${id}">${label}</button>
    <div class="dialog" id="${id}" popover role="alertdialog" aria-label="${title}">
      <h2>${title}</h2>
      <p class="muted">${message}</p>
      <div class="actions">
        <button class="button secondary" popovertarget="${id}" autofocus>${i18n.t("cancel")}</button>
        ${renderPostButton(url, label, "danger")}
      </div>
    </div>`;
}

export function renderTag({ tone, icon }: Appearance, label: string): Html {
  return html`<span class="tag tone-${tone}">${renderIcon(icon)}${label}</span>`;
}

export function renderAlert(message: string): Html {
  return html`<p class="banner tone-danger" role="alert">${renderIcon("alert")}${message}</p>`;
}

export function renderEmptyState(title: string, message: string, actions?: HtmlContent): Html {
  return html`<section class="empty">
    ${renderSeedlings("sunflower")}
    <h2>${title}</h2>
    <p class="muted">${message}</p>
    <div class="actions">${actions}</div>
  </section>`;
}

export function renderSearchForm(label: string, query: string, hiddenFields?: HtmlContent): Html {
  return html`<form class="search" role="search">
    ${renderIcon("search")}${hiddenFields}
    <input
      type="search"
      name="query"
      value="${query}"
      aria-label="${label}"
      placeholder="${label}"
      maxlength="200"
    />
  </form>`;
}

export function renderChip(url: string, label: string, isSelected: boolean): Html {
  return html`<a class="chip" href="${url}" aria-current="${String(isSelected)}">${label}</a>`;
}

/** Renders the page of `rows` that the `page` parameter selects, with links to the adjacent pages. */
export function renderPagedTable<Row>(options: {
  path: string;
  parameters: Record<string, string>;
  headings: string[];
  rows: readonly Row[];
  renderCells: (row: Row) => HtmlContent[];
}): Html {
  const { path, parameters, headings, rows, renderCells } = options;
  const pageCount = Math.ceil(rows.length / PAGE_SIZE);
  const page = Math.min(Math.max(Number.parseInt(parameters.page ?? "", 10) || 1, 1), pageCount);
  const renderPageLink = (number: number, label: string): HtmlContent =>
    number >= 1 &&
    number <= pageCount &&
    renderLinkButton(buildUrl(path, { ...parameters, page: String(number) }), label, "secondary");
  const renderRow = (row: Row): Html =>
    html`<tr>
      ${renderCells(row).map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  const pager = html`<nav class="pager" aria-label="${i18n.t("desktop:pager.label")}">
    ${renderPageLink(page - 1, i18n.t("desktop:pager.previous"))}
    <span class="muted">${i18n.t("desktop:pager.position", { page, pageCount })}</span>
    ${renderPageLink(page + 1, i18n.t("desktop:pager.next"))}
  </nav>`;
  return html`<div class="card table">
      <table>
        <thead>
          <tr>
            ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map(renderRow)}
        </tbody>
      </table>
    </div>
    ${pageCount > 1 && pager}`;
}

/** A table cell whose link covers its whole row. */
export function renderRowLink(url: string, title: string, subtitle: string, varietyId?: string): Html {
  return html`<div class="identity">
    ${renderSeedlings(varietyId)}
    <div>
      <a class="row-link" href="${url}">${title}</a>
      <div class="muted">${subtitle}</div>
    </div>
  </div>`;
}
