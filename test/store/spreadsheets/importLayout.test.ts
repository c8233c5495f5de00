import { MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from "@/domain/spreadsheets/table";
import { readTable } from "@/store/spreadsheets/importThunks";
import { previewContent } from "@/test/store/spreadsheets/previewContent";

const LOG = "Crop,Sow date,Flats,Notes\nRadish,2026-08-30,2,café\n";

describe("file layout", () => {
  test.each([
    ["semicolons", LOG.replaceAll(",", ";")],
    ["tabs", LOG.replaceAll(",", "\t")],
    ["a sep= line", `sep=;\r\n${LOG.replaceAll(",", ";")}`],
    ["a byte-order mark", `\ufeff${LOG}`],
    ["a title and empty rows", `Farm log, 2026\n\n${LOG.replace("\n", "\n,,,\n\n")}`],
    ["trailing delimiters", LOG.replaceAll("\n", ",,\n")],
    ["CR line endings", LOG.replaceAll("\n", "\r")],
    ["mixed line endings", LOG.replace("\n", "\r\n")],
    ["spaces before quoted cells", 'Crop, Sow date, Flats, Notes\n"Radish", "2026-08-30", "2", "café"'],
    ["Windows-1252", Buffer.from(LOG, "latin1")],
    ["UTF-16LE", Buffer.from(`\ufeff${LOG}`, "utf16le")],
    ["UTF-16BE", Buffer.from(`\ufeff${LOG}`, "utf16le").swap16()],
  ])("reads %s", async (_name, content) => {
    expect(await previewContent(content)).toMatchObject({
      records: [{ varietyId: "radish", plantDate: "2026-08-30", trayCount: 2, notes: "café" }],
      skippedRows: [],
    });
  });

  test.each([
    ["Crop,Sow date,Flats,Notes", "repeatedHeader"],
    ["Total,,2,", "totalsRow"],
    ["Pea,2026-08-30,2,wet,cold", "extraCells"],
    ["Pea,,2,", "missingValue"],
    ["Pea,2026-02-30,2,", "dateInvalid"],
    ["Pea,2026-08-30,2-3,", "numberInvalid"],
    ["Pea,2026-08-30,1000,", "invalidValue"],
    ["Moon beans,2026-08-30,2,", "unknownCrop"],
  ])("skips %j as %s", async (line, reason) => {
    expect((await previewContent(LOG + line)).skippedRows).toMatchObject([{ rowNumber: 3, reason }]);
  });

  test("skips no row while a required column is missing", async () => {
    expect(await previewContent("Crop,Trays,Rack\nPea,2,A1")).toMatchObject({
      missingFields: ["plantDate"],
      skippedRows: [],
    });
  });

  test("takes units from a row below the headings", async () => {
    const { records } = await previewContent("Crop,Seed weight,Days to harvest\n,(oz),days\nMoon beans,1,9");
    expect(records[0].seedingRateGPer1020).toBeCloseTo(28.35);
  });

  test.each([
    ["an .xlsx file", "PK\u0003\u0004\u0014\0", "binary"],
    ["an .xls file", Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1, 0, 0), "binary"],
    ["an empty file", "", "noTable"],
    ["an unclosed quote", `${LOG}Pea,2026-08-30,2,"wet\n${LOG}`, "brokenQuotes"],
    ["50,001 rows", `Crop,Sow date\n${"Pea,2026-08-30\n".repeat(MAX_ROW_COUNT + 1)}`, "tooManyRows"],
  ])("refuses %s", async (_name, content, refusal) => {
    await expect(previewContent(content)).rejects.toMatchObject({ refusal });
  });

  test("refuses more than 20 MB without reading it", async () => {
    const file = { name: "log.csv", byteCount: MAX_FILE_BYTE_COUNT + 1, readBytes: jest.fn() };
    await expect(readTable(file)).rejects.toMatchObject({ refusal: "tooLarge" });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

describe("ambiguities", () => {
  const AMBIGUOUS_DATES = "Crop,Sow date\nPea,03/04/2026\nPea,05/04/2026\n";
  const AMBIGUOUS_YIELD = "Crop;Sow date;Yield (g)\nPea;2026-08-01;1,250\n";

  test("asks once for the date order, and holds the rows back", async () => {
    expect(await previewContent(AMBIGUOUS_DATES)).toMatchObject({
      questions: [{ id: "dateOrder" }],
      reasons: ["needsAnswer", "needsAnswer"],
    });
  });

  test("applies the answered date order", async () => {
    const { records } = await previewContent(AMBIGUOUS_DATES, { answers: { dateOrder: "monthFirst" } });
    expect(records.map((record) => record.plantDate)).toEqual(["2026-03-04", "2026-05-04"]);
  });

  test("settles the date order from another row", async () => {
    const { records, questions } = await previewContent(`${AMBIGUOUS_DATES}Pea,13/04/2026`);
    expect([records[0].plantDate, questions]).toEqual(["2026-04-03", []]);
  });

  test("asks when the rows contradict each other", async () => {
    const { questions } = await previewContent(`${AMBIGUOUS_DATES}Pea,13/04/2026\nPea,04/13/2026`);
    expect(questions).toMatchObject([{ id: "dateOrder" }]);
  });

  test("asks for a missing year, and carries a harvest over New Year", async () => {
    expect(
      await previewContent("Crop,Sown,Harvested\nPea,Dec 28,Jan 8", { answers: { year: "2025" } }),
    ).toMatchObject({
      questions: [{ id: "year" }],
      records: [{ plantDate: "2025-12-28", harvests: [{ date: "2026-01-08" }] }],
    });
  });

  test("asks about 1,250 when nothing settles it", async () => {
    expect(await previewContent(AMBIGUOUS_YIELD)).toMatchObject({
      questions: [{ id: "decimalSeparator" }],
      records: [],
    });
  });

  test.each([
    ["20.5", 1250],
    ["20,5", 1.25],
  ])("beside %s, 1,250 is %d", async (otherCell, grams) => {
    const { records } = await previewContent(`${AMBIGUOUS_YIELD}Pea;2026-08-02;${otherCell}`);
    expect(records[0].harvests[0].grams).toBe(grams);
  });

  test("asks for the unit of a bare weight", async () => {
    const preview = await previewContent("Crop,Sown,Yield\nPea,2026-08-01,2", {
      answers: { yieldGramsUnit: "kg" },
    });
    expect(preview).toMatchObject({
      questions: [{ id: "yieldGramsUnit" }],
      records: [{ harvests: [{ grams: 2000 }] }],
    });
  });
});
