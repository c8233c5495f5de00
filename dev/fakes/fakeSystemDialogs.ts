import { createPickedFile } from "@/dev/fakes/createPickedFile";
import type {
  FileService,
  LinkOpener,
  Mailer,
  MailMessage,
  PickedFile,
  Printer,
  TextFile,
} from "@/services/AppServices";

export interface FakeFileService extends FileService {
  sharedFiles: TextFile[];
  failShare: boolean;
  /** Sets the result of the next `pickFile`. Without one, `pickFile` resolves as canceled. */
  setNextPickedFile: (name: string, content: string | Uint8Array) => void;
}

export interface FakeMailer extends Mailer {
  composedMails: MailMessage[];
  hasMailAccount: boolean;
  failCompose: boolean;
}

export interface FakePrinter extends Printer {
  /** `pdfFileName` is null for a page sent to the print dialog. */
  printedPages: { html: string; pdfFileName: string | null }[];
  failPrint: boolean;
}

export interface FakeLinkOpener extends LinkOpener {
  openedUrls: string[];
  settingsOpenCount: number;
}

function recordCall<Call>(calls: Call[], call: Call, onChange: () => void): Promise<void> {
  calls.push(call);
  onChange();
  return Promise.resolve();
}

export function createFakeFileService(onChange: () => void): FakeFileService {
  let nextPickedFile: PickedFile | null = null;
  const files: FakeFileService = {
    sharedFiles: [],
    failShare: false,
    shareFile: (file) =>
      files.failShare
        ? Promise.reject(new Error("shareFile failed: failShare is true"))
        : recordCall(files.sharedFiles, file, onChange),
    setNextPickedFile: (name, content) => {
      nextPickedFile = createPickedFile(name, content);
    },
    pickFile: () => {
      const pickedFile = nextPickedFile;
      nextPickedFile = null;
      return Promise.resolve(pickedFile);
    },
  };
  return files;
}

export function createFakeMailer(onChange: () => void): FakeMailer {
  const mailer: FakeMailer = {
    composedMails: [],
    hasMailAccount: true,
    failCompose: false,
    isAvailable: () => Promise.resolve(mailer.hasMailAccount),
    composeMail: (message) =>
      mailer.failCompose || !mailer.hasMailAccount
        ? Promise.reject(new Error("composeMail failed: failCompose is true or hasMailAccount is false"))
        : recordCall(mailer.composedMails, message, onChange),
  };
  return mailer;
}

export function createFakePrinter(onChange: () => void): FakePrinter {
  const printPage = (html: string, pdfFileName: string | null): Promise<void> =>
    printer.failPrint
      ? Promise.reject(new Error("Printing failed: failPrint is true"))
      : recordCall(printer.printedPages, { html, pdfFileName }, onChange);
  const printer: FakePrinter = {
    printedPages: [],
    failPrint: false,
    printHtml: (html) => printPage(html, null),
    shareHtmlAsPdf: printPage,
  };
  return printer;
}

export function createFakeLinkOpener(onChange: () => void): FakeLinkOpener {
  const links: FakeLinkOpener = {
    openedUrls: [],
    settingsOpenCount: 0,
    openUrl: (url) => recordCall(links.openedUrls, url, onChange),
    openSystemSettings: () => {
      links.settingsOpenCount += 1;
      onChange();
      return Promise.resolve();
    },
  };
  return links;
}
