import { cpSync } from "node:fs";

import { saveRecords } from "@/store/records/recordThunks";
import { pairDesktop } from "@/store/sync/pairing";
import { syncNow } from "@/store/sync/syncNow";
import { createTestCompanion, createTestDirectory } from "@/test/desktop/testCompanion";
import { buildPlanting } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";

/** Returns a phone that has synced a second planting, and a companion restored from before that sync. */
async function restoreOlderCopy() {
  let companion = createTestCompanion();
  const { store, services } = await createTestStore({ records: { plantings: [buildPlanting()] } });
  services.network.fetch = (url, init) => companion.request(new URL(url).pathname, init);
  const code = companion.pairing.getCode()!.digits;
  await store.dispatch(pairDesktop({ address: { host: "127.0.0.1", port: 1 }, code }));
  await store.dispatch(syncNow());
  const backupDirectory = createTestDirectory();
  cpSync(companion.directory, backupDirectory, { recursive: true });
  store.dispatch(saveRecords({ plantings: [buildPlanting({ id: "after-backup" })] }));
  await store.dispatch(syncNow());
  companion = createTestCompanion(backupDirectory);
  return { store, network: services.network, companion };
}

test("gets the records that its copy lacks from the next sync", async () => {
  const { store, companion } = await restoreOlderCopy();

  expect(await store.dispatch(syncNow())).toHaveProperty("summary");

  expect(companion.store.records.has("planting:after-backup")).toBe(true);
});

test("still requests a full sync after a reply is lost", async () => {
  const { store, network, companion } = await restoreOlderCopy();
  companion.clock.now = new Date("2027-01-01T00:00:00Z");
  store.dispatch(saveRecords({ plantings: [buildPlanting({ id: "after-restore" })] }));
  const { fetch: directFetch } = network;
  network.fetch = (url, init) => directFetch(url, init).then(() => new Response("", { status: 502 }));
  await store.dispatch(syncNow());
  network.fetch = directFetch;

  await store.dispatch(syncNow());

  expect(companion.store.records.has("planting:after-backup")).toBe(true);
});

test("requests no full sync once it has the records", async () => {
  const { store } = await restoreOlderCopy();
  await store.dispatch(syncNow());

  expect(await store.dispatch(syncNow())).toMatchObject({ summary: { sent: { planting: 0 } } });
});
