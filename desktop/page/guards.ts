import type { MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";

import { isLoopbackAddress, isLoopbackOrigin } from "@/desktop/addresses";
import type { AppEnvironment } from "@/desktop/companion";

const SAFE_METHODS = ["GET", "HEAD"];

/** The page has no login, so only the page itself, in a browser on this computer, may use it. */
export const guardPage: MiddlewareHandler<AppEnvironment> = async (context, next) => {
  if (!isLoopbackAddress(context.env.peerAddress)) {
    return context.text("The page answers only on the computer that runs the companion", 403);
  }
  const pageOrigin = `http://${context.req.header("Host") ?? ""}`;
  if (!isLoopbackOrigin(pageOrigin)) return context.text("Host must be localhost or a loopback address", 403);

  const origin = context.req.header("Origin");
  const isAllowed = origin === undefined ? SAFE_METHODS.includes(context.req.method) : origin === pageOrigin;
  if (!isAllowed) return context.text("Origin must be the origin of the page", 403);

  context.header("Cache-Control", "no-store");
  return next();
};

export const setSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    scriptSrc: ["'self'"],
    imgSrc: ["'self'"],
    connectSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
  // Under the default, "no-referrer", a browser posts forms with "Origin: null".
  referrerPolicy: "same-origin",
  strictTransportSecurity: false,
  xFrameOptions: "DENY",
});
