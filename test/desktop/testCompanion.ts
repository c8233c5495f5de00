import { rmSync } from "node:fs";

import { unescape } from "html-escaper";

import { createApp } from "@/desktop/app";
import { createPairing } from "@/desktop/pairing";
import { openDataStore } from "@/desktop/storage/dataStore";
import { createDataDirectory } from "@/dev/sync/companionProcess";
import { convertPlantingToWire } from "@/domain/sync/wireConversion";
import { buildPlanting, TEST_NOW } from "@/test/support/builders";

export const PAGE_ORIGIN = "http://127.0.0.1:8765";

const directories: string[] = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true, force: true })));

export function createTestDirectory() {
  const directory = createDataDirectory();
  directories.push(directory);
  return directory;
}

export function buildPlantingChange(overrides: Parameters<typeof buildPlanting>[0] = {}, extraFields = {}) {
  const record = { ...convertPlantingToWire(buildPlanting(overrides), "2026-09-01"), ...extraFields };
  return { kind: "planting" as const, record };
}

/** Returns what a browser would submit for the page's form. */
export function readFormFields(page: string) {
  const fields: Record<string, string> = {};
  for (const [tag] of page.matchAll(/<input[^>]*>/g)) {
    if (tag.includes('type="checkbox"') && !/\schecked\b/.test(tag)) continue;
    fields[/name="([^"]*)"/.exec(tag)![1]!] = /value="([^"]*)"/.exec(tag)![1]!;
  }
  for (const [, name, text] of page.matchAll(/<textarea[^>]*name="(\w+)"[^>]*>\n([^<]*)/g))
    fields[name!] = text!;
  for (const [, name, options] of page.matchAll(/<select[^>]*name="(\w+)"(.*?)<\/select/gs)) {
    fields[name!] = /value="([^"]*)"\s+selected/.exec(options!)?.[1] ?? "";
  }
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, unescape(value)]));
}

/** The real app and storage without a socket. Each request names its peer address. */
export function createTestCompanion(directory = createTestDirectory()) {
  const clock = { now: TEST_NOW };
  const getNow = () => clock.now;
  const logError = jest.fn();
  const store = openDataStore(directory, logError);
  const pairing = createPairing(getNow, () => undefined);
  pairing.renewCode();
  const listPairingAddresses = () => [{ host: "192.168.1.20", port: 8765 }];
  const app = createApp({ store, pairing, getNow, logError, listPairingAddresses });

  async function request(path: string, init: RequestInit = {}, peerAddress = "127.0.0.1") {
    const headers = { Host: new URL(PAGE_ORIGIN).host, ...init.headers };
    return app.fetch(new Request(PAGE_ORIGIN + path, { ...init, headers }), { peerAddress });
  }
  const postJson = (path: string, body: unknown, headers = {}) =>
    request(path, { method: "POST", body: JSON.stringify(body), headers }, "192.168.1.50");
  const postForm = (path: string, fields: Record<string, string> = {}) =>
    request(path, { method: "POST", body: new URLSearchParams(fields), headers: { Origin: PAGE_ORIGIN } });
  const getPage = async (path: string) => (await request(path)).text();

  async function pairPhone() {
    const { token } = await (await postJson("/pair", { code: pairing.getCode()!.digits })).json();
    const sync = (changes: unknown[] = [], since: string | null = null) =>
      postJson("/sync", { since, changes }, { Authorization: `Bearer ${token}` });
    const fetchRecords = async () =>
      (await (await sync()).json()).changes.map(({ record }: { record: object }) => record);
    return { token, sync, fetchRecords };
  }

  /** Loads the form, and returns a function that submits it with some fields changed. */
  async function openForm(path: string) {
    const fields = readFormFields(await getPage(path));
    return (changes: Record<string, string> = {}) => postForm(path, { ...fields, ...changes });
  }

  return {
    directory,
    clock,
    store,
    pairing,
    logError,
    request,
    postJson,
    postForm,
    getPage,
    pairPhone,
    openForm,
  };
}
