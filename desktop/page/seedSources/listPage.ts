import { html } from "hono/html";

import type { AppContext } from "@/desktop/companion";
import { buildUrl, getViewContext } from "@/desktop/page/pageContext";
import {
  type HtmlContent,
  renderEmptyState,
  renderLinkButton,
  renderPagedTable,
  renderRowLink,
  renderSearchForm,
} from "@/desktop/page/parts/elements";
import { type PageResponse, renderPage } from "@/desktop/page/parts/layout";
import { listSeedSources, VARIETIES_BY_ID } from "@/desktop/storage/records";
import { getLaterDate } from "@/domain/dates/localDate";
import { parseLink } from "@/domain/seeds/link";
import { searchSeedSources } from "@/domain/seeds/seedSearch";
import type { SeedSource } from "@/domain/seeds/seedSource";
import type { Formatters } from "@/i18n/formatters";
import { i18n } from "@/i18n/i18n";

const t = i18n.getFixedT(null, "seedSources");

const COLUMNS = ["supplier", "price", "lastPurchase", "link"] as const;

function renderLink({ url, isAffiliate }: SeedSource): HtmlContent {
  if (url === "") return "–";
  const link = parseLink(url);
  if (link === undefined) return t("link.unusable");
  return html`<a class="external-link" href="${link.url}" target="_blank" rel="noreferrer">${link.host}</a>
    ${isAffiliate && html`<p class="muted disclosure">${t("link.disclosure")}</p>`}`;
}

function describePrice({ pricePerUnit, unit }: SeedSource, { formatPrice }: Formatters): string {
  if (pricePerUnit === undefined) return "–";
  const price = formatPrice(pricePerUnit);
  return unit ? t("price.perUnit", { price, unit }) : price;
}

function renderCells(source: SeedSource, formatters: Formatters): HtmlContent[] {
  const { id, supplierName, varietyId, purchases } = source;
  const varietyName =
    varietyId === undefined
      ? t("anyVariety")
      : (VARIETIES_BY_ID.get(varietyId)?.name ?? i18n.t("desktop:customVariety"));
  const dates = purchases.map(({ date }) => date);
  return [
    renderRowLink(buildUrl("/seed-source", { id }), supplierName, varietyName, varietyId),
    describePrice(source, formatters),
    dates.length === 0 ? "–" : formatters.formatDateWithYear(dates.reduce(getLaterDate)),
    renderLink(source),
  ];
}

export function showSeedSources(context: AppContext): PageResponse {
  const { formatters } = getViewContext(context);
  const { query = "", page = "" } = context.req.query();
  const sources = listSeedSources(context.var.companion.store);
  const matches = searchSeedSources(sources, VARIETIES_BY_ID, query);
  const list =
    matches.length === 0
      ? renderEmptyState(i18n.t("noMatch.title"), i18n.t("noMatch.message"))
      : renderPagedTable({
          path: "/seed-sources",
          parameters: { query, page },
          headings: COLUMNS.map((name) => i18n.t(`desktop:columns.${name}`)),
          rows: matches,
          renderCells: (source) => renderCells(source, formatters),
        });
  return renderPage(context, {
    section: "seedSources",
    title: t("title"),
    subtitle: i18n.t("desktop:seedSources.subtitle"),
    isLive: true,
    actions: renderLinkButton("/seed-sources/new", t("addSource"), "primary", "plus"),
    content:
      sources.length === 0
        ? renderEmptyState(t("list.emptyTitle"), i18n.t("desktop:seedSources.emptyMessage"))
        : [html`<div class="actions">${renderSearchForm(t("list.search"), query)}</div>`, list],
  });
}
