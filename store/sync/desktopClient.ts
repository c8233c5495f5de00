import type { z } from "zod";

import { formatDesktopAddress } from "@/domain/sync/desktopAddress";
import { findInvalidRecord } from "@/domain/sync/invalidRecord";
import type { DesktopAddress } from "@/domain/sync/syncState";
import {
  describeInvalidField,
  pairReplySchema,
  type SyncReply,
  syncReplySchema,
  type SyncRequest,
} from "@/domain/sync/wireFormat";
import { parseJson } from "@/domain/text/parseJson";
import type { Network } from "@/services/AppServices";
import { DeadlineExceededError, fetchWithDeadline, type TextResponse } from "@/services/fetchWithDeadline";
import { SyncError, type SyncFailure } from "@/store/sync/syncFailure";

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 1000;
const HTTP_BAD_REQUEST = 400;
const HTTP_UNAUTHORIZED = 401;

interface Call<Reply> {
  path: string;
  body: unknown;
  headers?: Record<string, string>;
  replySchema: z.ZodType<Reply>;
  unauthorizedFailure: SyncFailure;
}

/** Retries a failed connection: on iOS, requests fail while the local network permission alert is shown. */
async function fetchWithRetries(network: Network, url: string, init: RequestInit): Promise<TextResponse> {
  const deadline = Date.now() + REQUEST_TIMEOUT_MS;
  let cause = "no reply";
  while (Date.now() < deadline) {
    try {
      return await fetchWithDeadline(network.fetch, url, init, deadline - Date.now());
    } catch (error) {
      if (error instanceof DeadlineExceededError) break;
      cause = "connection failed";
    }
    await new Promise((resolve) => setTimeout(resolve, Math.min(RETRY_DELAY_MS, deadline - Date.now())));
  }
  throw new SyncError("timeout", `Request exceeded its timeout of ${REQUEST_TIMEOUT_MS} ms: ${cause}`);
}

function parseReply<Reply>(text: string, { path, replySchema }: Call<Reply>): Reply {
  const body = parseJson(text);
  if (body === undefined) throw new SyncError("invalidReply", `The reply to POST ${path} is not JSON`);
  const result = replySchema.safeParse(body);
  if (result.success) return result.data;
  const errorText = describeInvalidField(result.error);
  const record = findInvalidRecord(body, errorText);
  const failure = record ? "invalidRecord" : "invalidReply";
  throw new SyncError(failure, `In the reply to POST ${path}, ${errorText}`, record);
}

async function postJson<Reply>(network: Network, address: DesktopAddress, call: Call<Reply>): Promise<Reply> {
  const response = await fetchWithRetries(network, `http://${formatDesktopAddress(address)}${call.path}`, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...call.headers },
    body: JSON.stringify(call.body),
  });
  if (response.ok) return parseReply(response.text, call);
  const message = `POST ${call.path} returned status ${response.status}`;
  if (response.status === HTTP_UNAUTHORIZED) throw new SyncError(call.unauthorizedFailure, message);
  const record =
    response.status === HTTP_BAD_REQUEST ? findInvalidRecord(call.body, response.text) : undefined;
  throw new SyncError(record ? "recordRefused" : "refused", message, record);
}

export async function requestToken(network: Network, address: DesktopAddress, code: string): Promise<string> {
  const { token } = await postJson(network, address, {
    path: "/pair",
    body: { code },
    replySchema: pairReplySchema,
    unauthorizedFailure: "codeRejected",
  });
  return token;
}

export function requestSync(
  network: Network,
  address: DesktopAddress,
  token: string,
  request: SyncRequest,
): Promise<SyncReply> {
  return postJson(network, address, {
    path: "/sync",
    body: request,
    headers: { Authorization: `Bearer ${token}` },
    replySchema: syncReplySchema,
    unauthorizedFailure: "tokenRejected",
  });
}
