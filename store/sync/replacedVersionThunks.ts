import type { UserRecordLists } from "@/domain/records/collections";
import { reapplyPlanting, reapplySeedSource } from "@/domain/sync/replacedVersions";
import type { ReplacedVersion } from "@/domain/sync/syncState";
import { dataChanged } from "@/store/records/recordActions";
import { type ChangeReceipt, saveRecords, undoChange } from "@/store/records/recordThunks";
import type { AppThunk, RootState } from "@/store/storeTypes";

/** What `undoResolution` needs. */
export interface Resolution {
  versions: readonly ReplacedVersion[];
  receipt: ChangeReceipt;
}

function createReappliedRecords(state: RootState, version: ReplacedVersion): UserRecordLists {
  const { kind, record } = version.change;
  return kind === "planting"
    ? { plantings: [reapplyPlanting(state.plantings.get(record.id) ?? record, record, version)] }
    : { seedSources: [reapplySeedSource(state.seedSources.get(record.id) ?? record, record, version)] };
}

export function dismissReplacedVersions(versions: readonly ReplacedVersion[]): AppThunk<Resolution> {
  return (dispatch) => {
    dispatch(dataChanged({ removeIds: { replacedVersions: versions.map(({ id }) => id) } }));
    return { versions, receipt: [] };
  };
}

/** Saves the lost parts as a new edit, which the next sync sends. */
export function applyReplacedVersion(version: ReplacedVersion): AppThunk<Resolution> {
  return (dispatch, getState) => {
    const receipt = dispatch(saveRecords(createReappliedRecords(getState(), version)));
    return { ...dispatch(dismissReplacedVersions([version])), receipt };
  };
}

export function undoResolution({ versions, receipt }: Resolution): AppThunk {
  return (dispatch) => {
    dispatch(dataChanged({ put: { replacedVersions: versions } }));
    dispatch(undoChange(receipt));
  };
}
