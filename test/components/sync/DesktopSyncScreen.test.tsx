import { act, screen } from "@testing-library/react-native";

import { renderPairedSyncScreen, renderSyncScreen, waitForText } from "@/test/support/renderSyncScreen";

test("pairs with a pasted address and runs the first sync", async () => {
  const { desktop } = await renderPairedSyncScreen();

  expect(screen.getByText(`127.0.0.1:${desktop.address.port}`)).toBeOnTheScreen();
  expect(screen.getByText("1 planting")).toBeOnTheScreen();
  expect(screen.getByText(/^Last sync: Tue, Sep 1/)).toBeOnTheScreen();
});

test("shows an error beside each invalid field", async () => {
  const { pressButton } = await renderSyncScreen();

  await pressButton("Pair");

  await waitForText("Enter the address shown on your desktop, like 192.168.1.20.");
  expect(screen.getByText("Enter the 6 digits shown on your desktop.")).toBeOnTheScreen();
});

test("stays unpaired after a wrong code", async () => {
  const { store, submitPairingForm } = await renderSyncScreen();

  await submitPairingForm("000000");

  await waitForText("Pairing code rejected.");
  expect(store.getState().sync.desktop).toBeNull();
});

test("asks for Wi-Fi before any attempt", async () => {
  const { services } = await renderSyncScreen();
  services.network.isOnWifi = false;

  await act(async () => services.lifecycle.emitForeground());

  expect(screen.getByText("Connect to the same Wi-Fi as your desktop.")).toBeOnTheScreen();
});

test("asks for Wi-Fi, and pairs on Try anyway", async () => {
  const { services, submitPairingForm, pressButton } = await renderSyncScreen();
  services.network.isOnWifi = false;

  await submitPairingForm();
  await waitForText("Connect to the same Wi-Fi as your desktop.");
  await pressButton("Try anyway");

  await waitForText("Sync finished");
});

test("rejects a foreign QR code, then fills the address from a pairing code", async () => {
  const { user, pressButton } = await renderSyncScreen();
  async function scanText(text: string) {
    await user.paste(screen.getByLabelText("Scanned text"), text);
    await pressButton("Simulate scan");
  }
  await pressButton("Scan the desktop's QR code");
  await pressButton("Continue");

  await scanText("WIFI:S:Farm;;");
  expect(screen.getByText("That isn't a pairing code")).toBeOnTheScreen();
  await pressButton("Scan again");
  await scanText("traylight://pair?host=127.0.0.1&port=9000");

  expect(screen.getByLabelText("Host")).toHaveDisplayValue("127.0.0.1");
  expect(screen.getByLabelText("Port")).toHaveDisplayValue("9000");
});

test("shows the scanner once a denied camera is allowed in system settings", async () => {
  const { services, pressButton } = await renderSyncScreen();
  services.camera.promptAnswer = "deny";
  services.links.openSystemSettings = async () => {
    services.camera.permissionState = { isGranted: true, canAskAgain: true };
  };
  await pressButton("Scan the desktop's QR code");
  await pressButton("Continue");

  await pressButton("Open settings");
  await act(() => services.lifecycle.emitForeground());

  await waitForText("Point the camera at the QR code on your desktop.");
});

test("offers the pairing form with the known address after the token is revoked", async () => {
  const { desktop, pressButton } = await renderPairedSyncScreen();
  desktop.mode = "reject";

  await pressButton("Sync now");
  await waitForText("This phone is no longer paired");
  await pressButton("Pair again");

  expect(screen.getByLabelText("Port")).toHaveDisplayValue(String(desktop.address.port));
});

test("deletes the token and keeps the records on Unpair", async () => {
  const { store, services, user, pressButton } = await renderPairedSyncScreen();

  await pressButton("Unpair");
  await user.press(screen.getAllByRole("button", { name: "Unpair" }).at(-1)!);

  await waitForText("Pairing code");
  expect(services.syncTokenStore.token).toBeNull();
  expect(store.getState().plantings.size).toBe(1);
});
