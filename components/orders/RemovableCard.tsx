import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";

interface RemovableCardProps {
  /** The 1-based position in the form's list. */
  number: number;
  /** Omit when the item cannot be removed. */
  onRemove?: () => void;
  children: ReactNode;
}

/** One item of a form's list of fields. */
export function RemovableCard({ number, onRemove, children }: RemovableCardProps): ReactElement {
  const { t } = useTranslation("orders");
  return (
    <Card padding="compact" className="gap-3">
      {children}
      {onRemove && (
        <View className="absolute -top-1 right-0">
          <IconButton
            icon="close"
            variant="plain"
            label={t("editor.remove", { number })}
            onPress={onRemove}
          />
        </View>
      )}
    </Card>
  );
}
