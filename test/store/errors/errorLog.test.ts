import { createAppStore } from "@/store/createAppStore";
import { exportErrorLog } from "@/store/errors/exportErrorLog";
import { logError } from "@/store/errors/logError";
import { flushStorage } from "@/store/persistence/flushStorage";
import { startApp } from "@/store/startApp";
import { buildPlanting } from "@/test/support/builders";
import { createTestStore, prepareServices } from "@/test/support/createTestStore";

const NOTES = "Deliver to the back door\n  at noon, gate code 4471";
const TOKEN = "q7Zk3VbN9xTf2LmA8sDw5RcY";

async function logAndReadEntry(error) {
  const { store } = await createTestStore({ records: { plantings: [buildPlanting({ notes: NOTES })] } });
  store.dispatch(logError(error, "Testing"));
  return store.getState().errorLog[0];
}

test("keeps the last 500 entries across a restart", async () => {
  const { store, services } = await createTestStore();
  for (let index = 0; index < 502; index += 1) store.dispatch(logError(`Failure ${index}`, "Testing"));
  await store.dispatch(flushStorage());

  const { errorLog } = (await createTestStore({ services })).store.getState();

  expect([errorLog.length, errorLog[0].message]).toEqual([500, "Failure 2"]);
});

test("logs an uncaught error with its stack frames, without directories", async () => {
  const services = await prepareServices({});
  const store = createAppStore(services);
  const stop = store.dispatch(startApp());

  services.lifecycle.emitUncaughtError(new TypeError("trayCount is undefined"));
  stop();

  const [entry] = store.getState().errorLog;
  expect(entry.message).toBe("TypeError: trayCount is undefined");
  expect(entry.stack).toMatch(/^at .*errorLog\.test\.ts:\d+/);
  expect(entry.stack).not.toContain("/");
});

test.each([
  ["a whole note", new Error(`Cannot save ${NOTES}`), /back door|4471/],
  ["a serialized note", new Error(JSON.stringify({ notes: NOTES })), /back door|4471/],
  ["a note in a cause", new Error("Save failed", { cause: new Error(NOTES) }), /back door|4471/],
  ["a note at the length limit", new Error(`${"x ".repeat(240)}${NOTES}`), /Deliver/],
  ["a quoted fragment", new SyntaxError(`Unexpected '}', ..."he back do"... is not valid JSON`), /back/],
  ["an unsaved note", new Error('Invalid record {"notes":"Moldy"}'), /Moldy/],
  ["a rejected record", { id: "planting-1", notes: "Moldy" }, /Moldy/],
  ["a bearer token", new Error("Bad header: Bearer abc.def"), /abc/],
  ["a token field", new Error('Bad reply {"token":"abc"}'), /abc/],
  ["a bare token", `Rejected ${TOKEN}`, new RegExp(TOKEN)],
])("omits %s", async (_name, error, privatePattern) => {
  expect(JSON.stringify(await logAndReadEntry(error))).not.toMatch(privatePattern);
});

test("keeps the identifiers that an engine's message quotes", async () => {
  const error = new TypeError("Cannot read property 'harvestStart' of undefined");
  expect((await logAndReadEntry(error)).message).toBe(String(error));
});

test("the export omits the stored token, whatever its form", async () => {
  const { store, services } = await createTestStore();
  await services.syncTokenStore.writeToken("opensesame");
  store.dispatch(logError("Rejected opensesame", "Syncing"));

  await store.dispatch(exportErrorLog());

  expect(services.mailer.composedMails[0].attachment.text).toContain("Rejected [redacted]");
});

test("the export opens the share sheet when the composer throws", async () => {
  const { store, services } = await createTestStore();
  services.mailer.failCompose = true;

  await store.dispatch(exportErrorLog());

  expect(services.files.sharedFiles).toMatchObject([{ name: "traylight-error-log-2026-09-01.txt" }]);
});
