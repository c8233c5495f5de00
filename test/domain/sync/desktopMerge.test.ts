import { acceptChanges, MAX_PAGE_SIZE, mergeSyncRequest } from "@/domain/sync/desktopMerge";
import { validateSyncRequest } from "@/domain/sync/wireFormat";
import { TEST_NOW } from "@/test/support/builders";
import { buildWireChange, HARVEST, LATER_TIME } from "@/test/support/syncFixtures";

const stored = buildWireChange({ notes: "Stored", updatedAt: "2026-08-15T12:00:00.000Z" });
const records = acceptChanges(new Map(), [stored], TEST_NOW);
const { serverTime } = mergeSyncRequest(records, { since: null, changes: [] }, TEST_NOW).reply;

test("accepts a newer record and does not echo it", () => {
  const newer = buildWireChange({ updatedAt: LATER_TIME });
  const { accepted, reply } = mergeSyncRequest(records, { since: null, changes: [newer] }, TEST_NOW);
  expect(accepted.get("planting:planting-1")?.change).toBe(newer);
  expect(reply.changes).toEqual([]);
});

test.each([
  ["older", "2026-08-15T11:00:00.000Z"],
  ["equal in another offset", "2026-08-15T14:00:00+02:00"],
])("returns its own version when updatedAt is %s", (_description, updatedAt) => {
  const request = { since: serverTime, changes: [buildWireChange({ updatedAt })] };
  const { accepted, reply } = mergeSyncRequest(records, request, TEST_NOW);
  expect(accepted.size).toBe(0);
  expect(reply.changes).toEqual([stored]);
});

test("returns a record received after since, even when the clock was set back", () => {
  const added = buildWireChange({ id: "planting-2" });
  const allRecords = new Map([...records, ...acceptChanges(records, [added], new Date(2020, 0, 1))]);
  expect(mergeSyncRequest(allRecords, { since: serverTime, changes: [] }, TEST_NOW).reply.changes).toEqual([
    added,
  ]);
});

test("returns each record once across pages", () => {
  const changes = Array.from({ length: MAX_PAGE_SIZE + 1 }, (_, index) =>
    buildWireChange({ id: String(index) }),
  );
  const manyRecords = acceptChanges(new Map(), changes, TEST_NOW);
  const first = mergeSyncRequest(manyRecords, { since: null, changes: [] }, TEST_NOW).reply;
  const second = mergeSyncRequest(manyRecords, { since: first.serverTime, changes: [] }, TEST_NOW).reply;
  expect([first.hasMore, second.hasMore]).toEqual([true, undefined]);
  expect([...first.changes, ...second.changes]).toEqual(changes);
});

test("keeps unknown fields at every depth of a valid request", () => {
  const record = { ...stored.record, shelf: 3, harvests: [{ ...HARVEST, grade: "A" }] };
  const request = { since: null, changes: [{ kind: "planting", record }] };
  expect(validateSyncRequest(structuredClone(request))).toEqual({ request });
});

test("names the invalid field of a request", () => {
  expect(validateSyncRequest({ since: null, changes: [buildWireChange({ trayCount: 0 })] })).toEqual({
    error: "changes.0.record.trayCount is invalid (too_small)",
  });
});
