import { html } from "hono/html";

import type { AppContext } from "@/desktop/companion";
import { buildUrl, getViewContext, type ViewContext } from "@/desktop/page/pageContext";
import {
  type Html,
  type HtmlContent,
  renderChip,
  renderEmptyState,
  renderLinkButton,
  renderPagedTable,
  renderRowLink,
  renderSearchForm,
} from "@/desktop/page/parts/elements";
import { type PageResponse, renderPage } from "@/desktop/page/parts/layout";
import { renderStageTag } from "@/desktop/page/plantings/summary";
import { listPlantings } from "@/desktop/storage/records";
import { getYieldGrams, isFinished } from "@/domain/plantings/harvests";
import { getFinishDate } from "@/domain/plantings/outcomes";
import type { Planting } from "@/domain/plantings/planting";
import { getSchedule } from "@/domain/plantings/schedule";
import { getGrowthProgress } from "@/domain/plantings/status";
import { searchPlantings } from "@/domain/trays/plantingSearch";
import {
  listGrowingPlantings,
  listPlannedPlantings,
  sortFinishedPlantings,
  TRAY_GROUPS,
  type TrayGroup,
} from "@/domain/trays/trayGroups";
import { i18n } from "@/i18n/i18n";
import { describeTrays } from "@/i18n/trayText";

const OPEN_COLUMNS = ["variety", "stage", "plantDate", "harvest", "progress"] as const;
const FINISHED_COLUMNS = ["variety", "stage", "plantDate", "finished", "yield"] as const;

function renderCells(planting: Planting, { today, formatters }: ViewContext): HtmlContent[] {
  const { id, varietyId, varietySnapshot, plantDate } = planting;
  const sharedCells = [
    renderRowLink(buildUrl("/planting", { id }), varietySnapshot.name, describeTrays(planting), varietyId),
    renderStageTag(planting, today),
    formatters.formatDateWithYear(plantDate),
  ];
  if (isFinished(planting)) {
    const yieldGrams = getYieldGrams(planting);
    const yieldText = yieldGrams === undefined ? "–" : formatters.formatWeight(yieldGrams);
    return [...sharedCells, formatters.formatDateWithYear(getFinishDate(planting)), yieldText];
  }
  const { harvestStart, harvestEnd } = getSchedule(planting).dates;
  return [
    ...sharedCells,
    formatters.formatDateRange(harvestStart, harvestEnd),
    html`<progress
      value="${getGrowthProgress(planting, today)}"
      aria-label="${i18n.t("desktop:columns.progress")}"
    ></progress>`,
  ];
}

function renderEmptyGroup(group: TrayGroup, query: string, hasOtherMatches: boolean): Html {
  if (query.trim() !== "") {
    const message = i18n.t(`plantings:trays.noMatch.${hasOtherMatches ? "otherGroupMessage" : "message"}`);
    return renderEmptyState(i18n.t("noMatch.title"), message);
  }
  return renderEmptyState(
    i18n.t(`plantings:trays.empty.${group}.title`),
    i18n.t(`plantings:trays.empty.${group}.message`),
    renderLinkButton("/plantings/new", i18n.t("plantings:trays.empty.action"), "secondary"),
  );
}

export function showPlantings(context: AppContext): PageResponse {
  const view = getViewContext(context);
  const { query = "", page = "", group: requestedGroup } = context.req.query();
  const group = TRAY_GROUPS.find((name) => name === requestedGroup) ?? "growing";
  const matches = searchPlantings(listPlantings(context.var.companion.store), query);
  const openMatches = matches.filter((planting) => !isFinished(planting));
  const groups = {
    growing: listGrowingPlantings(openMatches, view.today),
    planned: listPlannedPlantings(openMatches, view.today),
    finished: sortFinishedPlantings(matches.filter(isFinished)),
  };
  const chips = TRAY_GROUPS.map((name) => {
    const label = `${i18n.t(`plantings:trays.group.${name}`)} · ${view.formatters.formatNumber(groups[name].length)}`;
    return renderChip(buildUrl("/plantings", { group: name, query }), label, name === group);
  });
  const list =
    groups[group].length === 0
      ? renderEmptyGroup(group, query, matches.length > 0)
      : renderPagedTable({
          path: "/plantings",
          parameters: { group, query, page },
          headings: (group === "finished" ? FINISHED_COLUMNS : OPEN_COLUMNS).map((name) =>
            i18n.t(`desktop:columns.${name}`),
          ),
          rows: groups[group],
          renderCells: (planting) => renderCells(planting, view),
        });
  const groupField = html`<input type="hidden" name="group" value="${group}" />`;
  return renderPage(context, {
    section: "plantings",
    title: i18n.t("desktop:sections.plantings"),
    subtitle: i18n.t("plantings:trays.emptySummary"),
    isLive: true,
    actions: renderLinkButton("/plantings/new", i18n.t("newPlanting:title"), "primary", "plus"),
    content: html`<div class="actions">
        ${renderSearchForm(i18n.t("plantings:trays.search"), query, groupField)}${chips}
      </div>
      ${list}`,
  });
}
