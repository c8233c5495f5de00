import type { RequestListener } from "node:http";

import { createINaturalistLookup } from "@/services/device/createINaturalistLookup";
import { DeadlineExceededError } from "@/services/fetchWithDeadline";
import { startLoopbackServer } from "@/test/services/startLoopbackServer";

const RADISH = { id: 1, name: "Raphanus sativus", rank: "species", preferred_common_name: "Radish" };
const RAPHANUS = { id: 2, name: "Raphanus", rank: "genus", rank_level: 20 };

async function createLookup(listener: RequestListener, timeoutMs = 30_000) {
  return createINaturalistLookup({ fetch, baseUrl: await startLoopbackServer(listener), timeoutMs });
}

async function createLookupWithResults(resultsByQuery: Record<string, object[]>) {
  const urls: URL[] = [];
  const lookup = await createLookup((request, response) => {
    const url = new URL(request.url ?? "", "http://127.0.0.1");
    const results = resultsByQuery[url.searchParams.get("q") ?? ""] ?? [];
    urls.push(url);
    response.end(JSON.stringify({ total_results: results.length, page: 1, per_page: 10, results }));
  });
  return { lookup, urls, getQueries: () => urls.map((url) => url.searchParams.get("q")) };
}

test("returns the matches in order, with null for a missing common name", async () => {
  const { lookup } = await createLookupWithResults({ radish: [RADISH, RAPHANUS] });

  expect(await lookup.findTaxa("radish")).toEqual([
    { id: 1, scientificName: "Raphanus sativus", commonName: "Radish", rank: "species" },
    { id: 2, scientificName: "Raphanus", commonName: null, rank: "genus" },
  ]);
});

test("searches plants only and encodes the name as one parameter", async () => {
  const { lookup, urls } = await createLookupWithResults({});

  await lookup.findTaxa("mâche&taxon_id=1#");

  expect(urls[0].pathname).toBe("/v1/taxa/autocomplete");
  expect([...urls[0].searchParams]).toEqual([
    ["q", "mâche&taxon_id=1#"],
    ["taxon_id", "47126"],
    ["per_page", "10"],
    ["locale", "en"],
  ]);
});

test("returns an empty array when nothing matches", async () => {
  const { lookup } = await createLookupWithResults({});

  expect(await lookup.findTaxa("unknown")).toEqual([]);
});

test("removes leading words until a query matches", async () => {
  const { lookup, getQueries } = await createLookupWithResults({ "Rose Radish": [RADISH] });

  expect(await lookup.findTaxa(" China  Rose Radish ")).toHaveLength(1);
  expect(getQueries()).toEqual(["China Rose Radish", "Rose Radish"]);
});

test("sends at most four requests for a long name", async () => {
  const { lookup, getQueries } = await createLookupWithResults({});

  await lookup.findTaxa("a b c d e f");

  expect(getQueries()).toEqual(["a b c d e f", "d e f", "e f", "f"]);
});

test.each([
  ["  ", []],
  ["Mix 2", ["Mix 2"]],
])("sends no blank or integer query for %j", async (name, expectedQueries) => {
  const { lookup, getQueries } = await createLookupWithResults({});

  await lookup.findTaxa(name);

  expect(getQueries()).toEqual(expectedQueries);
});

test("returns at most ten matches when the reply exceeds per_page", async () => {
  const { lookup } = await createLookupWithResults({ radish: Array(12).fill(RADISH) });

  expect(await lookup.findTaxa("radish")).toHaveLength(10);
});

test("rejects on HTTP 429 without a retry", async () => {
  const listener = jest.fn((_request, response) => response.writeHead(429).end());
  const lookup = await createLookup(listener);

  await expect(lookup.findTaxa("Rose Radish")).rejects.toThrow("HTTP status 429");
  expect(listener).toHaveBeenCalledTimes(1);
});

test("rejects when the server hangs", async () => {
  const lookup = await createLookup(() => undefined, 100);

  await expect(lookup.findTaxa("radish")).rejects.toThrow(DeadlineExceededError);
});

test.each([
  ["malformed JSON", '{"results": [', "SyntaxError"],
  ["JSON of another shape", '{"results": [{"id": 1}]}', "ZodError"],
])("rejects %s", async (_description, body, errorName) => {
  const lookup = await createLookup((_request, response) => response.end(body));

  await expect(lookup.findTaxa("radish")).rejects.toHaveProperty("name", errorName);
});
