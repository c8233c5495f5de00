import type { Reducer } from "@reduxjs/toolkit";

import type { CollectionName, RecordLists, RecordTypes } from "@/domain/records/collections";
import { dataChanged, dataLoaded } from "@/store/records/recordActions";

/** Records by id, tombstones included. */
type Collection<Name extends CollectionName> = ReadonlyMap<string, RecordTypes[Name]>;

function getRecordList<Name extends CollectionName>(
  lists: RecordLists<Name> | undefined,
  name: Name,
): readonly RecordTypes[Name][] {
  return lists?.[name] ?? [];
}

/**
 * A plain reducer over a Map. An Immer reducer would proxy and freeze thousands of records, and an object
 * would treat an id such as "constructor" specially.
 */
export function createCollectionReducer<Name extends CollectionName>(name: Name): Reducer<Collection<Name>> {
  return (collection = new Map(), action) => {
    if (dataLoaded.match(action)) {
      const loaded = new Map<string, RecordTypes[Name]>();
      for (const record of getRecordList(action.payload.records, name)) loaded.set(record.id, record);
      return loaded;
    }
    if (!dataChanged.match(action)) return collection;

    const records = getRecordList(action.payload.put, name);
    const removedIds = action.payload.removeIds?.[name] ?? [];
    if (records.length === 0 && removedIds.length === 0) return collection;

    const changed = new Map(collection);
    for (const id of removedIds) changed.delete(id);
    for (const record of records) changed.set(record.id, record);
    return changed;
  };
}
