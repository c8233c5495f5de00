import fs from "node:fs";

import { unescape } from "html-escaper";

import { findPlanting } from "@/desktop/storage/records";
import { buildPlantingChange, createTestCompanion } from "@/test/desktop/testCompanion";

const NOTICE_TITLE = "Radish: a phone&#39;s edit replaced what you entered here";
const PHONE_HARVEST = { id: "phone-cut", date: "2026-09-01", trayCount: 4, isSecondCut: false };

type TestCompanion = ReturnType<typeof createTestCompanion>;

/** `day` orders the edits. Each is later than the companion's clock. */
function buildPhoneEdit(day: number, overrides: Parameters<typeof buildPlantingChange>[0] = {}) {
  const updatedAt = `2026-09-1${day}T00:00:00.000Z`;
  return buildPlantingChange({ trayCount: 4, trayLabel: "Edited", updatedAt, ...overrides });
}

async function findActionUrl({ getPage }: TestCompanion, action: "apply" | "dismiss") {
  const url = new RegExp(`action="(/replaced/${action}[^"]*)"`).exec(await getPage("/"))?.[1];
  return url && unescape(url);
}

/** Returns a companion with an entry from its page, and a phone whose `since` is from before that entry. */
async function enterOutcome(kind = "harvest") {
  const companion = createTestCompanion();
  await companion.postForm("/settings", { weightUnit: "g" });
  const { sync } = await companion.pairPhone();
  const fetchServerTime = async (): Promise<string> => (await (await sync()).json()).serverTime;
  await sync([buildPlantingChange({ trayCount: 4 })]);
  const since = await fetchServerTime();
  const submit = await companion.openForm(`/planting/outcome?id=planting-1&kind=${kind}`);
  await submit({ trayCount: "1", weight: "250", reason: "mold" });
  const getPlanting = () => findPlanting(companion.store, "planting-1")!;
  return { companion, sync, since, fetchServerTime, getPlanting, entered: getPlanting() };
}

async function replaceHarvest(overrides: Parameters<typeof buildPlantingChange>[0] = {}) {
  const context = await enterOutcome();
  await context.sync([buildPhoneEdit(1, overrides)], context.since);
  const submitAction = async (action: "apply" | "dismiss") =>
    context.companion.postForm((await findActionUrl(context.companion, action))!);
  return { ...context, submitAction };
}

describe("the notice", () => {
  test.each([
    ["harvest", /250\sg/],
    ["loss", /Mold/],
  ])("names the planting and the %s that a phone had not received", async (kind, expectedDetail) => {
    const { companion, sync, since } = await enterOutcome(kind);
    await sync([buildPhoneEdit(1)], since);
    const page = await companion.getPage("/phones");
    expect(page).toContain(NOTICE_TITLE);
    expect(page).toMatch(expectedDetail);
  });

  test("shows for a phone with a null since", async () => {
    const { companion, sync } = await enterOutcome();
    await sync([buildPhoneEdit(1)], null);
    expect(await companion.getPage("/")).toContain(NOTICE_TITLE);
  });

  test("shows after another phone has sent a version that has the entry", async () => {
    const { companion, sync, since, entered, fetchServerTime } = await enterOutcome();
    await sync([buildPhoneEdit(1, { harvests: entered.harvests })], await fetchServerTime());
    await sync([buildPhoneEdit(2)], since);
    expect(await companion.getPage("/")).toContain(NOTICE_TITLE);
  });

  test("does not show when the phone had received the entry, even if it missed a later edit", async () => {
    const { companion, sync, fetchServerTime } = await enterOutcome();
    const since = await fetchServerTime();
    const submit = await companion.openForm("/planting/edit?id=planting-1");
    await submit({ notes: "Later edit" });
    await sync([buildPhoneEdit(1)], since);
    expect(await companion.getPage("/")).not.toContain(NOTICE_TITLE);
  });

  test("does not show for another phone's entry", async () => {
    const companion = createTestCompanion();
    const { sync } = await companion.pairPhone();
    await sync([buildPlantingChange({ trayCount: 4, harvests: [PHONE_HARVEST] })]);
    const submit = await companion.openForm("/planting/edit?id=planting-1");
    await submit({ notes: "Desktop edit" });
    await sync([buildPhoneEdit(1)]);
    expect(await companion.getPage("/")).not.toContain(NOTICE_TITLE);
  });

  test("is removed when a phone sends the entry back", async () => {
    const { companion, sync, since, entered } = await replaceHarvest();
    await sync([buildPhoneEdit(2, { harvests: entered.harvests })], since);
    expect(await companion.getPage("/")).not.toContain(NOTICE_TITLE);
  });

  test("remains after a further edit that lacks the entry", async () => {
    const { companion, sync, fetchServerTime } = await replaceHarvest();
    await sync([buildPhoneEdit(2)], await fetchServerTime());
    expect((await companion.getPage("/")).split(NOTICE_TITLE)).toHaveLength(2);
  });
});

