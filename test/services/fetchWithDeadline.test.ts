import { DeadlineExceededError, fetchWithDeadline } from "@/services/fetchWithDeadline";
import { startLoopbackServer } from "@/test/services/startLoopbackServer";

const LONG_TIMEOUT_MS = 30_000;
const SHORT_TIMEOUT_MS = 100;

test("resolves to the status and body of an HTTP error", async () => {
  const url = await startLoopbackServer((_request, response) => response.writeHead(401).end("rejected"));

  expect(await fetchWithDeadline(fetch, url, {}, LONG_TIMEOUT_MS)).toEqual({
    ok: false,
    status: 401,
    text: "rejected",
  });
});

test("rejects with DeadlineExceededError when the body stalls after the headers", async () => {
  const url = await startLoopbackServer((_request, response) => response.writeHead(200).write("{"));

  await expect(fetchWithDeadline(fetch, url, {}, SHORT_TIMEOUT_MS)).rejects.toThrow(DeadlineExceededError);
});

test("rejects with DeadlineExceededError when an abort surfaces as a plain Error, as in expo/fetch", async () => {
  const fetchUntilAborted = (_url: string, { signal }: RequestInit) =>
    new Promise<Response>((_resolve, reject) => {
      signal?.addEventListener("abort", () => reject(new Error("fetch failed")));
    });

  await expect(fetchWithDeadline(fetchUntilAborted, "http://127.0.0.1", {}, 1)).rejects.toThrow(
    DeadlineExceededError,
  );
});

test("passes a connection failure through unchanged", async () => {
  const url = await startLoopbackServer((request) => request.socket.destroy());

  await expect(fetchWithDeadline(fetch, url, {}, LONG_TIMEOUT_MS)).rejects.toThrow("fetch failed");
});

test("does not follow a redirect", async () => {
  const requestedPaths: unknown[] = [];
  const url = await startLoopbackServer((request, response) => {
    requestedPaths.push(request.url);
    response.writeHead(307, { Location: "/redirected" }).end();
  });

  await expect(fetchWithDeadline(fetch, url, {}, LONG_TIMEOUT_MS)).rejects.toThrow("fetch failed");
  expect(requestedPaths).toEqual(["/"]);
});
