import { createSelector } from "@reduxjs/toolkit";

import { compareInstants } from "@/domain/dates/compareInstants";
import type { ReplacedVersion } from "@/domain/sync/syncState";
import type { RootState } from "@/store/storeTypes";

/** Oldest first, so that applying them in order leaves the latest edit in effect. */
export const selectReplacedVersions = createSelector(
  [(state: RootState) => state.replacedVersions],
  (versions): ReplacedVersion[] =>
    [...versions.values()].sort((first, second) => compareInstants(first.updatedAt, second.updatedAt)),
);

export function selectIsRecordDeleted(state: RootState, { change }: ReplacedVersion): boolean {
  const collection = change.kind === "planting" ? state.plantings : state.seedSources;
  return collection.get(change.record.id)?.deleted === true;
}
