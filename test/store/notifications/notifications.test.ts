import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { toLocalInstant } from "@/domain/dates/localDate";
import { createAppStore } from "@/store/createAppStore";
import { checkRemindedPresoaks } from "@/store/notifications/checkRemindedPresoaks";
import { selectIsExplanationOpen, selectPermissionStatus } from "@/store/notifications/notificationSelectors";
import { createNotificationRecord } from "@/store/notifications/notificationText";
import { requestExactAlarms, requestNotificationPermission } from "@/store/notifications/permissionThunks";
import { selectNotificationPlan } from "@/store/notifications/rebuildNotifications";
import { checkEvents, editPlantings } from "@/store/plantings/editPlantings";
import { dataChanged } from "@/store/records/recordActions";
import { saveRecords } from "@/store/records/recordThunks";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { startApp } from "@/store/startApp";
import { buildPlanting, TEST_NOW } from "@/test/support/builders";
import { prepareServices } from "@/test/support/createTestStore";

const SUNFLOWER = buildPlanting({ varietyId: "sunflower", plantDate: "2026-09-02", trayLabel: "Rack A" });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function waitForRebuilds() {
  return jest.advanceTimersByTimeAsync(30_000);
}

async function startStore(services) {
  const store = createAppStore(services);
  const stop = store.dispatch(startApp());
  await waitForRebuilds();
  return { store, stop, services, notifier: services.notifier };
}

async function startWithPlantings(plantings = [SUNFLOWER], { isGranted = true } = {}) {
  const services = await prepareServices({ records: { plantings } });
  services.notifier.permissionState = { isGranted, canAskAgain: true };
  return startStore(services);
}

function findRecord(notifier, kind) {
  return notifier.pendingRecords.find((record) => record.kind === kind);
}

/** Moves the clock without delivering, as when Android delays an inexact alarm. */
async function delayDeliveryUntil(services, time) {
  services.clock.getNow = () => toLocalInstant("2026-09-01", time);
  services.lifecycle.emitForeground();
  await waitForRebuilds();
}

describe("rebuild", () => {
  test("leaves exactly the planned notifications after rapid edits against a slow notifier", async () => {
    const { store, notifier } = await startWithPlantings();
    notifier.latencyMs = 40;

    for (const plantDate of ["2026-09-05", "2026-09-11", "2026-09-03", "2026-09-20"]) {
      store.dispatch(editPlantings([SUNFLOWER.id], (planting) => ({ ...planting, plantDate })));
      await jest.advanceTimersByTimeAsync(130);
    }
    await waitForRebuilds();

    const { upcoming } = selectNotificationPlan(store.getState(), TEST_NOW);
    expect(notifier.pendingRecords).toEqual(upcoming.map(createNotificationRecord));
    expect(findRecord(notifier, "presoakReminder").target.date).toBe("2026-09-19");
  });

  test("schedules only what an edit changed", async () => {
    const later = buildPlanting({ id: "later", plantDate: "2026-10-01" });
    const { store, notifier } = await startWithPlantings([SUNFLOWER, later]);
    const schedule = jest.spyOn(notifier, "schedule");

    store.dispatch(editPlantings(["later"], (planting) => ({ ...planting, trayCount: 2 })));
    await waitForRebuilds();

    const months = schedule.mock.calls.map(([record]) => record.target.date.slice(0, 7));
    expect(new Set(months)).toEqual(new Set(["2026-10"]));
  });

  test("schedules everything again at start, because Android can lose alarms that it still lists", async () => {
    const { stop, services, notifier } = await startWithPlantings();
    stop();
    const schedule = jest.spyOn(notifier, "schedule");

    await startStore(services);

    expect(schedule).toHaveBeenCalledTimes(notifier.pendingRecords.length);
  });

  test("schedules everything again once exact alarms are granted", async () => {
    const services = await prepareServices({ records: { plantings: [SUNFLOWER] } });
    Object.assign(services.notifier, { permissionState: { isGranted: true }, exactAlarmStatus: "denied" });
    const { store, notifier } = await startStore(services);
    const schedule = jest.spyOn(notifier, "schedule");

    await store.dispatch(requestExactAlarms());
    await waitForRebuilds();

    expect(schedule).toHaveBeenCalledTimes(notifier.pendingRecords.length);
  });

  test("cancels the notifications of a planting that a sync deletes", async () => {
    const { store, notifier } = await startWithPlantings();
    store.dispatch(dataChanged({ put: { plantings: [{ ...SUNFLOWER, deleted: true }] } }));
    await waitForRebuilds();
    expect(notifier.pendingRecords).toEqual([]);
  });

  test("keeps a reminder that is due but undelivered", async () => {
    const { services, notifier } = await startWithPlantings();
    await delayDeliveryUntil(services, "18:40");
    expect(findRecord(notifier, "presoakReminder")).toBeDefined();
  });

  test("cancels a due reminder whose job is checked", async () => {
    const { store, services, notifier } = await startWithPlantings();
    await delayDeliveryUntil(services, "18:40");

    store.dispatch(checkEvents([{ plantingId: SUNFLOWER.id, type: "presoak" }]));
    await waitForRebuilds();

    expect(findRecord(notifier, "presoakReminder")).toBeUndefined();
  });

  test("never repeats a delivered tip", async () => {
    const { services, notifier } = await startWithPlantings([
      buildPlanting({ createdAt: TEST_NOW.toISOString() }),
    ]);
    for (const time of ["10:00", "10:30", "12:00"]) {
      services.clock.setNow(toLocalInstant("2026-09-01", time));
      await waitForRebuilds();
    }
    expect(notifier.deliveredRecords.map(({ kind }) => kind)).toEqual(["tip"]);
  });

  test("logs a failed call and repeats it at the next rebuild", async () => {
    const { store, services, notifier } = await startWithPlantings([]);
    jest.spyOn(notifier, "schedule").mockRejectedValueOnce(new Error("Alarm limit reached"));
    store.dispatch(saveRecords({ plantings: [SUNFLOWER] }));
    await waitForRebuilds();
    expect(store.getState().errorLog).toMatchObject([{ message: "Error: Alarm limit reached" }]);
    expect(findRecord(notifier, "harvestSoon")).toBeDefined();

    services.lifecycle.emitForeground();
    await waitForRebuilds();

    expect(findRecord(notifier, "presoakReminder")).toBeDefined();
  });

  test("cancels nothing when storage cannot be read", async () => {
    const { stop, services, notifier } = await startWithPlantings();
    const { pendingRecords } = notifier;
    stop();
    jest.spyOn(services.storage, "getAllKeys").mockRejectedValue(new Error("Disk failure"));

    await startStore(services);

    expect(notifier.pendingRecords).toEqual(pendingRecords);
  });
});

