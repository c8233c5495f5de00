import { act, screen } from "@testing-library/react-native";

import { saveRecords } from "@/store/records/recordThunks";
import { buildPlanting } from "@/test/support/builders";
import { renderPairedSyncScreen, waitForText } from "@/test/support/renderSyncScreen";
import { editOnDesktop, getDesktopPlanting, LATER_TIME } from "@/test/support/syncFixtures";

async function syncConflictingEdits() {
  const app = await renderPairedSyncScreen();
  await act(() => app.store.dispatch(saveRecords({ plantings: [buildPlanting({ notes: "Phone edit" })] })));
  editOnDesktop(app.desktop, { notes: "Desktop edit", updatedAt: LATER_TIME });
  await app.pressButton("Sync now");
  await waitForText("Sync finished");
  return app;
}

test("leaves both devices with the desktop's newer version", async () => {
  const { store, desktop } = await syncConflictingEdits();

  const expected = { notes: "Desktop edit", updatedAt: LATER_TIME };
  expect(store.getState().plantings.get("planting-1")).toMatchObject(expected);
  expect(getDesktopPlanting(desktop)).toMatchObject(expected);
  expect(screen.getByText("Nothing waiting to send")).toBeOnTheScreen();
});

test("names the replaced edit and applies it again", async () => {
  const { desktop, pressButton } = await syncConflictingEdits();
  expect(screen.getByText("Notes: Phone edit")).toBeOnTheScreen();

  await pressButton("Apply mine again: Radish");
  expect(screen.getByText("1 change waiting")).toBeOnTheScreen();
  await pressButton("Sync now");

  await waitForText("Nothing waiting to send");
  expect(getDesktopPlanting(desktop).notes).toBe("Phone edit");
});

test("shows a dismissed edit again on Undo", async () => {
  const { pressButton } = await syncConflictingEdits();

  await pressButton("Keep theirs: Radish");
  expect(screen.queryByText("Notes: Phone edit")).toBeNull();
  await pressButton("Undo");

  expect(screen.getByText("Notes: Phone edit")).toBeOnTheScreen();
});
