import fs from "node:fs";
import path from "node:path";

import { openDataStore, SNAPSHOT_INTERVAL } from "@/desktop/storage/dataStore";
import { acceptChanges } from "@/domain/sync/desktopMerge";
import { buildPlantingChange, createTestCompanion, createTestDirectory } from "@/test/desktop/testCompanion";
import { TEST_NOW } from "@/test/support/builders";

function createStore(commitCount: number) {
  const directory = createTestDirectory();
  const store = openDataStore(directory, jest.fn());
  for (let index = 0; index < commitCount; index += 1) {
    const change = buildPlantingChange({ id: String(index) }, { unknownField: index });
    store.commit({ accepted: acceptChanges(store.records, [change], TEST_NOW) });
  }
  const reopenDataStore = () => openDataStore(directory, jest.fn());
  return { directory, store, reopenDataStore, secondFilePath: path.join(directory, "data-000000002.json") };
}

afterEach(() => jest.restoreAllMocks());

test("loads every record with its unknown fields after a snapshot has replaced the earlier files", () => {
  const { directory, store, reopenDataStore } = createStore(SNAPSHOT_INTERVAL + 2);
  expect(fs.readdirSync(directory)).toHaveLength(2);
  expect(reopenDataStore().records).toEqual(store.records);
  expect(store.records.size).toBe(SNAPSHOT_INTERVAL + 2);
});

test("ignores the temporary file of an interrupted write", () => {
  const { reopenDataStore, secondFilePath } = createStore(1);
  fs.writeFileSync(`${secondFilePath}.123`, "{");
  expect(reopenDataStore().records.size).toBe(1);
});

test.each([
  ["a truncated file", (text: string) => text.slice(0, 50), /000002\.json is damaged/],
  [
    "an invalid record",
    (text: string) => text.replace('"trayCount":1', '"trayCount":0'),
    /trayCount is invalid/,
  ],
  ["a newer format", () => '{"formatVersion":2}', /formatVersion 2.*Update the companion/],
])("refuses %s and leaves it untouched", (_description, changeText, expectedMessage) => {
  const { reopenDataStore, secondFilePath } = createStore(3);
  const text = changeText(fs.readFileSync(secondFilePath, "utf8"));
  fs.writeFileSync(secondFilePath, text);

  expect(reopenDataStore).toThrow(expectedMessage);
  expect(fs.readFileSync(secondFilePath, "utf8")).toBe(text);
});

test("refuses a directory with a missing file", () => {
  const { reopenDataStore, secondFilePath } = createStore(3);
  fs.rmSync(secondFilePath);
  expect(reopenDataStore).toThrow(/000002\.json is damaged or missing/);
});

test("rejects a short write and leaves no file", () => {
  const { store, reopenDataStore } = createStore(1);
  jest.spyOn(fs, "writeSync").mockReturnValueOnce(0);
  expect(() => store.commit({ weightUnit: "oz" })).toThrow(/Wrote 0 of/);
  expect(reopenDataStore().getSequenceNumber()).toBe(1);
});

test("answers 500 to a sync that cannot be written, changes nothing, and accepts the retry", async () => {
  const { pairPhone, store, directory } = createTestCompanion();
  const phone = await pairPhone();
  jest.spyOn(fs, "fsyncSync").mockImplementationOnce(() => {
    throw new Error("EIO");
  });

  expect((await phone.sync([buildPlantingChange()])).status).toBe(500);
  expect(store.records.size).toBe(0);

  expect((await phone.sync([buildPlantingChange()])).status).toBe(200);
  expect(createTestCompanion(directory).store.records.size).toBe(1);
});
