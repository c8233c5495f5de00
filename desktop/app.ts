import { Hono } from "hono";

import type { AppEnvironment, Companion } from "@/desktop/companion";
import { createPageRoutes } from "@/desktop/page/pageRoutes";
import { renderMissingPage } from "@/desktop/page/messagePages";
import { createSyncRoutes } from "@/desktop/syncRoutes";

export function createApp(companion: Companion): Hono<AppEnvironment> {
  const app = new Hono<AppEnvironment>();
  app.use((context, next) => {
    context.set("companion", companion);
    return next();
  });
  app.route("/", createSyncRoutes());
  // Every request that the sync routes do not answer passes the page's guards.
  app.route("/", createPageRoutes());
  app.notFound(renderMissingPage);
  return app;
}
