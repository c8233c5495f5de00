import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { useErrorLogExport } from "@/components/errors/useErrorLogExport";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation("errors");
  const exportAction = useErrorLogExport();
  return (
    <Screen
      footer={
        <>
          <Button label={t("crash.restart")} onPress={onRestart} />
          <Button variant="text" {...exportAction} />
        </>
      }
    >
      <View className="grow justify-center">
        <EmptyState
          illustration={<SpotIllustration name="warning" />}
          title={t("crash.title")}
          message={t("crash.message")}
        />
      </View>
    </Screen>
  );
}
