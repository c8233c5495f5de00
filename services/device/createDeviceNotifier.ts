import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import {
  type NotificationKind,
  type NotificationRecord,
  notificationTargetSchema,
} from "@/domain/notifications/notificationRecord";
import strings from "@/i18n/en/device.json";
import type { Clock, Unsubscribe } from "@/services/AppServices";
import { assertLeadTime } from "@/services/assertLeadTime";
import { toPermissionState } from "@/services/device/toPermissionState";
import type { NotificationResponse, Notifier } from "@/services/Notifier";

/** A category id must not contain ":" or "-". */
const PRESOAK_CATEGORY_ID = "presoakReminder";
const DONE_ACTION_ID = "done";

/** Each kind has a channel with the same id. Android fixes a channel's importance when it is created. */
const CHANNEL_OPTIONS: Record<NotificationKind, Notifications.NotificationChannelInput> = {
  digest: { name: strings.channels.digest, importance: Notifications.AndroidImportance.DEFAULT },
  presoakReminder: {
    name: strings.channels.presoakReminder,
    importance: Notifications.AndroidImportance.HIGH,
  },
  drainReminder: { name: strings.channels.drainReminder, importance: Notifications.AndroidImportance.HIGH },
  harvestSoon: { name: strings.channels.harvestSoon, importance: Notifications.AndroidImportance.DEFAULT },
  tip: { name: strings.channels.tip, importance: Notifications.AndroidImportance.LOW, sound: null },
};

async function registerChannelsAndCategory(): Promise<void> {
  if (Platform.OS === "android") {
    for (const [channelId, options] of Object.entries(CHANNEL_OPTIONS)) {
      await Notifications.setNotificationChannelAsync(channelId, options);
    }
  }
  // An app that is not running receives the response only if the action opens it.
  await Notifications.setNotificationCategoryAsync(PRESOAK_CATEGORY_ID, [
    { identifier: DONE_ACTION_ID, buttonTitle: strings.presoakDone, options: { opensAppToForeground: true } },
  ]);
}

function buildRequest(record: NotificationRecord): Notifications.NotificationRequestInput {
  return {
    identifier: record.id,
    content: {
      title: record.title,
      body: record.body,
      data: record.target,
      sound: record.kind !== "tip",
      ...(record.kind === "presoakReminder" && { categoryIdentifier: PRESOAK_CATEGORY_ID }),
    },
    // A trigger without `type` fires immediately.
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(record.fireAt),
      channelId: record.kind,
    },
  };
}

function subscribeToResponses(
  handledResponseKeys: Set<string>,
  listener: (response: NotificationResponse) => void,
): Unsubscribe {
  function handleResponse({ notification, actionIdentifier }: Notifications.NotificationResponse): void {
    const { identifier, content } = notification.request;
    Notifications.clearLastNotificationResponse();

    // The response that launched the app can arrive both as the last response and as an event.
    const responseKey = JSON.stringify([identifier, notification.date, actionIdentifier]);
    if (handledResponseKeys.has(responseKey)) return;
    handledResponseKeys.add(responseKey);

    const action = actionIdentifier === DONE_ACTION_ID ? "done" : "open";
    // Android does not dismiss a notification when its action button is pressed.
    if (action === "done") void Notifications.dismissNotificationAsync(identifier);

    const target = notificationTargetSchema.safeParse(content.data);
    if (target.success) listener({ notificationId: identifier, action, target: target.data });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => {
    subscription.remove();
  };
}

export function createDeviceNotifier(clock: Clock): Notifier {
  const handledResponseKeys = new Set<string>();
  let isRegistered = false;

  async function ensureRegistration(): Promise<void> {
    if (isRegistered) return;
    await registerChannelsAndCategory();
    isRegistered = true;
  }

  return {
    schedule: async (record) => {
      await ensureRegistration();
      assertLeadTime(record, clock.getNow());
      return Notifications.scheduleNotificationAsync(buildRequest(record));
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    getPendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    permission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      // Android 13 shows no prompt until a channel exists.
      await ensureRegistration();
      return toPermissionState(await Notifications.requestPermissionsAsync());
    },
    getExactAlarmStatus: async () => {
      if (Platform.OS !== "android") return "unsupported";
      return (await Notifications.getExactAlarmPermissionsAsync()).granted ? "granted" : "denied";
    },
    requestExactAlarms: async () => {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    addResponseListener: (listener) => subscribeToResponses(handledResponseKeys, listener),
  };
}
