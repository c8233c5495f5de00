import { File } from "expo-file-system";
import { composeAsync } from "expo-mail-composer";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { deviceFiles, deviceMailer, devicePrinter } from "@/services/device/deviceDocuments";

const mockTextByUri = new Map<string, string | undefined>();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  const waitForNextTask = () => new Promise((resolve) => setTimeout(resolve));
  const assertWritable = (uri: string, overwrite?: boolean) => {
    if (mockTextByUri.has(uri) && !overwrite) throw new Error(`${uri} already exists`);
  };

  /** As in the module, `write` and `move` finish asynchronously, and an existing file needs `overwrite`. */
  class MockFile {
    static pickFileAsync = jest.fn();
    uri: string;

    constructor(...segments: string[]) {
      this.uri = segments.join("/");
    }

    create(options?: { overwrite: boolean }) {
      assertWritable(this.uri, options?.overwrite);
      mockTextByUri.set(this.uri, "");
    }

    async write(text: string) {
      await waitForNextTask();
      mockTextByUri.set(this.uri, text);
    }

    async move(destination: MockFile, options?: { overwrite: boolean }) {
      await waitForNextTask();
      assertWritable(destination.uri, options?.overwrite);
      mockTextByUri.set(destination.uri, mockTextByUri.get(this.uri));
    }
  }
  return { File: MockFile, Paths: { cache: "file:///cache" } };
});

const TEXT_FILE = { name: "log.txt", mimeType: "text/plain", text: "entry" };
const MESSAGE = { recipients: [], subject: "Error log", body: "Attached", attachment: TEXT_FILE };

/** Records each file's content at the time that the share sheet opens. */
function recordShares() {
  const shares: object[] = [];
  jest.mocked(shareAsync).mockImplementation(async (uri, options) => {
    shares.push({ uri, text: mockTextByUri.get(uri), ...options });
  });
  return shares;
}

beforeEach(() => {
  jest.resetAllMocks();
  mockTextByUri.clear();
});

describe("files", () => {
  test("finishes writing, over an earlier export, before it opens the share sheet", async () => {
    const shares = recordShares();
    mockTextByUri.set("file:///cache/log.txt", "earlier export");

    await deviceFiles.shareFile(TEXT_FILE);

    expect(shares).toEqual([{ uri: "file:///cache/log.txt", text: "entry", mimeType: "text/plain" }]);
  });

  test("keeps a name with separators in the cache directory", async () => {
    await deviceFiles.shareFile({ ...TEXT_FILE, name: "Pea/Radish #2.txt" });

    expect([...mockTextByUri.keys()]).toEqual(["file:///cache/Pea-Radish -2.txt"]);
  });

  test("resolves to null when the picker is canceled", async () => {
    jest.mocked(File.pickFileAsync).mockResolvedValue({ canceled: true, result: null });

    expect(await deviceFiles.pickFile()).toBeNull();
  });

  test("reports a picked file's size without reading it", async () => {
    const bytes = jest.fn().mockResolvedValue(new Uint8Array([1, 2]));
    jest
      .mocked(File.pickFileAsync)
      .mockResolvedValue({ canceled: false, result: { name: "a.csv", size: 2, bytes } });

    const pickedFile = await deviceFiles.pickFile();

    expect(pickedFile).toMatchObject({ name: "a.csv", byteCount: 2 });
    expect(bytes).not.toHaveBeenCalled();
    expect(await pickedFile?.readBytes()).toEqual(new Uint8Array([1, 2]));
  });
});

describe("mail", () => {
  test("attaches the written file and keeps it afterwards", async () => {
    await deviceMailer.composeMail(MESSAGE);

    expect(composeAsync).toHaveBeenCalledWith({
      recipients: [],
      subject: "Error log",
      body: "Attached",
      attachments: ["file:///cache/log.txt"],
    });
    expect(mockTextByUri.get("file:///cache/log.txt")).toBe("entry");
  });

  test("rejects when the composer throws, so that the caller can share instead", async () => {
    jest.mocked(composeAsync).mockRejectedValue(new Error("No mail handler"));

    await expect(deviceMailer.composeMail(MESSAGE)).rejects.toThrow("No mail handler");
  });
});

describe("print", () => {
  const createCodedError = (code: string) => Object.assign(new Error(code), { code });

  test("resolves when iOS rejects for a canceled dialog", async () => {
    jest.mocked(printAsync).mockRejectedValue(createCodedError("ERR_PRINT_INCOMPLETE"));

    await expect(devicePrinter.printHtml("<p>Label</p>")).resolves.toBeUndefined();
  });

  test("passes pageSize to the print dialog", async () => {
    jest.mocked(printAsync).mockResolvedValue();

    await devicePrinter.printHtml("<p>Label</p>", { width: 595, height: 842 });

    expect(printAsync).toHaveBeenLastCalledWith({ html: "<p>Label</p>", width: 595, height: 842 });
  });

  test("rejects when the print job fails", async () => {
    jest.mocked(printAsync).mockRejectedValue(createCodedError("ERR_PRINTING_JOB_FAILED"));

    await expect(devicePrinter.printHtml("<p>Label</p>")).rejects.toThrow("ERR_PRINTING_JOB_FAILED");
  });

  test("shares the rendered PDF under fileName, over an earlier export", async () => {
    const shares = recordShares();
    mockTextByUri.set("file:///cache/labels.pdf", "earlier export").set("file:///cache/Print/1.pdf", "%PDF");
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: "file:///cache/Print/1.pdf", numberOfPages: 1 });

    await devicePrinter.shareHtmlAsPdf("<p>Label</p>", "labels.pdf");

    expect(shares).toEqual([{ uri: "file:///cache/labels.pdf", text: "%PDF", mimeType: "application/pdf" }]);
  });
});
