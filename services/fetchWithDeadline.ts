import type { Network } from "@/services/AppServices";

export class DeadlineExceededError extends Error {
  override name = "DeadlineExceededError";
}

export interface TextResponse {
  ok: boolean;
  status: number;
  text: string;
}

/**
 * Sends one request and reads its body, without cookies or redirects.
 * Rejects with DeadlineExceededError when both together take longer than `timeoutMs`.
 */
export async function fetchWithDeadline(
  fetch: Network["fetch"],
  url: string,
  init: RequestInit,
  timeoutMs: number,
): Promise<TextResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort();
  }, timeoutMs);
  try {
    const response = await fetch(url, {
      ...init,
      credentials: "omit",
      redirect: "error",
      signal: controller.signal,
    });
    return { ok: response.ok, status: response.status, text: await response.text() };
  } catch (error) {
    // expo/fetch rejects an aborted request with a plain Error, so the signal identifies the timeout.
    if (!controller.signal.aborted) throw error;
    throw new DeadlineExceededError(`Request exceeded timeoutMs ${timeoutMs}`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
