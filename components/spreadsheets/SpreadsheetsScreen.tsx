import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Header } from "@/components/common/Header";
import { HeroCard } from "@/components/common/HeroCard";
import { Icon } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import type { RowContentProps } from "@/components/common/RowContent";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { selectExportCounts } from "@/store/spreadsheets/exportSelectors";
import { type CsvName, shareCsv, shareJobCalendar } from "@/store/spreadsheets/exportThunks";

type ExportName = CsvName | "jobs";

const CSV_NAMES: readonly CsvName[] = ["plantings", "harvests", "varieties", "seed-sources"];

const APPEARANCES: Record<ExportName, Pick<RowContentProps, "icon" | "tone">> = {
  plantings: { icon: "sprout-outline", tone: "accent" },
  harvests: { icon: "content-cut", tone: "light" },
  varieties: { icon: "book-open-variant", tone: "blackout" },
  "seed-sources": { icon: "seed-outline", tone: "stack" },
  jobs: { icon: "calendar-export", tone: "presoak" },
};

export default function SpreadsheetsScreen(): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const counts = useAppSelector(selectExportCounts);
  const { isRunning, runTask } = useGuardedTask();

  function renderExportRow(name: ExportName): ReactElement {
    const title = t(`export.${name}`);
    const summary =
      counts[name] === 0 ? t("export.empty") : t(`export.count.${name}`, { count: counts[name] });
    return (
      <ListRow
        key={name}
        {...APPEARANCES[name]}
        title={title}
        subtitle={summary}
        accessibilityLabel={t("export.accessibilityLabel", { name: title, summary })}
        trailing={<Icon name="share-variant-outline" color="textMuted" />}
        isDisabled={isRunning || counts[name] === 0}
        onPress={() =>
          runTask(() => dispatch(name === "jobs" ? shareJobCalendar() : shareCsv(name)), {
            context: `Exporting ${name}`,
            failureMessage: t("export.failed"),
          })
        }
      />
    );
  }

  return (
    <Screen
      header={<Header title={t("title")} />}
      footer={
        <Button
          label={t("importCard.action")}
          icon="tray-arrow-down"
          onPress={() => navigation.navigate("ImportSpreadsheet")}
        />
      }
    >
      <HeroCard className="gap-1">
        <AppText variant="title" color="onHero">
          {t("importCard.title")}
        </AppText>
        <AppText color="onHero">{t("importCard.message")}</AppText>
      </HeroCard>
      <Section title={t("export.csvTitle")}>
        <Card padding="rows">{CSV_NAMES.map(renderExportRow)}</Card>
      </Section>
      <Section title={t("export.calendarTitle")}>
        <Card padding="rows">{renderExportRow("jobs")}</Card>
      </Section>
    </Screen>
  );
}
