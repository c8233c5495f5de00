import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import { useAppearance } from "@/components/theme/useAppearance";

interface HeaderProps {
  title?: string;
  /** Usually an IconButton. */
  action?: ReactNode;
}

export function Header({ title, action }: HeaderProps): ReactElement {
  const { t } = useTranslation("common");
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  // The empty action slot centers the title. Large text needs that width to stay on one line.
  const hasActionSlot = Boolean(action) || !isLargeText;
  return (
    <View className="flex-row items-center gap-2 px-5 py-2">
      <IconButton icon="chevron-left" label={t("back")} onPress={() => navigation.goBack()} />
      <View className="flex-1">
        {title ? (
          <AppText variant="title" weight="semibold" isHeading className={hasActionSlot ? "text-center" : ""}>
            {title}
          </AppText>
        ) : null}
      </View>
      {hasActionSlot && <View className="min-w-11 flex-row justify-end gap-2">{action}</View>}
    </View>
  );
}
