import type { FakeServices } from "@/dev/fakes/createFakeServices";
import type { PickedFile, TextFile } from "@/services/AppServices";

export function downloadFile({ name, mimeType, text }: TextFile): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}

export function openHtmlPage(html: string): void {
  window.open(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickBrowserFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", hidden: true });
    for (const eventName of ["change", "cancel"]) {
      input.addEventListener(eventName, () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? toPickedFile(file) : null);
      });
    }
    document.body.append(input);
    input.click();
  });
}

/** Adds the browser's file input, downloads and new tabs to the fakes, which still record each call. */
export function attachBrowserDialogs({ files, printer }: FakeServices): void {
  const { pickFile, shareFile } = files;
  const { printHtml, shareHtmlAsPdf } = printer;
  files.pickFile = async () => (await pickFile()) ?? pickBrowserFile();
  files.shareFile = (file) => shareFile(file).then(() => downloadFile(file));
  printer.printHtml = (html) => printHtml(html).then(() => openHtmlPage(html));
  printer.shareHtmlAsPdf = (html, fileName) => shareHtmlAsPdf(html, fileName).then(() => openHtmlPage(html));
}
