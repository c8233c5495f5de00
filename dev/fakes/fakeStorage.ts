import type { KeyValueStorage, SyncTokenStore } from "@/services/AppServices";

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  failReads: boolean;
  failWrites: boolean;
  /** Total UTF-8 length of the values written. */
  writtenByteCount: number;
  /** Lets `keyCount` more keys be written or removed, then sets `failWrites`, as if the process had ended. */
  interruptAfter: (keyCount: number) => void;
}

export interface FakeSyncTokenStore extends SyncTokenStore {
  token: string | null;
}

/** Like AsyncStorage on iOS, `multiSet` is atomic per key only. */
export function createFakeStorage(): FakeStorage {
  const encoder = new TextEncoder();
  let remainingKeyCount = Infinity;

  function beginKeyWrite(key: string): void {
    if (remainingKeyCount === 0) {
      storage.failWrites = true;
      remainingKeyCount = Infinity;
    }
    if (storage.failWrites) throw new Error(`Write of key ${key} failed: failWrites is true`);
    remainingKeyCount -= 1;
  }

  function performRead<Result>(getResult: () => Result): Promise<Result> {
    return storage.failReads
      ? Promise.reject(new Error("Read failed: failReads is true"))
      : Promise.resolve(getResult());
  }

  const storage: FakeStorage = {
    entries: new Map(),
    failReads: false,
    failWrites: false,
    writtenByteCount: 0,
    interruptAfter: (keyCount) => {
      remainingKeyCount = keyCount;
    },
    getAllKeys: () => performRead(() => [...storage.entries.keys()]),
    multiGet: (keys) =>
      performRead(() => keys.map((key) => [key, storage.entries.get(key) ?? null] as const)),
    multiSet: (entries) =>
      new Promise((resolve) => {
        if (entries.length === 0) throw new TypeError("entries must not be empty");
        for (const [key, value] of entries) {
          beginKeyWrite(key);
          storage.entries.set(key, value);
          storage.writtenByteCount += encoder.encode(value).length;
        }
        resolve();
      }),
    multiRemove: (keys) =>
      new Promise((resolve) => {
        for (const key of keys) {
          beginKeyWrite(key);
          storage.entries.delete(key);
        }
        resolve();
      }),
  };
  return storage;
}

export function createFakeSyncTokenStore(): FakeSyncTokenStore {
  const setToken = (token: string | null): Promise<void> => {
    store.token = token;
    return Promise.resolve();
  };
  const store: FakeSyncTokenStore = {
    token: null,
    readToken: () => Promise.resolve(store.token),
    writeToken: setToken,
    deleteToken: () => setToken(null),
  };
  return store;
}
