import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation("errors");
  return (
    <Screen footer={<Button label={t("crash.restart")} onPress={onRestart} />}>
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
