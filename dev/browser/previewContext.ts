import type { BrowserContext, BrowserContextOptions } from "@playwright/test";

const LOOPBACK_HOSTNAMES = ["127.0.0.1", "localhost", "[::1]"];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: "America/New_York",
  reducedMotion: "reduce",
} satisfies BrowserContextOptions;

export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };

/** Aborts requests to other hosts. Chromium logs a console error for each aborted request. */
export async function blockExternalRequests(context: BrowserContext): Promise<void> {
  await context.route(
    (url) => !LOOPBACK_HOSTNAMES.includes(url.hostname),
    (route) => route.abort("blockedbyclient"),
  );
}

/** Drops timeouts of 3 seconds or more, so that a toast or a pending request outlasts an audit on any machine. */
export async function suspendLongTimeouts(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    window.setTimeout = new Proxy(window.setTimeout.bind(window), {
      apply(setTimeout, receiver, args: [handler: TimerHandler, delayMs?: number]): unknown {
        const [, delayMs = 0] = args;
        return delayMs >= 3_000 ? -1 : Reflect.apply(setTimeout, receiver, args);
      },
    });
  });
}

/** Returns an array that receives each console error and uncaught exception of `context`. */
export function collectConsoleErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on("console", (message) => {
    if (message.type() === "error") errors.push(message.text());
  });
  context.on("weberror", (webError) => errors.push(webError.error().stack ?? webError.error().message));
  return errors;
}
