import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { FileIntroduction } from "@/components/common/FileIntroduction";
import { Header } from "@/components/common/Header";
import { ListRow } from "@/components/common/ListRow";
import { Screen } from "@/components/common/Screen";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useServices } from "@/components/hooks/useServices";
import { SpreadsheetError, type Table } from "@/domain/spreadsheets/table";
import { describeRefusal } from "@/store/spreadsheets/importText";
import { readTable } from "@/store/spreadsheets/importThunks";

export function FileChoice({ onTableRead }: { onTableRead: (table: Table) => void }): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const { files } = useServices();
  const { isRunning, runTask } = useGuardedTask();
  const [error, setError] = useState<SpreadsheetError | null>(null);

  async function pickTable(): Promise<void> {
    const file = await files.pickFile();
    if (file === null) return;
    try {
      onTableRead(await readTable(file));
    } catch (caught) {
      if (!(caught instanceof SpreadsheetError)) throw caught;
      setError(caught);
    }
  }

  return (
    <Screen
      header={<Header title={t("import.title")} />}
      footer={
        <Button
          label={t("import.choose")}
          icon="file-table-outline"
          isLoading={isRunning}
          onPress={() =>
            runTask(pickTable, { context: "Reading a spreadsheet", failureMessage: t("import.readFailed") })
          }
        />
      }
    >
      <FileIntroduction
        illustrationName="spreadsheet"
        title={t("import.introTitle")}
        message={t("import.introMessage")}
        refusal={error && { title: t("refusal.title"), message: describeRefusal(error) }}
        onDismissRefusal={() => setError(null)}
      />
      <Card padding="rows">
        <ListRow
          icon="sprout-outline"
          tone="accent"
          title={t("import.plantingsTitle")}
          subtitle={t("import.plantingsHint")}
        />
        <ListRow
          icon="book-open-variant"
          tone="blackout"
          title={t("import.varietiesTitle")}
          subtitle={t("import.varietiesHint")}
        />
      </Card>
    </Screen>
  );
}
