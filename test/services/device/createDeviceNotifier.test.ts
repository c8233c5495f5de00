import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationRecord } from "@/domain/notifications/notificationRecord";
import { createDeviceNotifier } from "@/services/device/createDeviceNotifier";

jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const Notifications = jest.mocked(ExpoNotifications);
const DEFAULT_ACTION_ID = "expo.modules.notifications.actions.DEFAULT";
const RECORD: NotificationRecord = {
  id: "digest:2026-09-02",
  kind: "digest",
  fireAt: "2026-09-02T07:00:00.000Z",
  title: "Today",
  body: "Unstack Radish",
  target: { date: "2026-09-02", plantingIds: ["planting-1"] },
};

const createNotifier = () => createDeviceNotifier({ getNow: () => new Date("2026-09-01T12:00:00.000Z") });
const getScheduledRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall?.[0];

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = "android";
  Notifications.scheduleNotificationAsync.mockImplementation(
    async ({ identifier }) => identifier ?? "random",
  );
});

describe("schedule", () => {
  test("uses a date trigger with a type, and the record's id as the identifier", async () => {
    expect(await createNotifier().schedule(RECORD)).toBe(RECORD.id);
    expect(getScheduledRequest()).toEqual({
      identifier: RECORD.id,
      content: { title: "Today", body: "Unstack Radish", data: RECORD.target, sound: true },
      trigger: { type: "date", date: new Date(RECORD.fireAt), channelId: "digest" },
    });
  });

  test.each(["2026-09-01T11:00:00.000Z", "2026-09-01T12:00:04.999Z", "invalid"])(
    "rejects fireAt %s without calling the OS",
    async (fireAt) => {
      await expect(createNotifier().schedule({ ...RECORD, fireAt })).rejects.toThrow(RangeError);
      expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    },
  );

  test("sends a tip without sound, on a silent channel", async () => {
    await createNotifier().schedule({ ...RECORD, kind: "tip" });

    expect(getScheduledRequest()).toMatchObject({ content: { sound: false }, trigger: { channelId: "tip" } });
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("tip", {
      name: "Growing tips",
      importance: Notifications.AndroidImportance.LOW,
      sound: null,
    });
  });

  test("gives a presoak reminder a Done action that opens the app", async () => {
    await createNotifier().schedule({ ...RECORD, kind: "presoakReminder" });

    const [categoryId, actions] = Notifications.setNotificationCategoryAsync.mock.calls[0];
    expect(getScheduledRequest()?.content.categoryIdentifier).toBe(categoryId);
    expect(categoryId).not.toMatch(/[:-]/);
    expect(actions).toMatchObject([{ buttonTitle: "Done", options: { opensAppToForeground: true } }]);
  });

  test("registers channels until one attempt succeeds", async () => {
    const notifier = createNotifier();
    Notifications.setNotificationChannelAsync.mockRejectedValueOnce(new Error("unavailable"));

    await expect(notifier.schedule(RECORD)).rejects.toThrow("unavailable");
    await notifier.schedule(RECORD);
    await notifier.schedule(RECORD);

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledTimes(1);
  });

  test("creates no channel on iOS", async () => {
    Platform.OS = "ios";

    await createNotifier().schedule(RECORD);

    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

test("lists the identifiers of scheduled notifications", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: RECORD.id }]);

  expect(await createNotifier().getPendingIds()).toEqual([RECORD.id]);
});

describe("permissions", () => {
  test("reports Android's denied status before the first prompt as requestable, without prompting", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: "denied",
      granted: false,
      canAskAgain: true,
    });

    expect(await createNotifier().permission()).toEqual({ isGranted: false, canAskAgain: true });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test("creates the channels before prompting", async () => {
    let channelIdsAtPrompt: string[] = [];
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelIdsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(
        ([channelId]) => channelId,
      );
      return { status: "granted", granted: true, canAskAgain: true };
    });

    expect(await createNotifier().requestPermission()).toEqual({ isGranted: true, canAskAgain: true });
    expect(channelIdsAtPrompt).toEqual(["digest", "presoakReminder", "drainReminder", "harvestSoon", "tip"]);
  });

  test.each([
    ["android", true, "granted"],
    ["android", false, "denied"],
    ["ios", true, "unsupported"],
  ] as const)("maps exact alarms on %s with granted %s to %s", async (platform, granted, expectedStatus) => {
    Platform.OS = platform;
    Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted });

    expect(await createNotifier().getExactAlarmStatus()).toBe(expectedStatus);
  });
});

describe("responses", () => {
  const createResponse = ({
    actionIdentifier = DEFAULT_ACTION_ID,
    date = 1,
    data = RECORD.target as object,
  } = {}) => ({
    actionIdentifier,
    notification: { date, request: { identifier: RECORD.id, content: { data } } },
  });

  function subscribeToResponses() {
    const listener = jest.fn();
    const remove = jest.fn();
    Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    const unsubscribe = createNotifier().addResponseListener(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];
    return { listener, remove, unsubscribe, emitResponse };
  }

  test("delivers the response that launched the app, and clears it", () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse());

    const { listener } = subscribeToResponses();

    expect(listener).toHaveBeenCalledWith({
      notificationId: RECORD.id,
      action: "open",
      target: RECORD.target,
    });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test("delivers the launch response once when it also arrives as an event", () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse());
    const { listener, emitResponse } = subscribeToResponses();

    emitResponse(createResponse());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("delivers a response to a later notification that reuses an identifier", () => {
    const { listener, emitResponse } = subscribeToResponses();

    emitResponse(createResponse({ date: 1 }));
    emitResponse(createResponse({ date: 2 }));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test("reports the Done action and dismisses its notification", () => {
    const { listener, emitResponse } = subscribeToResponses();

    emitResponse(createResponse({ actionIdentifier: "done" }));

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action: "done" }));
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(RECORD.id);
  });

  test("ignores a response without a valid target", () => {
    const { listener, emitResponse } = subscribeToResponses();

    emitResponse(createResponse({ data: { date: "tomorrow" } }));

    expect(listener).not.toHaveBeenCalled();
  });

  test("removes the subscription on unsubscribe", () => {
    const { remove, unsubscribe } = subscribeToResponses();

    unsubscribe();

    expect(remove).toHaveBeenCalled();
  });
});
