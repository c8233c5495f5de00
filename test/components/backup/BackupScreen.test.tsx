import { screen } from "@testing-library/react-native";

import { selectAllPlantings } from "@/store/plantings/plantingSelectors";
import { shareBackup } from "@/store/backup/backupThunks";
import { buildPlanting } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";
import { advanceTime, renderApp } from "@/test/support/renderApp";

async function createBackupText() {
  const { store, services } = await createTestStore({ records: { plantings: [buildPlanting()] } });
  await store.dispatch(shareBackup());
  return services.files.sharedFiles[0].text;
}

async function pickFile(text, plantings = []) {
  const app = await renderApp({ records: { plantings }, settings: { hasAnsweredNotificationPrompt: true } });
  await app.navigate("Backup");
  app.services.files.setNextPickedFile("backup.json", text);
  await app.user.press(screen.getByRole("button", { name: /Restore from a backup/ }));
  await advanceTime();
  return app;
}

test("shares one dated backup file", async () => {
  const { navigate, user, services } = await renderApp();
  await navigate("Backup");

  await user.press(screen.getByRole("button", { name: "Save a backup" }));

  expect(services.files.sharedFiles).toMatchObject([{ name: "traylight-backup-2026-09-01.json" }]);
});

test("previews the counts before it changes anything", async () => {
  const { store } = await pickFile(await createBackupText());

  expect(screen.getByText("1 planting")).toBeOnTheScreen();
  expect(selectAllPlantings(store.getState())).toEqual([]);
});

test("restores, and undoes the restore", async () => {
  const { store, user } = await pickFile(await createBackupText());

  await user.press(screen.getByRole("button", { name: "Restore" }));
  expect(selectAllPlantings(store.getState())).toHaveLength(1);
  await user.press(screen.getByRole("button", { name: "Undo restore" }));
  expect(selectAllPlantings(store.getState())).toEqual([]);
});

test("does not report a restore as done while it is not stored", async () => {
  const { services, user } = await pickFile(await createBackupText());
  services.storage.failWrites = true;

  await user.press(screen.getByRole("button", { name: "Restore" }));

  expect(screen.getByText("The restore isn't saved yet")).toBeOnTheScreen();
});

test("brings back a deleted planting that the grower checks", async () => {
  const tombstone = buildPlanting({ deleted: true, updatedAt: "2026-08-30T00:00:00.000Z" });
  const { store, user } = await pickFile(await createBackupText(), [tombstone]);

  await user.press(screen.getByRole("checkbox", { name: /^Radish, Planting/ }));
  await user.press(screen.getByRole("button", { name: "Restore" }));

  expect(selectAllPlantings(store.getState())).toHaveLength(1);
});

test("explains a file of another kind", async () => {
  await pickFile("Crop,Trays");

  expect(screen.getByText(/It isn't a Traylight backup/)).toBeOnTheScreen();
});
