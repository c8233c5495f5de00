import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { buildPlantingChange, createTestCompanion, PAGE_ORIGIN } from "@/test/desktop/testCompanion";

const WRONG_CODE = "wrong";

describe("the page", () => {
  test.each(["/", "/phones", "/revision", "/page.css", "/unknown", "/pair", "/sync"])(
    "refuses GET %s from a peer outside loopback",
    async (url) => {
      const response = await createTestCompanion().request(url, {}, "192.168.1.50");
      expect(response.status).toBe(403);
    },
  );

  test.each(["127.0.0.1", "::1", "::ffff:127.0.0.1"])("answers the loopback peer %s", async (peerAddress) => {
    expect((await createTestCompanion().request("/", {}, peerAddress)).status).toBe(200);
  });

  test.each(["farm.example:8765", "127.0.0.1.example", "192.168.1.20:8765", ""])(
    "refuses Host %j",
    async (Host) => {
      expect((await createTestCompanion().request("/phones", { headers: { Host } })).status).toBe(403);
    },
  );

  test.each([{}, { Origin: "null" }, { Origin: "http://farm.example" }, { Origin: "http://127.0.0.1:9" }])(
    "refuses a POST with the headers %j",
    async (headers) => {
      const { request, store } = createTestCompanion();
      const response = await request("/settings", {
        method: "POST",
        body: "weightUnit=g",
        headers: headers as HeadersInit,
      });
      expect(response.status).toBe(403);
      expect(store.getSequenceNumber()).toBe(0);
    },
  );

  test("sends a content security policy without inline code, and forbids caching", async () => {
    const { headers } = await createTestCompanion().request("/");
    expect(headers.get("Content-Security-Policy")).toMatch(/^default-src 'none';.*frame-ancestors 'none'/);
    expect(headers.get("Content-Security-Policy")).not.toContain("unsafe");
    expect(headers.get("Cache-Control")).toBe("no-store");
  });

  test("escapes the text of records and queries", async () => {
    const text = `"'><b>&</textarea>`;
    const { pairPhone, getPage } = createTestCompanion();
    const { record } = buildPlantingChange({ id: text, trayLabel: text, notes: text });
    const source = {
      id: text,
      supplierName: text,
      url: "javascript:void(0)",
      isAffiliate: false,
      updatedAt: record.updatedAt,
      deleted: false,
    };
    await (
      await pairPhone()
    ).sync([
      { kind: "planting", record: { ...record, varietySnapshot: { ...record.varietySnapshot, name: text } } },
      { kind: "seedSource", record: source },
    ]);
    const query = new URLSearchParams({ id: text, query: text });

    for (const url of ["/", "/plantings", "/planting", "/planting/edit", "/seed-sources", "/seed-source"]) {
      const page = await getPage(`${url}?${query}`);
      expect(page).toContain("&lt;b&gt;");
      expect(page).not.toMatch(/<b>|href="javascript:/);
    }
  });
});

describe("POST /pair", () => {
  test("accepts a code once", async () => {
    const { postJson, pairing } = createTestCompanion();
    const code = pairing.getCode()!.digits;
    expect((await postJson("/pair", { code })).status).toBe(200);
    expect((await postJson("/pair", { code })).status).toBe(401);
  });

  test("rejects a code after 10 minutes", async () => {
    const { postJson, pairing, clock } = createTestCompanion();
    const code = pairing.getCode()!.digits;
    clock.now = new Date(clock.now.getTime() + 10 * 60_000);
    expect((await postJson("/pair", { code })).status).toBe(401);
  });

  test("replaces the code at the fifth wrong attempt, and keeps its expiry", async () => {
    const { postJson, pairing, clock } = createTestCompanion();
    const firstCode = pairing.getCode()!;
    clock.now = new Date(clock.now.getTime() + 1000);
    for (let count = 0; count < 4; count += 1) await postJson("/pair", { code: WRONG_CODE });
    expect(pairing.getCode()).toBe(firstCode);

    await postJson("/pair", { code: WRONG_CODE });

    expect(pairing.getCode()).not.toBe(firstCode);
    expect(pairing.getCode()!.expiresAt).toEqual(firstCode.expiresAt);
  });

  test("answers 429 after 10 attempts, until a minute has passed", async () => {
    const { postJson, pairing, clock } = createTestCompanion();
    for (let count = 0; count < 10; count += 1) await postJson("/pair", { code: WRONG_CODE });
    const code = pairing.getCode()!.digits;
    expect((await postJson("/pair", { code })).status).toBe(429);

    clock.now = new Date(clock.now.getTime() + 60_000);
    expect((await postJson("/pair", { code })).status).toBe(200);
  });

  test("stores no token in clear text", async () => {
    const { pairPhone, directory } = createTestCompanion();
    const { token } = await pairPhone();
    const content = readdirSync(directory)
      .map((name) => readFileSync(path.join(directory, name), "utf8"))
      .join();
    expect(content).toContain("tokenHash");
    expect(content).not.toContain(token);
  });

  test("refuses the origin of a web site", async () => {
    const { postJson, pairing } = createTestCompanion();
    const response = await postJson(
      "/pair",
      { code: pairing.getCode()!.digits },
      { Origin: "https://farm.example" },
    );
    expect(response.status).toBe(403);
    expect(response.headers.has("Access-Control-Allow-Origin")).toBe(false);
  });

  test("allows a loopback origin by CORS, which the page does not", async () => {
    const { request } = createTestCompanion();
    const init = { method: "OPTIONS", headers: { Origin: "http://localhost:8081" } };
    expect((await request("/pair", init)).headers.get("Access-Control-Allow-Origin")).toBe(
      "http://localhost:8081",
    );
    expect((await request("/phones", init)).status).toBe(403);
  });
});

describe("POST /sync", () => {
  test.each([{}, { Authorization: "Bearer unknown" }])("answers 401 to the headers %j", async (headers) => {
    const { postJson, pairPhone } = createTestCompanion();
    await pairPhone();
    expect((await postJson("/sync", { since: null, changes: [] }, headers)).status).toBe(401);
  });

  test("answers 401 to a revoked phone only", async () => {
    const { pairPhone, postForm, store } = createTestCompanion();
    const [revoked, other] = [await pairPhone(), await pairPhone()];
    await postForm(`/phones/revoke?id=${store.getConfiguration().phones[0]!.id}`);
    expect((await revoked.sync()).status).toBe(401);
    expect((await other.sync()).status).toBe(200);
  });

  test("answers 400 with the invalid field, and stores no record of the request", async () => {
    const { pairPhone, store } = createTestCompanion();
    const response = await (
      await pairPhone()
    ).sync([buildPlantingChange(), buildPlantingChange({ id: "2", trayCount: 0 })]);
    expect(response.status).toBe(400);
    expect((await response.json()).error).toContain("changes.1.record.trayCount");
    expect(store.records.size).toBe(0);
  });

  test.each([
    [400, "a body that is not JSON", () => "{"],
    [413, "a body over 50 MB", () => new Uint8Array(50 * 1024 * 1024 + 1)],
  ])("answers %i to %s", async (status, _description, createBody) => {
    const { pairPhone, request } = createTestCompanion();
    const headers = { Authorization: `Bearer ${(await pairPhone()).token}`, Origin: PAGE_ORIGIN };
    expect((await request("/sync", { method: "POST", body: createBody(), headers })).status).toBe(status);
  });
});
