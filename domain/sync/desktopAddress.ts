import { IPv4, IPv6 } from "ipaddr.js";

import type { DesktopAddress } from "@/domain/sync/syncState";

export const DEFAULT_DESKTOP_PORT = 8765;

export const MAX_PORT = 65_535;
const MAX_ADDRESS_LENGTH = 300;
const LOCAL_RANGES = new Set(["private", "linkLocal", "loopback", "uniqueLocal"]);
const NAME_PATTERN = /^[a-z0-9-]{1,63}(?:\.[a-z0-9-]{1,63})*$/;
/** Resolvers read a name that ends in a number, such as "2130706433" or "0x7f.1", as an IPv4 address. */
const NUMERIC_NAME_PATTERN = /(?:^|\.)(?:\d+|0x[0-9a-f]*)$/;
const IPV6_PATTERN = /^[0-9a-f:]+$/;
const ADDRESS_PATTERN = /^(?:http:\/\/)?(?:\[([^\]]+)\]|([^:/]+))(?::(\d+))?\/?$/;
const PAIRING_URL_PREFIX = "traylight://pair?";

type AddressError = "hostInvalid" | "hostNotLocal" | "portInvalid";
export type AddressResult = { address: DesktopAddress } | { error: AddressError };

/** Sync is cleartext HTTP, so a host outside the local network is refused. `host` must be lowercase. */
function findHostError(host: string): AddressError | undefined {
  if (IPv4.isValidFourPartDecimal(host)) {
    return LOCAL_RANGES.has(IPv4.parse(host).range()) ? undefined : "hostNotLocal";
  }
  if (IPV6_PATTERN.test(host) && IPv6.isValid(host)) {
    return LOCAL_RANGES.has(IPv6.parse(host).range()) ? undefined : "hostNotLocal";
  }
  if (!NAME_PATTERN.test(host) || NUMERIC_NAME_PATTERN.test(host)) return "hostInvalid";
  return !host.includes(".") || host.endsWith(".local") ? undefined : "hostNotLocal";
}

/** `hostText` is a host, "host:port" or "http://host:port/". A port inside it overrides `portText`. */
export function parseDesktopAddress(hostText: string, portText: string): AddressResult {
  if (hostText.length > MAX_ADDRESS_LENGTH) return { error: "hostInvalid" };
  const text = hostText.trim().toLowerCase();
  const match = ADDRESS_PATTERN.exec(text);
  // An IPv6 address without brackets does not match.
  const host = match?.[1] ?? match?.[2] ?? text;
  const error = findHostError(host);
  if (error !== undefined) return { error };

  const portDigits = match?.[3] ?? portText.trim();
  const port = Number(portDigits);
  if (!/^\d+$/.test(portDigits) || port < 1 || port > MAX_PORT) return { error: "portInvalid" };
  return { address: { host, port } };
}

/** Returns "host:port", with an IPv6 host in brackets. */
export function formatDesktopAddress({ host, port }: DesktopAddress): string {
  return `${host.includes(":") ? `[${host}]` : host}:${port}`;
}

/** Returns the text of the pairing QR code. */
export function buildPairingUrl({ host, port }: DesktopAddress): string {
  return `${PAIRING_URL_PREFIX}host=${encodeURIComponent(host)}&port=${port}`;
}

/** Returns undefined when `text` is not a pairing URL. */
export function parsePairingUrl(text: string): AddressResult | undefined {
  const url = text.trim();
  if (!url.startsWith(PAIRING_URL_PREFIX) || url.length > MAX_ADDRESS_LENGTH) return undefined;
  const parameters = new URLSearchParams(url.slice(PAIRING_URL_PREFIX.length));
  return parseDesktopAddress(parameters.get("host") ?? "", parameters.get("port") ?? "");
}
