import type { AppContext } from "@/desktop/companion";
import { renderEmptyState, renderLinkButton } from "@/desktop/page/parts/elements";
import { type PageResponse, renderPage } from "@/desktop/page/parts/layout";
import { i18n } from "@/i18n/i18n";

function renderMessagePage(
  context: AppContext,
  name: "missing" | "failure",
  status: 404 | 500,
): PageResponse {
  return renderPage(context, {
    title: i18n.t(`desktop:${name}.title`),
    status,
    content: renderEmptyState(
      i18n.t(`desktop:${name}.heading`),
      i18n.t(`desktop:${name}.message`),
      renderLinkButton("/", i18n.t("desktop:showBoard"), "primary"),
    ),
  });
}

export function renderMissingPage(context: AppContext): PageResponse {
  return renderMessagePage(context, "missing", 404);
}

export function renderFailurePage(context: AppContext): PageResponse {
  return renderMessagePage(context, "failure", 500);
}
