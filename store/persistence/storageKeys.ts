import type { CollectionName } from "@/domain/records/collections";

export const VERSION_KEY = "traylight/version";
export const JOURNAL_KEY = "traylight/journal";
export const STAGED_KEY_PREFIX = "traylight/staged/";
export const QUARANTINE_KEY_PREFIX = "traylight/quarantine/";

export const DOCUMENT_KEYS = {
  settings: "traylight/settings",
  sync: "traylight/sync",
  errorLog: "traylight/errorLog",
} as const;

type DocumentName = keyof typeof DOCUMENT_KEYS;

export const DOCUMENT_NAMES = Object.keys(DOCUMENT_KEYS) as DocumentName[];

/** Part of the stored format. They keep each value far below Android's limit of about 2 MB. */
const BUCKET_COUNTS: Record<CollectionName, number> = {
  plantings: 128,
  customVarieties: 32,
  varietyPreferences: 4,
  seedSources: 16,
  orders: 8,
  blends: 1,
  unsentChanges: 16,
  replacedVersions: 32,
};

export function getCollectionKeyPrefix(collectionName: CollectionName): string {
  return `traylight/${collectionName}/`;
}

/** Returns the key of the bucket that stores `recordId`. The hash is part of the stored format. */
export function getBucketKey(collectionName: CollectionName, recordId: string): string {
  let hash = 0;
  for (let index = 0; index < recordId.length; index += 1)
    hash = (hash * 31 + recordId.charCodeAt(index)) % 65_521;
  return getCollectionKeyPrefix(collectionName) + String(hash % BUCKET_COUNTS[collectionName]);
}
