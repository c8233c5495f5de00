import type { NetworkInterfaceInfo } from "node:os";

import ipaddr from "ipaddr.js";

import { DEFAULT_DESKTOP_PORT, parseDesktopAddress } from "@/domain/sync/desktopAddress";

const LOOPBACK_HOST = "127.0.0.1";

function getRange(address: string): string | undefined {
  return ipaddr.isValid(address) ? ipaddr.process(address).range() : undefined;
}

export function isLoopbackAddress(address: string): boolean {
  return getRange(address) === "loopback";
}

/** Accepts no DNS name but "localhost": any other can be made to resolve to loopback (DNS rebinding). */
export function isLoopbackOrigin(origin: string): boolean {
  if (!URL.canParse(origin)) return false;
  const { hostname } = new URL(origin);
  return hostname === "localhost" || isLoopbackAddress(hostname.replace(/^\[|\]$/g, ""));
}

export function getPageHost(host: string): string {
  return isLoopbackAddress(host) ? host : LOOPBACK_HOST;
}

/** The page answers only on loopback, so a `host` that excludes loopback needs a second listener. */
export function listListeningHosts(host: string): string[] {
  return getRange(host) === "unspecified" || isLoopbackAddress(host) ? [host] : [host, LOOPBACK_HOST];
}

/** Returns the addresses that reach a listener on `host` and that the phone accepts. */
export function listPairingHosts(host: string, interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string[] {
  const interfaceHosts = Object.values(interfaces)
    .flatMap((entries = []) => entries)
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  // Home routers assign 192.168.x.x, while VPNs and containers mostly use the other private ranges.
  const getRank = (address: string): number => (address.startsWith("192.168.") ? 0 : 1);
  return (getRange(host) === "unspecified" ? interfaceHosts : [host])
    .filter((address) => "address" in parseDesktopAddress(address, String(DEFAULT_DESKTOP_PORT)))
    .sort((first, second) => getRank(first) - getRank(second));
}
