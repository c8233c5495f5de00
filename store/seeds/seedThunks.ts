import { toSeedLot } from "@/domain/seeds/lotBalances";
import { putPurchase, removePurchase } from "@/domain/seeds/purchaseEdits";
import type { Purchase, SeedSource } from "@/domain/seeds/seedSource";
import { createSeedSource, type SeedSourceFields } from "@/domain/seeds/seedSourceForm";
import { selectToday } from "@/store/clock/todaySlice";
import { selectAllPlantings } from "@/store/plantings/plantingSelectors";
import { type ChangeReceipt, saveRecords } from "@/store/records/recordThunks";
import type { AppThunk } from "@/store/storeTypes";

/** Creates the source, or edits the one with `seedSourceId` and keeps its purchases. */
export function saveSeedSource(seedSourceId: string, fields: SeedSourceFields): AppThunk<ChangeReceipt> {
  return (dispatch, getState, { clock }) => {
    const source =
      getState().seedSources.get(seedSourceId) ?? createSeedSource(seedSourceId, fields, clock.getNow());
    return dispatch(saveRecords({ seedSources: [{ ...source, ...fields, deleted: false }] }));
  };
}

export function deleteSeedSource(source: SeedSource): AppThunk<ChangeReceipt> {
  return saveRecords({ seedSources: [{ ...source, deleted: true }] });
}

/** Adds or replaces `purchase`, and updates the lot number that its plantings carry. */
export function savePurchase(source: SeedSource, purchase: Purchase): AppThunk<ChangeReceipt> {
  return (dispatch, getState) => {
    const plantings = selectAllPlantings(getState())
      .filter(
        ({ seedLot }) => seedLot?.purchaseId === purchase.id && seedLot.lotNumber !== purchase.lotNumber,
      )
      .map((planting) => ({ ...planting, seedLot: toSeedLot({ source, purchase }) }));
    return dispatch(saveRecords({ seedSources: [putPurchase(source, purchase)], plantings }));
  };
}

export function deletePurchase(source: SeedSource, purchaseId: string): AppThunk<ChangeReceipt> {
  return saveRecords({ seedSources: [removePurchase(source, purchaseId)] });
}

export function recordCorrection(
  source: SeedSource,
  purchaseId: string,
  remainingGrams: number,
): AppThunk<ChangeReceipt> {
  return (dispatch, getState, { clock, createId }) => {
    const correction = {
      id: createId(),
      purchaseId,
      date: selectToday(getState()),
      recordedAt: clock.getNow().toISOString(),
      remainingGrams,
    };
    return dispatch(
      saveRecords({ seedSources: [{ ...source, corrections: [...source.corrections, correction] }] }),
    );
  };
}
