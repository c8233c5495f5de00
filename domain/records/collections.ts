import type { z } from "zod";

import { blendSchema } from "@/domain/orders/blend";
import { orderSchema } from "@/domain/orders/order";
import { plantingSchema } from "@/domain/plantings/planting";
import { seedSourceSchema } from "@/domain/seeds/seedSource";
import { replacedVersionSchema, unsentChangeSchema } from "@/domain/sync/syncState";
import { customVarietySchema } from "@/domain/varieties/variety";
import { varietyPreferenceSchema } from "@/domain/varieties/varietyPreference";

/** The version of the stored data and of a backup file. Raise it with any change that needs a migration. */
export const FORMAT_VERSION = 1;

/** What the grower entered. These go into a backup, and each is deleted by setting `deleted`. */
export const USER_COLLECTION_SCHEMAS = {
  plantings: plantingSchema,
  customVarieties: customVarietySchema,
  varietyPreferences: varietyPreferenceSchema,
  seedSources: seedSourceSchema,
  orders: orderSchema,
  blends: blendSchema,
};

export const COLLECTION_SCHEMAS = {
  ...USER_COLLECTION_SCHEMAS,
  unsentChanges: unsentChangeSchema,
  replacedVersions: replacedVersionSchema,
};

export type UserCollectionName = keyof typeof USER_COLLECTION_SCHEMAS;
export type CollectionName = keyof typeof COLLECTION_SCHEMAS;

export const USER_COLLECTION_NAMES = Object.keys(USER_COLLECTION_SCHEMAS) as UserCollectionName[];
export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

export type RecordTypes = { [Name in CollectionName]: z.infer<(typeof COLLECTION_SCHEMAS)[Name]> };

/** Lists of records, by collection. */
export type RecordLists<Names extends CollectionName = CollectionName> = {
  [Name in Names]?: readonly RecordTypes[Name][];
};

export type UserRecordLists = RecordLists<UserCollectionName>;

export type UserRecord = RecordTypes[UserCollectionName];

/** The records of each collection by id, tombstones included. */
export type UserCollections = { [Name in UserCollectionName]: ReadonlyMap<string, RecordTypes[Name]> };

/** `getRecord` must return a record of the collection that its entry names. */
export function groupByCollection<Entry extends { collectionName: UserCollectionName }>(
  entries: readonly Entry[],
  getRecord: (entry: Entry) => UserRecord,
): UserRecordLists {
  const lists: Partial<Record<UserCollectionName, UserRecord[]>> = {};
  for (const entry of entries) (lists[entry.collectionName] ??= []).push(getRecord(entry));
  return lists as UserRecordLists;
}
