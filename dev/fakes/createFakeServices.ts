import { createFakeClock, type FakeClock } from "@/dev/fakes/fakeClock";
import { createFakeLifecycle, type FakeLifecycle } from "@/dev/fakes/fakeLifecycle";
import { createFakeNetwork, type FakeNetwork } from "@/dev/fakes/fakeNetwork";
import { createFakeNotifier, type FakeNotifier } from "@/dev/fakes/fakeNotifier";
import { createFakePermission, type FakePermission, requestFakePermission } from "@/dev/fakes/fakePermission";
import {
  createFakeStorage,
  createFakeSyncTokenStore,
  type FakeStorage,
  type FakeSyncTokenStore,
} from "@/dev/fakes/fakeStorage";
import {
  createFakeFileService,
  createFakeLinkOpener,
  createFakeMailer,
  createFakePrinter,
  type FakeFileService,
  type FakeLinkOpener,
  type FakeMailer,
  type FakePrinter,
} from "@/dev/fakes/fakeSystemDialogs";
import { createFakeTaxonomyLookup, type FakeTaxonomyLookup } from "@/dev/fakes/fakeTaxonomyLookup";
import { createRandom } from "@/dev/scenarios/random";
import type { AppServices, Camera, Haptics, Unsubscribe } from "@/services/AppServices";
import { createEmitter } from "@/services/createEmitter";

interface FakeHaptics extends Haptics {
  successCount: number;
  warningCount: number;
}

type FakeCamera = Camera & FakePermission;

/** Controls are plain properties: `services.network.isOnline = false`. */
export interface FakeServices extends AppServices {
  /** Setting or advancing it delivers due notifications, then calls the foreground listeners. */
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  storage: FakeStorage;
  syncTokenStore: FakeSyncTokenStore;
  notifier: FakeNotifier;
  taxonomyLookup: FakeTaxonomyLookup;
  files: FakeFileService;
  mailer: FakeMailer;
  printer: FakePrinter;
  links: FakeLinkOpener;
  network: FakeNetwork;
  haptics: FakeHaptics;
  camera: FakeCamera;
  /** Calls `listener` after each clock change and each notifier, share, mail, print or link call. */
  subscribe: (listener: () => void) => Unsubscribe;
}

// This module must load in plain Node, so the components that import react-native are supplied separately.
const NullComponent = (): null => null;

function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    successCount: 0,
    warningCount: 0,
    playSuccess: () => {
      haptics.successCount += 1;
    },
    playWarning: () => {
      haptics.warningCount += 1;
    },
  };
  return haptics;
}

function createFakeCamera(): FakeCamera {
  const camera: FakeCamera = {
    ...createFakePermission(),
    getPermission: () => Promise.resolve(camera.permissionState),
    requestPermission: () => Promise.resolve(requestFakePermission(camera)),
    QrScanner: NullComponent,
  };
  return camera;
}

/** Differs from the seeds of the sample data, whose ids come from the same generator. */
const ID_SEED = 1_000_003;

/** Seeded, so that tests repeat exactly. Shared, so that ids stay unique across instances in one process. */
const createId = createRandom(ID_SEED).nextId;

/** With `options.now` the clock stands still at that instant; without it, it follows real time. */
export function createFakeServices(options: { now?: Date } = {}): FakeServices {
  const { emit: emitChange, addListener: subscribe } = createEmitter();
  const lifecycle = createFakeLifecycle();
  const network = createFakeNetwork();
  const clock = createFakeClock(options.now, () => {
    notifier.deliverDueRecords();
    lifecycle.emitForeground();
    emitChange();
  });
  const notifier = createFakeNotifier(clock, emitChange);

  return {
    config: { appVersion: "1.0.0", supportEmail: null, affiliateTag: null },
    locale: {
      languageTag: "en-US",
      firstWeekday: 0,
      uses24HourClock: false,
      usesMetricWeights: true,
      currencyCode: "USD",
    },
    systemColorScheme: "light",
    clock,
    createId,
    lifecycle,
    storage: createFakeStorage(),
    syncTokenStore: createFakeSyncTokenStore(),
    notifier,
    taxonomyLookup: createFakeTaxonomyLookup(network),
    files: createFakeFileService(emitChange),
    mailer: createFakeMailer(emitChange),
    printer: createFakePrinter(emitChange),
    links: createFakeLinkOpener(emitChange),
    network,
    haptics: createFakeHaptics(),
    pickers: { presentation: "inline", DatePicker: NullComponent, TimePicker: NullComponent },
    camera: createFakeCamera(),
    subscribe,
  };
}
