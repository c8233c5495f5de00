import { act, screen } from "@testing-library/react-native";

import { advanceTime, renderApp } from "@/test/support/renderApp";

const LOG_FILE = { mimeType: "text/plain", text: expect.stringContaining("Error: Tray not found") };

async function exportLoggedError({ hasMailAccount }) {
  const { user, navigate, services } = await renderApp();
  services.config.supportEmail = "support@example.com";
  services.mailer.hasMailAccount = hasMailAccount;
  await act(() => services.lifecycle.emitUncaughtError(new Error("Tray not found")));
  await navigate("Tabs", { screen: "Settings" });

  await user.press(screen.getByRole("button", { name: /Export error log/ }));
  await advanceTime();
  return services;
}

test("the mail composer opens, addressed to support, with the log attached", async () => {
  const { mailer, files } = await exportLoggedError({ hasMailAccount: true });
  expect(mailer.composedMails).toMatchObject([{ recipients: ["support@example.com"], attachment: LOG_FILE }]);
  expect(files.sharedFiles).toEqual([]);
});

test("the share sheet opens when no mail app is set up", async () => {
  const { files } = await exportLoggedError({ hasMailAccount: false });
  expect(files.sharedFiles).toMatchObject([LOG_FILE]);
});
