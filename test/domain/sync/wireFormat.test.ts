import { readFileSync } from "node:fs";

import { syncReplySchema, validateSyncRequest } from "@/domain/sync/wireFormat";

const documentation = readFileSync("docs/sync.md", "utf8");

test("accepts the request in docs/sync.md", () => {
  const [, body] = /Bearer TOKEN(.*?)```/s.exec(documentation)!;

  expect(validateSyncRequest(JSON.parse(body!))).toHaveProperty("request");
});

test("accepts the replies in docs/sync.md, and knows each of their fields", () => {
  const replies = [...documentation.matchAll(/```json(.*?)```/gs)].map(([, body]) => JSON.parse(body!));

  expect(replies).toHaveLength(2);
  expect(replies.map((reply) => syncReplySchema.parse(reply))).toEqual(replies);
});
