import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { SNAPSHOT_INTERVAL } from "@/desktop/storage/dataStore";
import {
  type CompanionProcess,
  requestCompanionSync,
  requestCompanionToken,
  startCompanionProcess,
} from "@/dev/sync/companionProcess";
import { buildPlantingChange, createTestDirectory } from "@/test/desktop/testCompanion";

const WRITER_COUNT = 4;

const companions: CompanionProcess[] = [];

async function startCompanion(directory: string) {
  const companion = await startCompanionProcess(directory);
  companions.push(companion);
  return companion;
}

afterEach(() => Promise.all(companions.splice(0).map((companion) => companion.stop())));

test("loses no acknowledged record when it is killed during writes", async () => {
  const directory = createTestDirectory();
  let companion = await startCompanion(directory);
  const token = await requestCompanionToken(companion);
  const acknowledgedIds: string[] = [];
  let nextId = 0;
  async function writeUntilFailure() {
    for (;;) {
      const id = String(nextId++);
      const request = { since: "2999-01-01T00:00:00Z", changes: [buildPlantingChange({ id })] };
      await requestCompanionSync(companion, token, request);
      acknowledgedIds.push(id);
    }
  }

  // The second kill comes near the write of a snapshot.
  for (const recordCount of [20, SNAPSHOT_INTERVAL - WRITER_COUNT]) {
    const writers = Promise.allSettled(Array.from({ length: WRITER_COUNT }, writeUntilFailure));
    while (acknowledgedIds.length < recordCount) await sleep(1);
    await companion.stop("SIGKILL");
    await writers;
    companion = await startCompanion(directory);
  }

  const { changes } = await requestCompanionSync(companion, token, { since: null, changes: [] });
  expect(changes.map(({ record }) => record.id)).toEqual(expect.arrayContaining(acknowledgedIds));
});

test("exits with a message that names a damaged data file, and leaves it untouched", async () => {
  const directory = createTestDirectory();
  const filePath = path.join(directory, "data-000000001.json");
  writeFileSync(filePath, '{"formatVersion":1,"rec');

  await expect(startCompanion(directory)).rejects.toThrow(
    `Exit code 1: The data file ${filePath} is damaged`,
  );
  expect(readFileSync(filePath, "utf8")).toBe('{"formatVersion":1,"rec');
});

test("refuses a data directory that another companion is using", async () => {
  const directory = createTestDirectory();
  await startCompanion(directory);
  await expect(startCompanion(directory)).rejects.toThrow("Exit code 1: Another companion is using");
});

test("exits with a message when the port is in use", async () => {
  const port = Number(new URL((await startCompanion(createTestDirectory())).url).port);
  await expect(startCompanionProcess(createTestDirectory(), port)).rejects.toThrow(
    `Exit code 1: Port ${port} is in use`,
  );
});