describe("storage", () => {
  test("keeps the replaced entry across a restart", async () => {
    const { companion, entered } = await replaceHarvest();
    const restarted = createTestCompanion(companion.directory);
    await restarted.postForm((await findActionUrl(restarted, "apply"))!);
    expect(findPlanting(restarted.store, "planting-1")!.harvests).toEqual(entered.harvests);
  });

  test("keeps the entry's origin across a restart", async () => {
    const { companion, since } = await enterOutcome();
    const restarted = createTestCompanion(companion.directory);
    await (await restarted.pairPhone()).sync([buildPhoneEdit(1)], since);
    expect(await restarted.getPage("/")).toContain(NOTICE_TITLE);
  });

  test("stores the phone's version and the replaced one in one write", async () => {
    const { companion, sync, since } = await enterOutcome();
    const fileCount = fs.readdirSync(companion.directory).length;
    await sync([buildPhoneEdit(1)], since);
    expect(fs.readdirSync(companion.directory)).toHaveLength(fileCount + 1);
  });
});

describe("Apply again", () => {
  test("sends the entry together with the phone's edit at the next sync", async () => {
    const { sync, entered, fetchServerTime, submitAction } = await replaceHarvest();
    const since = await fetchServerTime();
    await submitAction("apply");
    expect((await (await sync([], since)).json()).changes).toMatchObject([
      { record: { trayLabel: "Edited", harvests: entered.harvests, yieldGrams: 250 } },
    ]);
  });

  test("removes the notice", async () => {
    const { companion, submitAction } = await replaceHarvest();
    await submitAction("apply");
    expect(await companion.getPage("/")).not.toContain(NOTICE_TITLE);
  });

  test("reports the entry again when it is replaced a second time", async () => {
    const { companion, sync, fetchServerTime, submitAction } = await replaceHarvest();
    const since = await fetchServerTime();
    await submitAction("apply");
    await sync([buildPhoneEdit(2)], since);
    expect(await companion.getPage("/")).toContain(NOTICE_TITLE);
  });

  test("restores a planting that the phone deleted", async () => {
    const { entered, getPlanting, submitAction } = await replaceHarvest({ deleted: true });
    await submitAction("apply");
    expect(getPlanting()).toMatchObject({ deleted: false, harvests: entered.harvests });
  });

  test("warns that it replaces a harvest of the same trays", async () => {
    const { companion } = await replaceHarvest({ harvests: [PHONE_HARVEST] });
    expect(await companion.getPage("/")).toContain("Applying again replaces that.");
  });

  test("is refused from an outdated page", async () => {
    const { companion, sync, since, getPlanting } = await replaceHarvest();
    const url = (await findActionUrl(companion, "apply"))!;
    await sync([buildPhoneEdit(2, { harvests: [PHONE_HARVEST] })], since);
    await companion.postForm(url);
    expect(getPlanting().harvests).toEqual([PHONE_HARVEST]);
  });
});

test("Dismiss removes the notice durably and keeps the phone's version", async () => {
  const { companion, submitAction } = await replaceHarvest();
  await submitAction("dismiss");
  const restarted = createTestCompanion(companion.directory);
  expect(await restarted.getPage("/")).not.toContain(NOTICE_TITLE);
  expect(findPlanting(restarted.store, "planting-1")).toMatchObject({ trayLabel: "Edited", harvests: [] });
});
