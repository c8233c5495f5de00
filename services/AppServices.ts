import type { ComponentType } from "react";

import type { LocalDate } from "@/domain/dates/localDate";
import type { Notifier } from "@/services/Notifier";
import type { TaxonomyLookup } from "@/services/TaxonomyLookup";

export type Unsubscribe = () => void;

export interface Clock {
  getNow: () => Date;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  /** Rejects for an empty array. Atomic per key only. */
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface SyncTokenStore {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface DeviceLocale {
  languageTag: string;
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: number;
  uses24HourClock: boolean;
  usesMetricWeights: boolean;
  /** ISO 4217 code. */
  currencyCode: string | null;
}

export interface Lifecycle {
  /** Calls `listener` each time that the app returns to the foreground. */
  addForegroundListener: (listener: () => void) => Unsubscribe;
  /** Calls `listener` for each uncaught error and each unhandled promise rejection. */
  addUncaughtErrorListener: (listener: (error: unknown) => void) => Unsubscribe;
  hideSplashScreen: () => void;
  /** Applies to what the OS draws for the app: date dialogs, share sheets and Android's navigation bar. */
  setNativeColorScheme: (colorScheme: "light" | "dark") => void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileService {
  /** Writes `file` to the cache directory and opens the share sheet for it. */
  shareFile: (file: TextFile) => Promise<void>;
  /** Resolves to null when the picker is canceled. */
  pickFile: () => Promise<PickedFile | null>;
}

export interface MailMessage {
  recipients: string[];
  subject: string;
  body: string;
  attachment: TextFile;
}

export interface Mailer {
  isAvailable: () => Promise<boolean>;
  composeMail: (message: MailMessage) => Promise<void>;
}

/** In points. */
interface PageSize {
  width: number;
  height: number;
}

/** `pageSize` defaults to US Letter. */
export interface Printer {
  /** Opens the print dialog. Resolves when the dialog is canceled too. */
  printHtml: (html: string, pageSize?: PageSize) => Promise<void>;
  /** Renders `html` to a PDF file named `fileName` and opens the share sheet for it. */
  shareHtmlAsPdf: (html: string, fileName: string, pageSize?: PageSize) => Promise<void>;
}

export interface LinkOpener {
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export interface Network {
  /** True on Wi-Fi and on Ethernet. */
  isOnLocalNetwork: () => Promise<boolean>;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

export interface Haptics {
  playSuccess: () => void;
  playWarning: () => void;
}

export interface PermissionState {
  isGranted: boolean;
  canAskAgain: boolean;
}

export interface PickerAppearance {
  colorScheme: "light" | "dark";
  accentColor: string;
}

/** The picker is open while it is mounted. */
export interface DatePickerProps extends PickerAppearance {
  value: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  firstWeekday: number;
  onChange: (date: LocalDate) => void;
  onDismiss: () => void;
}

/** The picker is open while it is mounted. `value` is "HH:MM". */
export interface TimePickerProps extends PickerAppearance {
  value: string;
  uses24HourClock: boolean;
  onChange: (time: string) => void;
  onDismiss: () => void;
}

export interface DateTimePickers {
  /** "dialog" pickers open their own window; "inline" pickers render in place and need a sheet around them. */
  presentation: "dialog" | "inline";
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

export interface QrScannerProps {
  /** Called at most once for each mount. */
  onScan: (text: string) => void;
}

export interface Camera {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Fills its parent. */
  QrScanner: ComponentType<QrScannerProps>;
}

export interface AppConfig {
  appVersion: string;
  supportEmail: string | null;
  affiliateTag: string | null;
}

/** Everything outside the JavaScript runtime. The entry point supplies the implementations. */
export interface AppServices {
  config: AppConfig;
  locale: DeviceLocale;
  /** The system's color scheme at launch. */
  systemColorScheme: "light" | "dark";
  clock: Clock;
  createId: () => string;
  lifecycle: Lifecycle;
  storage: KeyValueStorage;
  syncTokenStore: SyncTokenStore;
  notifier: Notifier;
  taxonomyLookup: TaxonomyLookup;
  files: FileService;
  mailer: Mailer;
  printer: Printer;
  links: LinkOpener;
  network: Network;
  haptics: Haptics;
  pickers: DateTimePickers;
  camera: Camera;
}
