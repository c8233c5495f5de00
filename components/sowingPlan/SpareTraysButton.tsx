import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import type { Requirement } from "@/domain/sowingPlan/requirement";
import { selectSpareTrayCount } from "@/store/sowingPlan/sowingPlanSelectors";
import { allocateSpareTrays } from "@/store/sowingPlan/sowingPlanThunks";

interface SpareTraysButtonProps {
  requirement: Requirement;
  onAllocated?: () => void;
}

/** Renders nothing unless spare trays are ready on the requirement's delivery day. */
export function SpareTraysButton({ requirement, onAllocated }: SpareTraysButtonProps): ReactElement | null {
  const { t } = useTranslation("orders");
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const count = useAppSelector((state) => selectSpareTrayCount(state, requirement));
  if (count === 0) return null;

  function allocateTrays(): void {
    showUndoToast(t("shortfall.spareUsed"), dispatch(allocateSpareTrays(requirement.id)));
    onAllocated?.();
  }

  return (
    <Button
      variant="secondary"
      isCompact
      icon="swap-horizontal"
      label={t("shortfall.useSpare", { count })}
      onPress={allocateTrays}
    />
  );
}
