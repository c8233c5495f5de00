import { randomUUID } from "node:crypto";

import { Hono, type MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { cors } from "hono/cors";

import { isLoopbackOrigin } from "@/desktop/addresses";
import type { AppContext, AppEnvironment } from "@/desktop/companion";
import { createToken, hashSecret, RATE_LIMIT_WINDOW_MS } from "@/desktop/pairing";
import type { Phone } from "@/desktop/storage/dataFiles";
import { prepareWrite } from "@/desktop/storage/records";
import { mergeSyncRequest } from "@/domain/sync/desktopMerge";
import { describeInvalidField, pairRequestSchema, validateSyncRequest } from "@/domain/sync/wireFormat";

const MAX_SYNC_BODY_BYTES = 50 * 1024 * 1024;
/** /pair needs no token, so it must not make the process buffer a large body. */
const MAX_PAIR_BODY_BYTES = 1024;

/** A phone sends no Origin. The app's browser preview sends a loopback one, and a web site any other. */
const refuseForeignOrigin: MiddlewareHandler<AppEnvironment> = async (context, next) => {
  const origin = context.req.header("Origin");
  if (origin === undefined || isLoopbackOrigin(origin)) return next();
  return context.json({ error: "Origin must be absent or a loopback origin" }, 403);
};

function limitBody(maxSize: number): MiddlewareHandler<AppEnvironment> {
  return bodyLimit({
    maxSize,
    onError: (context) => context.json({ error: `body exceeds ${maxSize} bytes` }, 413),
  });
}

/** Returns undefined for a body that is not JSON, which the schemas report as an invalid body. */
function readJson(context: AppContext): Promise<unknown> {
  return context.req.json().catch(() => undefined);
}

function findPhone(context: AppContext): Phone | undefined {
  const token = /^Bearer (\S+)$/i.exec(context.req.header("Authorization") ?? "")?.[1];
  if (token === undefined) return undefined;
  const tokenHash = hashSecret(token);
  return context.var.companion.store.getConfiguration().phones.find((phone) => phone.tokenHash === tokenHash);
}

function refuseToken(context: AppContext): Response {
  return context.json({ error: "The bearer token is missing, unknown or revoked" }, 401);
}

const requireToken: MiddlewareHandler<AppEnvironment> = async (context, next) =>
  findPhone(context) ? next() : refuseToken(context);

async function handlePair(context: AppContext): Promise<Response> {
  const { store, pairing, getNow } = context.var.companion;
  const request = pairRequestSchema.safeParse(await readJson(context));
  if (!request.success) return context.json({ error: describeInvalidField(request.error) }, 400);

  const result = pairing.redeemCode(request.data.code);
  if (result === "rejected") return context.json({ error: "code is wrong, used or expired" }, 401);
  if (result === "rateLimited") {
    context.header("Retry-After", String(RATE_LIMIT_WINDOW_MS / 1000));
    return context.json({ error: "Too many pairing attempts" }, 429);
  }
  const token = createToken();
  const phone = {
    id: randomUUID(),
    tokenHash: hashSecret(token),
    address: context.env.peerAddress,
    pairedAt: getNow().toISOString(),
  };
  store.commit({ phones: [...store.getConfiguration().phones, phone] });
  return context.json({ token });
}

async function handleSync(context: AppContext): Promise<Response> {
  const { store, getNow } = context.var.companion;
  const result = validateSyncRequest(await readJson(context));
  // The phone can have been revoked while its body was arriving.
  const sender = findPhone(context);
  if (sender === undefined) return refuseToken(context);
  if ("error" in result) return context.json(result, 400);

  const now = getNow();
  const { accepted, reply } = mergeSyncRequest(store.records, result.request, now);
  const { since, appliedSince = since } = result.request;
  const { maxServerTime = 0 } = sender;
  // The phone has a `serverTime` that these files never sent, so they were restored from an older copy.
  const needsFullSync = typeof since === "string" && Date.parse(since) > maxServerTime;
  const updatedPhone = {
    ...sender,
    address: context.env.peerAddress,
    lastSyncAt: now.toISOString(),
    // It must not advance before the phone has acted, because this reply can be lost.
    maxServerTime: needsFullSync ? maxServerTime : Math.max(maxServerTime, Date.parse(reply.serverTime)),
  };
  const phones = store.getConfiguration().phones.map((phone) => (phone === sender ? updatedPhone : phone));
  store.commit({ ...prepareWrite(store, accepted, { appliedSince }), phones });
  return context.json(needsFullSync ? { ...reply, needsFullSync } : reply);
}

export function createSyncRoutes(): Hono<AppEnvironment> {
  const routes = new Hono<AppEnvironment>();
  const allowPreview = cors({
    origin: (origin) => (isLoopbackOrigin(origin) ? origin : null),
    allowMethods: ["POST"],
    allowHeaders: ["Authorization", "Content-Type"],
  });
  for (const path of ["/pair", "/sync"]) routes.use(path, refuseForeignOrigin, allowPreview);
  routes.post("/pair", limitBody(MAX_PAIR_BODY_BYTES), handlePair);
  routes.post("/sync", requireToken, limitBody(MAX_SYNC_BODY_BYTES), handleSync);
  routes.onError((error, context) => {
    context.var.companion.logError(error);
    return context.json({ error: "The request was not stored" }, 500);
  });
  return routes;
}
