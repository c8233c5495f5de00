import { html } from "hono/html";
import type { ContentfulStatusCode } from "hono/utils/http-status";

import type { AppContext } from "@/desktop/companion";
import { buildUrl, getRevision } from "@/desktop/page/pageContext";
import { type Html, type HtmlContent, renderAlert, renderPostButton } from "@/desktop/page/parts/elements";
import { renderIcon } from "@/desktop/page/parts/icons";
import { renderReplacedNotices } from "@/desktop/page/plantings/replacedNotices";
import { i18n } from "@/i18n/i18n";

const SECTIONS = [
  { name: "board", url: "/", icon: "calendar" },
  { name: "plantings", url: "/plantings", icon: "sprout" },
  { name: "seedSources", url: "/seed-sources", icon: "seed" },
  { name: "phones", url: "/phones", icon: "phone" },
  { name: "settings", url: "/settings", icon: "settings" },
] as const;

const NOTICES = [
  "saved",
  "settingsSaved",
  "deleted",
  "restored",
  "dismissed",
  "revoked",
  "outdated",
  "notPlanted",
] as const;

export type PageResponse = Response | Promise<Response>;

export interface Page {
  section?: (typeof SECTIONS)[number]["name"];
  title: string;
  subtitle?: string;
  backUrl?: string;
  actions?: HtmlContent;
  content: HtmlContent;
  width?: "narrow" | "wide";
  /** Whether the page reloads itself after a sync. A page with a form must not. */
  isLive?: boolean;
  status?: ContentfulStatusCode;
}

export function redirectWithNotice(
  context: AppContext,
  path: string,
  notice: (typeof NOTICES)[number],
  parameters: Record<string, string> = {},
): Response {
  return context.redirect(buildUrl(path, { ...parameters, notice }), 303);
}

function renderNotice(context: AppContext): HtmlContent {
  const { notice: requestedNotice, kind, id } = context.req.query();
  const notice = NOTICES.find((name) => name === requestedNotice);
  if (notice === undefined) return undefined;
  const message = i18n.t(`desktop:notice.${notice}`);
  if (notice === "outdated" || notice === "notPlanted") return renderAlert(message);
  return html`<div class="banner tone-accent" role="status">
    ${renderIcon("check")}<span>${message}</span>
    ${notice === "deleted" && renderPostButton(buildUrl("/record/restore", { kind, id }), i18n.t("undo"))}
  </div>`;
}

function renderNavigation({ section }: Page): Html {
  const links = SECTIONS.map(
    ({ name, url, icon }) =>
      html`<a href="${url}" aria-current="${name === section ? "page" : "false"}"
        >${renderIcon(icon)}${i18n.t(`desktop:sections.${name}`)}</a
      >`,
  );
  return html`<header class="top-bar">
    <span class="brand"><img src="/icon.svg" alt="" />${i18n.t("desktop:name")}</span>
    <nav aria-label="${i18n.t("desktop:sections.label")}">${links}</nav>
  </header>`;
}

export function renderPage(context: AppContext, page: Page): PageResponse {
  const { title, subtitle, backUrl, actions, content, width, isLive, status } = page;
  const backLink =
    backUrl &&
    html`<a class="round-button" href="${backUrl}" aria-label="${i18n.t("back")}">${renderIcon("back")}</a>`;
  return context.html(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} · ${i18n.t("desktop:name")}</title>
          <link rel="icon" href="/icon.svg" />
          <link rel="stylesheet" href="/page.css" />
          <script src="/page.js" defer></script>
        </head>
        <body data-revision="${isLive && getRevision(context.var.companion)}">
          ${renderNavigation(page)}
          <main class="${width}">
            <div id="offline" hidden>${renderAlert(i18n.t("desktop:offline"))}</div>
            ${renderNotice(context)} ${isLive && renderReplacedNotices(context)}
            <div class="heading">
              ${backLink}
              <div class="titles">
                ${subtitle && html`<p class="muted">${subtitle}</p>`}
                <h1>${title}</h1>
              </div>
              <div class="actions">${actions}</div>
            </div>
            ${content}
          </main>
        </body>
      </html>`,
    status,
  );
}
