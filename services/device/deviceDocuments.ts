// The mail, print and sharing modules are imported on first use, to keep them out of start-up.
import { File, Paths } from "expo-file-system";

import type { FileService, Mailer, Printer, TextFile } from "@/services/AppServices";

/** iOS rejects with this code when the print dialog is canceled. */
const PRINT_CANCELED_CODE = "ERR_PRINT_INCOMPLETE";

/** Replaces path separators and URI delimiters, so that `name` stays one path segment. */
function createCacheFile(name: string): File {
  return new File(Paths.cache, name.replace(/[/\\:?#%]/g, "-"));
}

/** The file is left for the OS to evict, because the receiving app may read it after the dialog closes. */
async function writeCacheFile({ name, text }: TextFile): Promise<string> {
  const file = createCacheFile(name);
  file.create({ overwrite: true });
  await file.write(text);
  return file.uri;
}

async function shareUri(uri: string, mimeType: string): Promise<void> {
  const { shareAsync } = await import("expo-sharing");
  await shareAsync(uri, { mimeType });
}

export const deviceFiles: FileService = {
  shareFile: async (file) => {
    await shareUri(await writeCacheFile(file), file.mimeType);
  },
  pickFile: async () => {
    // No MIME type filter: providers label CSV and JSON files inconsistently, and callers validate the content.
    const { result: file } = await File.pickFileAsync({ mimeTypes: "*/*" });
    return file && { name: file.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};

export const deviceMailer: Mailer = {
  isAvailable: async () => (await import("expo-mail-composer")).isAvailableAsync(),
  composeMail: async ({ attachment, ...message }) => {
    const { composeAsync } = await import("expo-mail-composer");
    await composeAsync({ ...message, attachments: [await writeCacheFile(attachment)] });
  },
};

export const devicePrinter: Printer = {
  printHtml: async (html, pageSize) => {
    const { printAsync } = await import("expo-print");
    try {
      await printAsync({ html, ...pageSize });
    } catch (error) {
      const isCanceled = error instanceof Error && "code" in error && error.code === PRINT_CANCELED_CODE;
      if (!isCanceled) throw error;
    }
  },
  shareHtmlAsPdf: async (html, fileName, pageSize) => {
    const { printToFileAsync } = await import("expo-print");
    const { uri } = await printToFileAsync({ html, ...pageSize });
    const namedFile = createCacheFile(fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareUri(namedFile.uri, "application/pdf");
  },
};
