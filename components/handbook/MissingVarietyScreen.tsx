import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common/EmptyState";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";

export function MissingVarietyScreen(): ReactElement {
  const { t } = useTranslation("handbook");
  // The screen of a variety that was just deleted is still visible, unfocused, while it closes.
  const isFocused = useIsFocused();
  return (
    <Screen header={<Header />}>
      {isFocused && (
        <EmptyState
          illustration={<SpotIllustration name="search" />}
          title={t("missing.title")}
          message={t("missing.message")}
        />
      )}
    </Screen>
  );
}
