import { STAND_IN_PAIRING_CODE } from "@/dev/sync/memoryDesktop";
import { startTestDesktop } from "@/test/support/syncFixtures";

test("rejects a valid pairing code after PUT /mode/reject", async () => {
  const baseUrl = `http://127.0.0.1:${(await startTestDesktop()).address.port}`;
  const postCode = () =>
    fetch(`${baseUrl}/pair`, { method: "POST", body: JSON.stringify({ code: STAND_IN_PAIRING_CODE }) });
  expect((await postCode()).status).toBe(200);

  await fetch(`${baseUrl}/mode/reject`, { method: "PUT" });

  expect((await postCode()).status).toBe(401);
});
