import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { Section } from "@/components/common/Section";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { PlanNotices } from "@/components/sowingPlan/PlanNotices";
import {
  listShortfallRows,
  listSowingRows,
  listSurplusRows,
  type PlanRow,
} from "@/components/sowingPlan/planRows";
import { RequirementSheet } from "@/components/sowingPlan/RequirementSheet";
import { ShortfallCard } from "@/components/sowingPlan/ShortfallCard";
import { SowingCard } from "@/components/sowingPlan/SowingCard";
import { SurplusCard } from "@/components/sowingPlan/SurplusCard";
import { WeekSummary } from "@/components/sowingPlan/WeekSummary";
import { YieldSheet } from "@/components/sowingPlan/YieldSheet";
import type { Crop } from "@/domain/sowingPlan/crop";
import type { PlanWeek } from "@/domain/sowingPlan/planWeek";
import { selectShortfalls, selectSowingPlan, selectSurpluses } from "@/store/sowingPlan/sowingPlanSelectors";

export type PlanView = "sowing" | "shortfall" | "surplus";

interface PlanListProps {
  view: PlanView;
  week: PlanWeek;
  weekIndex: number;
  onChangeView: (view: PlanView) => void;
  onChangeWeek: (weekIndex: number) => void;
}

export function PlanList({ view, week, weekIndex, onChangeView, onChangeWeek }: PlanListProps): ReactElement {
  const { t } = useTranslation("orders");
  const { formatLongDate, formatShortDate } = useFormatters();
  const { today, requirements } = useAppSelector(selectSowingPlan);
  const shortfalls = useAppSelector(selectShortfalls);
  const surpluses = useAppSelector(selectSurpluses);
  const [openRequirementId, setOpenRequirementId] = useState<string | null>(null);
  const [yieldCrops, setYieldCrops] = useState<readonly Crop[] | null>(null);
  const openRequirement = requirements.find(({ id }) => id === openRequirementId);
  const rowsByView = {
    sowing: listSowingRows(week),
    shortfall: listShortfallRows(shortfalls),
    surplus: listSurplusRows(surpluses),
  };

  function renderHeading(title: string): ReactElement {
    return (
      <View className="pb-2">
        <Section title={title} />
      </View>
    );
  }

  function renderRow({ item: row }: { item: PlanRow }): ReactElement {
    switch (row.kind) {
      case "day":
        return renderHeading(
          row.date === today ? t("plan.today", { date: formatShortDate(today) }) : formatLongDate(row.date),
        );
      case "plannedHeading":
        return renderHeading(t("plan.alreadyPlanned"));
      case "sowing":
        return <SowingCard requirement={row.requirement} onPress={() => setOpenRequirementId(row.key)} />;
      case "shortfall":
        return <ShortfallCard requirement={row.requirement} onPress={() => setOpenRequirementId(row.key)} />;
      case "surplus":
        return <SurplusCard surplus={row.surplus} />;
    }
  }

  return (
    <>
      <FlashList
        data={rowsByView[view]}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <SegmentedControl
              label={t("plan.view")}
              options={[
                { value: "sowing", label: t("plan.sowView") },
                { value: "shortfall", label: t("plan.shortView", { count: shortfalls.length }) },
                { value: "surplus", label: t("plan.surplusView", { count: surpluses.length }) },
              ]}
              value={view}
              onChange={onChangeView}
            />
            {view === "sowing" && (
              <>
                <WeekSummary week={week} weekIndex={weekIndex} onChangeWeek={onChangeWeek} />
                <PlanNotices
                  weekIndex={weekIndex}
                  onEnterYields={setYieldCrops}
                  onShowShortfalls={() => onChangeView("shortfall")}
                />
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<SpotIllustration name="done" />}
            title={t(`${view}.emptyTitle`)}
            message={t(`${view}.emptyMessage`)}
          />
        }
      />
      {openRequirement && yieldCrops === null && (
        <RequirementSheet
          requirement={openRequirement}
          onEditYield={() => setYieldCrops([openRequirement.crop])}
          onClose={() => setOpenRequirementId(null)}
        />
      )}
      {yieldCrops && <YieldSheet crops={yieldCrops} onClose={() => setYieldCrops(null)} />}
    </>
  );
}
