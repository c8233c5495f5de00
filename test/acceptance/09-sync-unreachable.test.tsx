import { act, screen } from "@testing-library/react-native";

import { saveRecords } from "@/store/records/recordThunks";
import { buildPlanting } from "@/test/support/builders";
import { advanceTimeWithSockets, renderPairedSyncScreen, waitForText } from "@/test/support/renderSyncScreen";

const TIMEOUT_TITLE = "Your desktop didn't answer";

test.each(["stopped", "hang", "refuse"] as const)(
  "shows an error after 10 s and changes nothing when the desktop's mode is %s",
  async (mode) => {
    const { desktop, store, services, pressButton } = await renderPairedSyncScreen();
    await act(() => store.dispatch(saveRecords({ plantings: [buildPlanting({ notes: "Unsent" })] })));
    await act(() => services.clock.advance(60_000));
    const { plantings, unsentChanges, sync } = store.getState();
    if (mode === "stopped") await desktop.stop();
    else desktop.mode = mode;

    await pressButton("Sync now");
    await advanceTimeWithSockets(9000);
    expect(screen.getByText("Syncing…")).toBeOnTheScreen();
    await advanceTimeWithSockets(1000);

    await waitForText(TIMEOUT_TITLE);
    expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
    expect(store.getState().plantings).toBe(plantings);
    expect(store.getState().unsentChanges).toBe(unsentChanges);
    expect(store.getState().sync).toBe(sync);
  },
);

test("syncs on Retry once the desktop answers", async () => {
  const { desktop, pressButton } = await renderPairedSyncScreen();
  desktop.mode = "hang";
  await pressButton("Sync now");
  await advanceTimeWithSockets(10_000);
  await waitForText(TIMEOUT_TITLE);

  desktop.mode = "normal";
  await pressButton("Retry");

  await waitForText("Sync finished");
  expect(screen.queryByText(TIMEOUT_TITLE)).toBeNull();
});
