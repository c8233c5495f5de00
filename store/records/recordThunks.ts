import {
  groupByCollection,
  type RecordTypes,
  USER_COLLECTION_NAMES,
  type UserCollectionName,
  type UserRecord,
  type UserRecordLists,
} from "@/domain/records/collections";
import { getNextUpdatedAt, type VersionedRecord } from "@/domain/records/record";
import { getSyncKey, type SyncKind } from "@/domain/sync/syncState";
import { dataChanged } from "@/store/records/recordActions";
import type { AppThunk, RootState } from "@/store/storeTypes";

/** Each written record with the version that it replaced: what is needed to reverse one change. */
export type ChangeReceipt = readonly {
  collectionName: UserCollectionName;
  previous: UserRecord | undefined;
  saved: UserRecord;
}[];

function listUnsentChanges(state: RootState, lists: UserRecordLists): RecordTypes["unsentChanges"][] {
  // Pairing sends every record, so an unpaired phone needs no marks.
  if (state.sync.desktop === null) return [];
  const { plantings = [], seedSources = [] } = lists;

  function createMark(kind: SyncKind, { id, updatedAt }: VersionedRecord): RecordTypes["unsentChanges"] {
    const key = getSyncKey(kind, id);
    const previous = (kind === "planting" ? state.plantings : state.seedSources).get(id);
    return { id: key, updatedAt, base: state.unsentChanges.get(key)?.base ?? previous };
  }

  return [
    ...plantings.map((record) => createMark("planting", record)),
    ...seedSources.map((record) => createMark("seedSource", record)),
  ];
}

/** Stores the grower's new, edited or deleted records in one action, each with a new `updatedAt`. */
export function saveRecords(lists: UserRecordLists): AppThunk<ChangeReceipt> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const now = clock.getNow();
    const createdAt = now.toISOString();
    const receipt = USER_COLLECTION_NAMES.flatMap((collectionName) =>
      (lists[collectionName] ?? []).map((record) => {
        const previous = state[collectionName].get(record.id);
        const updatedAt = previous === undefined ? createdAt : getNextUpdatedAt(previous.updatedAt, now);
        return { collectionName, previous, saved: { ...record, updatedAt } };
      }),
    );
    const savedLists = groupByCollection(receipt, (entry) => entry.saved);
    dispatch(dataChanged({ put: { ...savedLists, unsentChanges: listUnsentChanges(state, savedLists) } }));
    return receipt;
  };
}

/** Returns the entries of `receipt` whose record has not changed again since. */
export function selectUnchangedEntries(state: RootState, receipt: ChangeReceipt): ChangeReceipt {
  return receipt.filter(
    ({ collectionName, saved }) => state[collectionName].get(saved.id)?.updatedAt === saved.updatedAt,
  );
}

/**
 * Saves the previous versions as a new edit, so that the undo syncs too. A record that the change created
 * becomes a tombstone. A record that has changed again since is left as it is.
 */
export function undoChange(receipt: ChangeReceipt): AppThunk {
  return (dispatch, getState) => {
    const entries = selectUnchangedEntries(getState(), receipt);
    dispatch(
      saveRecords(
        groupByCollection(entries, ({ previous, saved }) => previous ?? { ...saved, deleted: true }),
      ),
    );
  };
}
