import { startPreviewServer } from "@/dev/browser/previewServer";

/** Serves dev/dist unless PREVIEW_URL names a running server. Returns the teardown function. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
