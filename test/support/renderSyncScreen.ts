import { act, screen } from "@testing-library/react-native";
import { request } from "node:http";
import { text as readText } from "node:stream/consumers";

import { STAND_IN_PAIRING_CODE } from "@/dev/sync/memoryDesktop";
import type { Network } from "@/services/AppServices";
import { buildPlanting } from "@/test/support/builders";
import { advanceTime, renderApp } from "@/test/support/renderApp";
import { startTestDesktop } from "@/test/support/syncFixtures";

// The screen tests use fake timers, and socket events need turns of the real event loop.
const { setTimeout: waitRealTime } = jest.requireActual("node:timers/promises");

/** The React Native presets replace the global `fetch` with a mock. */
const fetchOverNodeHttp: Network["fetch"] = (url, { method, headers, body, signal }) =>
  new Promise((resolve, reject) => {
    const outgoing = request(
      url,
      { method, headers: headers as Record<string, string>, agent: false },
      (incoming) => {
        const status = incoming.statusCode;
        resolve({ ok: status === 200, status, text: () => readText(incoming) } as Response);
      },
    );
    signal?.addEventListener("abort", () => outgoing.destroy(new Error("Request aborted")));
    outgoing.on("error", reject).end(body);
  });

/** Lets socket events run, with the fake clock stopped, until `text` is on the screen. */
export async function waitForText(text: string) {
  for (let attempt = 0; attempt < 1000 && screen.queryByText(text) === null; attempt += 1) {
    await act(() => waitRealTime(5));
    await advanceTime(0);
  }
  expect(screen.getByText(text)).toBeOnTheScreen();
}

/** Advances the fake clock in steps, between which socket events run. */
export async function advanceTimeWithSockets(durationMs: number) {
  const stepMs = 500;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(() => waitRealTime(5));
    await advanceTime(stepMs);
  }
}

/** Opens Desktop Sync with one planting, beside a stand-in desktop on 127.0.0.1. */
export async function renderSyncScreen() {
  const desktop = await startTestDesktop();
  const app = await renderApp({ records: { plantings: [buildPlanting()] } });
  app.services.network.fetch = fetchOverNodeHttp;
  await app.navigate("DesktopSync");

  const pressButton = (name: string) => app.user.press(screen.getByRole("button", { name }));

  async function submitPairingForm(code = STAND_IN_PAIRING_CODE) {
    await app.user.paste(screen.getByLabelText("Host"), `http://127.0.0.1:${desktop.address.port}/`);
    await app.user.paste(screen.getByLabelText("Pairing code"), code);
    await pressButton("Pair");
  }

  return { ...app, desktop, pressButton, submitPairingForm };
}

export async function renderPairedSyncScreen() {
  const app = await renderSyncScreen();
  await app.submitPairingForm();
  await waitForText("Sync finished");
  return app;
}
