import { Hono } from "hono";
import { bodyLimit } from "hono/body-limit";
import { HTTPException } from "hono/http-exception";

import type { AppEnvironment } from "@/desktop/companion";
import { addAssetRoutes } from "@/desktop/page/assetRoutes";
import { showBoard } from "@/desktop/page/boardPage";
import { guardPage, setSecurityHeaders } from "@/desktop/page/guards";
import { renderFailurePage } from "@/desktop/page/messagePages";
import { getRevision } from "@/desktop/page/pageContext";
import { renewCode, revokePhone, showPhones } from "@/desktop/page/phonesPage";
import { showPlanting } from "@/desktop/page/plantings/detailPage";
import { handleEditPlanting } from "@/desktop/page/plantings/editPage";
import { showPlantings } from "@/desktop/page/plantings/listPage";
import { handleNewPlanting } from "@/desktop/page/plantings/newPage";
import { handleNewOutcome, removeOutcome } from "@/desktop/page/plantings/outcomePage";
import { applyReplacedVersion, dismissReplacedVersion } from "@/desktop/page/plantings/replacedActions";
import { checkStep, shiftSteps } from "@/desktop/page/plantings/stepActions";
import { deleteRecord, restoreRecord } from "@/desktop/page/recordActions";
import { handleEditSeedSource, handleNewSeedSource } from "@/desktop/page/seedSources/editorPage";
import { showSeedSources } from "@/desktop/page/seedSources/listPage";
import { saveSettings, showSettings } from "@/desktop/page/settingsPage";

const MAX_FORM_BYTES = 1024 * 1024;
const FORM_METHODS = ["GET", "POST"];

/** A record's id is a query parameter, because another device may use any text, such as "..", as an id. */
export function createPageRoutes(): Hono<AppEnvironment> {
  const routes = new Hono<AppEnvironment>();
  routes.use(setSecurityHeaders, guardPage, bodyLimit({ maxSize: MAX_FORM_BYTES }));
  // With the body buffered, each handler is synchronous: nothing commits between its read and its write.
  routes.use(async (context, next) => {
    context.set("formFields", new URLSearchParams(await context.req.text()));
    await next();
  });
  addAssetRoutes(routes);

  routes.get("/", showBoard);
  routes.get("/revision", (context) => context.text(getRevision(context.var.companion)));

  routes.get("/plantings", showPlantings);
  routes.on(FORM_METHODS, "/plantings/new", handleNewPlanting);
  routes.get("/planting", showPlanting);
  routes.on(FORM_METHODS, "/planting/edit", handleEditPlanting);
  routes.post("/planting/check", checkStep);
  routes.post("/planting/shift", shiftSteps);
  routes.on(FORM_METHODS, "/planting/outcome", handleNewOutcome);
  routes.post("/planting/outcome/remove", removeOutcome);
  routes.post("/replaced/apply", applyReplacedVersion);
  routes.post("/replaced/dismiss", dismissReplacedVersion);

  routes.get("/seed-sources", showSeedSources);
  routes.on(FORM_METHODS, "/seed-sources/new", handleNewSeedSource);
  routes.on(FORM_METHODS, "/seed-source", handleEditSeedSource);

  routes.post("/record/delete", deleteRecord);
  routes.post("/record/restore", restoreRecord);

  routes.get("/phones", showPhones);
  routes.post("/phones/code", renewCode);
  routes.post("/phones/revoke", revokePhone);

  routes.get("/settings", showSettings);
  routes.post("/settings", saveSettings);

  routes.onError((error, context) => {
    if (error instanceof HTTPException) return error.getResponse();
    context.var.companion.logError(error);
    return renderFailurePage(context);
  });
  return routes;
}
