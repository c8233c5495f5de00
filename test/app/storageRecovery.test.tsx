import { act, screen } from "@testing-library/react-native";

import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { storeScenario } from "@/dev/scenarios/writeScenario";
import { WRITE_RETRY_INTERVAL_MS } from "@/store/persistence/flushStorage";
import { getBucketKey, VERSION_KEY } from "@/store/persistence/storageKeys";
import { saveRecords } from "@/store/records/recordThunks";
import { buildPlanting, TEST_NOW } from "@/test/support/builders";
import { advanceTime, renderApp } from "@/test/support/renderApp";

const BUCKET_KEY = getBucketKey("plantings", "planting-1");

async function createServicesWithEntry(key, value) {
  const services = createFakeServices({ now: TEST_NOW });
  await storeScenario(services.storage, {
    records: { plantings: [buildPlanting(), buildPlanting({ id: "planting-2" })] },
  });
  services.storage.entries.set(key, value);
  return services;
}

test.each([
  ["a truncated key", BUCKET_KEY, '[{"id":"plan', "1 section of your data is damaged"],
  [
    "an invalid record",
    BUCKET_KEY,
    JSON.stringify([buildPlanting({ trayCount: 0 })]),
    "1 record can't be read",
  ],
  ["a newer format version", VERSION_KEY, "2", "Update Traylight to continue"],
])("explains %s and overwrites nothing", async (_name, key, value, expectedMessage) => {
  const services = await createServicesWithEntry(key, value);
  const initialEntries = new Map(services.storage.entries);

  await renderApp({ services });
  await advanceTime(60_000);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(services.storage.entries).toEqual(initialEntries);
});

test("opens the readable plantings after the grower continues past damage", async () => {
  const { user, store } = await renderApp({ services: await createServicesWithEntry(BUCKET_KEY, "[{") });

  await user.press(screen.getByRole("button", { name: "Continue with the rest" }));
  await advanceTime();

  expect(screen.getByLabelText("Handbook")).toBeOnTheScreen();
  expect([...store.getState().plantings.keys()]).toEqual(["planting-2"]);
});

test("opens the app when a failed read succeeds on retry", async () => {
  const services = createFakeServices({ now: TEST_NOW });
  services.storage.failReads = true;
  const { user } = await renderApp({ services });
  expect(screen.getByText("Your data couldn't be opened")).toBeOnTheScreen();

  services.storage.failReads = false;
  await user.press(screen.getByRole("button", { name: "Try again" }));
  await advanceTime();

  expect(screen.getByLabelText("Handbook")).toBeOnTheScreen();
});

describe("on a full disk", () => {
  const NOTICE = "Your latest changes aren't saved yet";

  async function editOnFullDisk() {
    const app = await renderApp({ records: { plantings: [buildPlanting()] } });
    app.services.storage.failWrites = true;
    await act(() => app.store.dispatch(saveRecords({ plantings: [buildPlanting({ trayCount: 7 })] })));
    await advanceTime();
    return app;
  }

  test("shows a notice and keeps the stored version", async () => {
    const { services } = await editOnFullDisk();

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    expect(JSON.parse(services.storage.entries.get(BUCKET_KEY))).toMatchObject([{ trayCount: 1 }]);
  });

  test("stores the change and removes the notice once there is space", async () => {
    const { services } = await editOnFullDisk();

    services.storage.failWrites = false;
    await advanceTime(WRITE_RETRY_INTERVAL_MS);

    expect(screen.queryByText(NOTICE)).toBeNull();
    expect(JSON.parse(services.storage.entries.get(BUCKET_KEY))).toMatchObject([{ trayCount: 7 }]);
  });
});
