import type { PickedFile } from "@/services/AppServices";

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) };
}
