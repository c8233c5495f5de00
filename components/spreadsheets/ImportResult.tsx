import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { useAppNavigation } from "@/components/navigation/routes";

export function ImportResult({ message, onUndo }: { message: string; onUndo: () => void }): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const navigation = useAppNavigation();
  return (
    <Screen
      header={<Header title={t("import.title")} />}
      footer={<Button label={t("done.close")} onPress={() => navigation.goBack()} />}
    >
      <View className="grow justify-center">
        <EmptyState
          illustration={<SpotIllustration name="done" />}
          title={t("done.title")}
          message={message}
          action={{ label: t("done.undo"), icon: "undo", variant: "text", onPress: onUndo }}
        />
      </View>
    </Screen>
  );
}
