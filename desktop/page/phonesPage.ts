import { html } from "hono/html";
import { encode } from "uqr";

import themes from "@/components/theme/themes.json";
import type { AppContext } from "@/desktop/companion";
import { buildUrl, getViewContext } from "@/desktop/page/pageContext";
import {
  type Html,
  renderAlert,
  renderChip,
  renderConfirmButton,
  renderEmptyState,
  renderPostButton,
} from "@/desktop/page/parts/elements";
import { renderIcon } from "@/desktop/page/parts/icons";
import { type PageResponse, redirectWithNotice, renderPage } from "@/desktop/page/parts/layout";
import type { Phone } from "@/desktop/storage/dataFiles";
import { buildPairingUrl } from "@/domain/sync/desktopAddress";
import type { DesktopAddress } from "@/domain/sync/syncState";
import type { Formatters } from "@/i18n/formatters";
import { i18n } from "@/i18n/i18n";

const t = i18n.getFixedT(null, "desktop");

/** Dark on light in every theme, because some scanners cannot read an inverted code. */
function renderQrCode(address: DesktopAddress): Html {
  const { data, size } = encode(buildPairingUrl(address), { ecc: "M", border: 4 });
  const modules = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")));
  return html`<svg
    class="qr-code"
    viewBox="0 0 ${size} ${size}"
    role="img"
    aria-label="${t("phones.qrCode")}"
  >
    <rect width="${size}" height="${size}" fill="${themes.light.background}" />
    <path d="${modules.join("")}" fill="${themes.light.text}" shape-rendering="crispEdges" />
  </svg>`;
}

function renderCode(context: AppContext, { host }: DesktopAddress): Html {
  const code = context.var.companion.pairing.getCode();
  const renewUrl = buildUrl("/phones/code", { host });
  if (code === undefined) {
    return html`<p class="muted">${t("phones.codeExpired")}</p>
      ${renderPostButton(renewUrl, t("phones.newCode"), "primary")}`;
  }
  const time = getViewContext(context).formatters.formatDateTime(code.expiresAt.toISOString());
  return html`<div class="actions">
      <output class="pairing-code" aria-label="${t("phones.code")}">${code.digits}</output>
      ${renderPostButton(renewUrl, t("phones.newCode"))}
    </div>
    <p class="muted">${t("phones.codeExpiry", { time })}</p>`;
}

function renderPairing(context: AppContext): Html {
  const addresses = context.var.companion.listPairingAddresses();
  const address = addresses.find(({ host }) => host === context.req.query("host")) ?? addresses[0];
  if (address === undefined) return renderAlert(t("phones.noNetwork"));
  const choices = html`<p class="muted">${t("phones.otherAddresses")}</p>
    <div class="actions">
      ${addresses.map(({ host }) => renderChip(buildUrl("/phones", { host }), host, host === address.host))}
    </div>`;
  return html`<div class="pairing">
    ${renderQrCode(address)}
    <ol class="instructions">
      <li>
        <strong>${t("phones.openApp")}</strong>
        <p class="muted">${t("phones.sameNetwork")}</p>
      </li>
      <li>
        <strong>${t("phones.scan")}</strong>
        <p class="muted">${t("phones.typeAddress", address)}</p>
        ${addresses.length > 1 && choices}
      </li>
      <li><strong>${t("phones.typeCode")}</strong>${renderCode(context, address)}</li>
    </ol>
  </div>`;
}

function renderPhone(
  { id, address, pairedAt, lastSyncAt }: Phone,
  index: number,
  formatters: Formatters,
): Html {
  const name = t("phones.name", { address });
  const lastSync = lastSyncAt
    ? t("phones.lastSync", { time: formatters.formatDateTime(lastSyncAt) })
    : t("phones.neverSynced");
  return html`<li>
    <span class="badge tone-accent">${renderIcon("phone")}</span>
    <div class="grow">
      <strong>${name}</strong>
      <p class="muted">
        ${lastSync}<br />${t("phones.paired", { time: formatters.formatDateTime(pairedAt) })}
      </p>
    </div>
    ${renderConfirmButton({
      id: `revoke-${index}`,
      url: buildUrl("/phones/revoke", { id }),
      label: t("phones.revoke"),
      title: t("phones.revokeTitle", { address }),
      message: t("phones.revokeMessage"),
    })}
  </li>`;
}

export function showPhones(context: AppContext): PageResponse {
  const { phones } = context.var.companion.store.getConfiguration();
  const { formatters } = getViewContext(context);
  const phoneList =
    phones.length === 0
      ? renderEmptyState(t("phones.emptyTitle"), t("phones.emptyMessage"))
      : html`<ul class="rows">
          ${phones.map((phone, index) => renderPhone(phone, index, formatters))}
        </ul>`;
  return renderPage(context, {
    section: "phones",
    title: t("sections.phones"),
    subtitle: t("phones.subtitle"),
    isLive: true,
    content: html`<div class="columns">
      <section class="card">
        <h2>${t("phones.pair")}</h2>
        ${renderPairing(context)}
        <p class="banner tone-neutral">${renderIcon("alert")}${t("phones.unencrypted")}</p>
      </section>
      <section class="card">
        <h2>${t("phones.list")}</h2>
        ${phoneList}
      </section>
    </div>`,
  });
}

export function renewCode(context: AppContext): PageResponse {
  context.var.companion.pairing.renewCode();
  return context.redirect(buildUrl("/phones", { host: context.req.query("host") }), 303);
}

export function revokePhone(context: AppContext): PageResponse {
  const { store } = context.var.companion;
  store.commit({
    phones: store.getConfiguration().phones.filter(({ id }) => id !== context.req.query("id")),
  });
  return redirectWithNotice(context, "/phones", "revoked");
}
