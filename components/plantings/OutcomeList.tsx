import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import { useFormatters } from "@/components/hooks/useFormatters";
import { STAGE_APPEARANCE } from "@/components/steps/stepAppearance";
import { getOutcomeKind, isLoss, listOutcomes, type Outcome } from "@/domain/plantings/outcomes";
import type { Planting } from "@/domain/plantings/planting";
import { joinDetails } from "@/i18n/joinDetails";

interface OutcomeListProps {
  planting: Planting;
  onOpen: (outcome: Outcome) => void;
}

export function OutcomeList({ planting, onOpen }: OutcomeListProps): ReactElement | null {
  const { t } = useTranslation(["plantings", "steps"]);
  const { formatDate, formatWeight } = useFormatters();
  const outcomes = listOutcomes(planting);
  if (outcomes.length === 0) return null;

  function formatResult(outcome: Outcome): string {
    if (isLoss(outcome)) return t(`steps:lossReason.${outcome.reason}`);
    return outcome.grams === undefined ? t("outcome.unweighed") : formatWeight(outcome.grams);
  }

  return (
    <Section title={t("detail.outcomes")}>
      <Card padding="rows">
        {outcomes.map((outcome) => (
          <ListRow
            key={outcome.id}
            {...STAGE_APPEARANCE[isLoss(outcome) ? "discarded" : "harvest"]}
            title={t(`outcome.${getOutcomeKind(outcome)}.name`)}
            subtitle={joinDetails([
              t("steps:trayCount", { count: outcome.trayCount }),
              formatDate(outcome.date),
            ])}
            value={formatResult(outcome)}
            onPress={() => {
              onOpen(outcome);
            }}
          />
        ))}
      </Card>
    </Section>
  );
}
