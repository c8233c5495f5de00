import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PlannedNotification } from "@/domain/notifications/plannedNotification";
import type { PermissionState } from "@/services/AppServices";
import type { Notifier } from "@/services/Notifier";

type ExactAlarmStatus = Awaited<ReturnType<Notifier["getExactAlarmStatus"]>>;

export interface NotificationPermissions extends PermissionState {
  exactAlarmStatus: ExactAlarmStatus;
}

/** What this process has handed to the notifier. It is not stored, so each start schedules everything. */
interface NotificationSchedule {
  notifications: PlannedNotification[];
  /** Android fixes an alarm's precision when it is scheduled. */
  exactAlarmStatus: ExactAlarmStatus;
}

interface NotificationsState {
  /** null until the first read. */
  permissions: NotificationPermissions | null;
  isExplanationOpen: boolean;
  /** Android reports `canAskAgain` after one denial, just as it does before the first prompt. */
  wasPromptDenied: boolean;
  schedule: NotificationSchedule | null;
}

const initialState: NotificationsState = {
  permissions: null,
  isExplanationOpen: false,
  wasPromptDenied: false,
  schedule: null,
};

const notificationsSlice = createSlice({
  name: "notifications",
  initialState,
  reducers: {
    permissionsRead: (state, action: PayloadAction<NotificationPermissions>) => {
      state.permissions = action.payload;
    },
    explanationOpened: (state) => {
      state.isExplanationOpen = true;
    },
    explanationClosed: (state) => {
      state.isExplanationOpen = false;
    },
    promptDenied: (state) => {
      state.wasPromptDenied = true;
    },
    scheduleUpdated: (state, action: PayloadAction<NotificationSchedule>) => {
      // Immer would otherwise walk and freeze every notification.
      state.schedule = Object.freeze(action.payload);
    },
  },
});

export const { permissionsRead, explanationOpened, explanationClosed, promptDenied, scheduleUpdated } =
  notificationsSlice.actions;
export const notificationsReducer = notificationsSlice.reducer;
