import { html } from "hono/html";

import type { AppContext } from "@/desktop/companion";
import { getFormUnit } from "@/desktop/page/formPage";
import { renderField } from "@/desktop/page/parts/fields";
import { type PageResponse, redirectWithNotice, renderPage } from "@/desktop/page/parts/layout";
import { WEIGHT_UNITS } from "@/domain/numbers/weight";
import { i18n } from "@/i18n/i18n";

export function showSettings(context: AppContext): PageResponse {
  const field = {
    name: "weightUnit",
    label: i18n.t("desktop:settings.weightUnit"),
    hint: i18n.t("desktop:settings.weightUnitHint"),
    choices: WEIGHT_UNITS.map((unit) => ({ value: unit, label: i18n.t(`desktop:settings.units.${unit}`) })),
  };
  return renderPage(context, {
    section: "settings",
    title: i18n.t("desktop:sections.settings"),
    width: "narrow",
    content: html`<form class="card form" method="post" action="/settings">
      ${renderField(field, getFormUnit(context), undefined)}
      <div class="actions"><button class="button primary">${i18n.t("save")}</button></div>
    </form>`,
  });
}

export function saveSettings(context: AppContext): PageResponse {
  context.var.companion.store.commit({ weightUnit: getFormUnit(context) });
  return redirectWithNotice(context, "/settings", "settingsSaved");
}