describe("text", () => {
  test("names the crop and the job of a single planting", async () => {
    const { notifier } = await startWithPlantings();
    expect(findRecord(notifier, "digest")).toMatchObject({
      title: "Plant and stack: Sunflower",
      body: "1 tray · Rack A\nEarlier jobs are overdue too.",
    });
  });

  test("counts merged plantings and names up to three crops", async () => {
    const { notifier } = await startWithPlantings(
      ["sunflower", "wheatgrass", "buckwheat", "fenugreek"].map((varietyId) =>
        buildPlanting({ id: varietyId, varietyId, plantDate: "2026-09-02" }),
      ),
    );
    expect(findRecord(notifier, "presoakReminder")).toMatchObject({
      title: "Soak 4 plantings tonight",
      body: "Buckwheat · Fenugreek · Sunflower and 1 more",
    });
  });
});

describe("permission", () => {
  test("is not requested at start", async () => {
    const { store, notifier } = await startWithPlantings([SUNFLOWER], { isGranted: false });
    expect([notifier.promptCount, selectIsExplanationOpen(store.getState())]).toEqual([0, false]);
  });

  test.each([
    ["is explained when a sync or a restore adds an open planting", SUNFLOWER, true],
    [
      "is not explained when a sync or a restore adds only a tombstone",
      { ...SUNFLOWER, deleted: true },
      false,
    ],
  ])("%s", async (_name, planting, expectedIsOpen) => {
    const { store } = await startWithPlantings([], { isGranted: false });
    store.dispatch(dataChanged({ put: { plantings: [planting] } }));
    await waitForRebuilds();
    expect(selectIsExplanationOpen(store.getState())).toBe(expectedIsOpen);
  });

  test("is not explained while the planting is not stored", async () => {
    const { store, services } = await startStore(createFakeServices({ now: TEST_NOW }));
    jest.spyOn(services.storage, "multiSet").mockRejectedValue(new Error("Disk full"));
    store.dispatch(saveRecords({ plantings: [SUNFLOWER] }));

    await waitForRebuilds();

    expect(selectIsExplanationOpen(store.getState())).toBe(false);
  });

  test("is explained only until the explanation is answered", async () => {
    const { store } = await startWithPlantings([SUNFLOWER], { isGranted: false });
    store.dispatch(settingsChanged({ hasAnsweredNotificationPrompt: true }));
    store.dispatch(saveRecords({ plantings: [buildPlanting({ id: "second" })] }));
    await waitForRebuilds();
    expect(selectIsExplanationOpen(store.getState())).toBe(false);
  });

  test("counts as denied after a denial that leaves canAskAgain true, as on Android", async () => {
    const { store, notifier } = await startWithPlantings([SUNFLOWER], { isGranted: false });
    notifier.requestPermission = notifier.permission;
    await store.dispatch(requestNotificationPermission());
    expect(selectPermissionStatus(store.getState())).toBe("denied");
  });
});

test("Done skips a presoak that has moved to another day", async () => {
  const moved = { ...SUNFLOWER, id: "moved", plantDate: "2026-09-10" };
  const { store } = await startWithPlantings([SUNFLOWER, moved]);

  const receipt = store.dispatch(
    checkRemindedPresoaks({ date: "2026-09-01", plantingIds: [SUNFLOWER.id, "moved", "unknown"] }),
  );

  expect(receipt.map(({ saved }) => saved.id)).toEqual([SUNFLOWER.id]);
});
