import { type ReactNode, useCallback, useState } from "react";

import { useAppSelector } from "@/components/hooks/useStore";
import { OutcomeSheet } from "@/components/plantings/OutcomeSheet";
import type { Outcome } from "@/domain/plantings/outcomes";
import { selectPlantingById } from "@/store/plantings/plantingSelectors";

export type OpenOutcomeSheet = (plantingId: string, outcome: Outcome) => void;

/** Render `outcomeSheet` anywhere in the screen. `openOutcomeSheet` has a stable identity. */
export function useOutcomeSheet(): { openOutcomeSheet: OpenOutcomeSheet; outcomeSheet: ReactNode } {
  const [target, setTarget] = useState<{ plantingId: string; outcome: Outcome }>();
  const planting = useAppSelector((state) => target && selectPlantingById(state, target.plantingId));
  const openOutcomeSheet = useCallback<OpenOutcomeSheet>((plantingId, outcome) => {
    setTarget({ plantingId, outcome });
  }, []);
  return {
    openOutcomeSheet,
    outcomeSheet: target && planting && (
      <OutcomeSheet
        key={target.outcome.id}
        planting={planting}
        outcome={target.outcome}
        onClose={() => {
          setTarget(undefined);
        }}
      />
    ),
  };
}
