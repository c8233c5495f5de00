import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DeletedRecordRow } from "@/components/backup/DeletedRecordRow";
import { RestoreCounts } from "@/components/backup/RestoreCounts";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { SwitchRow } from "@/components/common/SwitchRow";
import { useFormatters } from "@/components/hooks/useFormatters";
import { toLocalDate } from "@/domain/dates/localDate";
import type { RestoreChoices, RestorePreview } from "@/store/backup/restoreThunks";

interface RestorePreviewViewProps {
  preview: RestorePreview;
  isRestoring: boolean;
  onConfirm: (choices: RestoreChoices) => void;
}

export function RestorePreviewView({
  preview,
  isRestoring,
  onConfirm,
}: RestorePreviewViewProps): ReactElement {
  const { t } = useTranslation("backup");
  const { formatDateWithYear } = useFormatters();
  const [restoresSettings, setRestoresSettings] = useState(preview.isAppEmpty);
  const [undeletedKeys, setUndeletedKeys] = useState<ReadonlySet<string>>(new Set());
  const deletedEntries = useMemo(
    () => preview.entries.filter((entry) => entry.outcome === "deletedSince"),
    [preview],
  );
  const areAllSelected = undeletedKeys.size === deletedEntries.length;

  function toggleKey(key: string): void {
    const keys = new Set(undeletedKeys);
    if (!keys.delete(key)) keys.add(key);
    setUndeletedKeys(keys);
  }

  const listHeader = (
    <View className="gap-3">
      <Section
        title={t("preview.madeOn", {
          date: formatDateWithYear(toLocalDate(new Date(preview.backup.createdAt))),
        })}
      >
        <RestoreCounts entries={preview.entries} />
      </Section>
      <Card padding="rows">
        <SwitchRow
          title={t("preview.settings")}
          subtitle={t("preview.settingsHint")}
          isChecked={restoresSettings}
          onChange={setRestoresSettings}
        />
      </Card>
      {deletedEntries.length > 0 && (
        <Section
          title={t("preview.deletedSince")}
          action={{
            label: t(areAllSelected ? "preview.selectNone" : "preview.selectAll"),
            onPress: () =>
              setUndeletedKeys(new Set(areAllSelected ? [] : deletedEntries.map((entry) => entry.key))),
          }}
        >
          <AppText color="textMuted">{t("preview.deletedSinceHint")}</AppText>
        </Section>
      )}
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t("preview.title")} />}
      footer={
        <Button
          label={t("preview.confirm")}
          isLoading={isRestoring}
          onPress={() => onConfirm({ undeletedKeys, restoresSettings })}
        />
      }
    >
      <FlashList
        data={deletedEntries}
        extraData={undeletedKeys}
        keyExtractor={(entry) => entry.key}
        ListHeaderComponent={listHeader}
        renderItem={({ item }) => (
          <DeletedRecordRow
            entry={item}
            isChecked={undeletedKeys.has(item.key)}
            onToggle={() => toggleKey(item.key)}
          />
        )}
      />
    </Screen>
  );
}
