import { MAX_URL_LENGTH } from "@/domain/seeds/seedSource";

const HOST_LABEL = "[a-z0-9\\u00c0-\\u1fff\\u3040-\\ud7ff-]+";
// Excludes credentials before the host, which can disguise where a link leads.
const WEB_ADDRESS = new RegExp(
  `^(?:(https?)://)?((?:${HOST_LABEL}\\.)+${HOST_LABEL}(?::\\d{1,5})?)([/?#]\\S*)?$`,
  "i",
);

export interface Link {
  url: string;
  /** Without "www.", for display. */
  host: string;
}

/** Accepts an http or https address, and assumes https without a scheme. Undefined for any other text. */
export function parseLink(text: string): Link | undefined {
  if (text.length > MAX_URL_LENGTH) return undefined;
  const [, scheme = "https", host, path = ""] = WEB_ADDRESS.exec(text.trim()) ?? [];
  if (host === undefined) return undefined;

  const url = `${scheme.toLowerCase()}://${host}${path}`;
  return url.length > MAX_URL_LENGTH ? undefined : { url, host: host.toLowerCase().replace(/^www\./, "") };
}
