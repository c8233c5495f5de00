import {
  type RecordTypes,
  USER_COLLECTION_NAMES,
  type UserCollectionName,
  type UserRecordLists,
} from "@/domain/records/collections";
import { getNextUpdatedAt } from "@/domain/records/record";
import { getSyncKey } from "@/domain/sync/syncState";
import { dataChanged } from "@/store/records/recordActions";
import type { AppThunk, RootState } from "@/store/storeTypes";

type UserRecord = RecordTypes[UserCollectionName];

/** What `undoChange` needs to reverse one `saveRecords` call. */
export type ChangeReceipt = readonly {
  collectionName: UserCollectionName;
  previous: UserRecord | undefined;
  saved: UserRecord;
}[];

function groupByCollection(
  entries: readonly Pick<ChangeReceipt[number], "collectionName" | "saved">[],
): UserRecordLists {
  const lists: Partial<Record<UserCollectionName, UserRecord[]>> = {};
  for (const { collectionName, saved } of entries) (lists[collectionName] ??= []).push(saved);
  // Each entry's record came from the collection that the entry names.
  return lists as UserRecordLists;
}

function listUnsentChanges(state: RootState, lists: UserRecordLists): RecordTypes["unsentChanges"][] {
  // Pairing sends every record, so an unpaired phone needs no marks.
  if (state.sync.desktop === null) return [];
  const { plantings = [], seedSources = [] } = lists;
  return [
    ...plantings.map(({ id, updatedAt }) => ({ id: getSyncKey("planting", id), updatedAt })),
    ...seedSources.map(({ id, updatedAt }) => ({ id: getSyncKey("seedSource", id), updatedAt })),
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
    const savedLists = groupByCollection(receipt);
    dispatch(dataChanged({ put: { ...savedLists, unsentChanges: listUnsentChanges(state, savedLists) } }));
    return receipt;
  };
}

/**
 * Saves the previous versions as a new edit, so that the undo syncs too. A record that the change created
 * becomes a tombstone. A record that has changed again since is left as it is.
 */
export function undoChange(receipt: ChangeReceipt): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const reversals = receipt
      .filter(
        ({ collectionName, saved }) => state[collectionName].get(saved.id)?.updatedAt === saved.updatedAt,
      )
      .map(({ collectionName, previous, saved }) => ({
        collectionName,
        saved: previous ?? { ...saved, deleted: true },
      }));
    dispatch(saveRecords(groupByCollection(reversals)));
  };
}
