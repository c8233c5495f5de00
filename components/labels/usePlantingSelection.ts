import { useState } from "react";

import { useAppSelector } from "@/components/hooks/useStore";
import type { Planting } from "@/domain/plantings/planting";
import { selectLabelCandidates, selectSowingsOfWeek } from "@/store/labels/labelSelectors";

export interface PlantingSelection {
  candidates: readonly Planting[];
  /** The selected candidates, in their order. */
  plantings: readonly Planting[];
  selectedIds: ReadonlySet<string>;
  isThisWeek: boolean;
  selectThisWeek: () => void;
  selectOnly: (plantings: readonly Planting[]) => void;
  togglePlanting: (planting: Planting) => void;
}

function collectIds(plantings: readonly Planting[]): Set<string> {
  return new Set(plantings.map((planting) => planting.id));
}

/** Starts with the planting of `initialPlantingId`, or else follows this week's sowings until it is changed. */
export function usePlantingSelection(initialPlantingId: string | undefined): PlantingSelection {
  const candidates = useAppSelector((state) => selectLabelCandidates(state, initialPlantingId));
  const sowingsOfWeek = useAppSelector(selectSowingsOfWeek);
  const [chosenIds, setChosenIds] = useState(
    initialPlantingId === undefined ? null : new Set([initialPlantingId]),
  );
  const selectedIds = chosenIds ?? collectIds(sowingsOfWeek);

  function togglePlanting({ id }: Planting): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    setChosenIds(nextIds);
  }

  return {
    candidates,
    plantings: candidates.filter((planting) => selectedIds.has(planting.id)),
    selectedIds,
    isThisWeek: chosenIds === null,
    selectThisWeek: () => setChosenIds(null),
    selectOnly: (plantings) => setChosenIds(collectIds(plantings)),
    togglePlanting,
  };
}
