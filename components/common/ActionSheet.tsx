import type { ReactElement } from "react";
import { View } from "react-native";

import type { ButtonAction } from "@/components/common/Button";
import type { IconName } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { Sheet, type SheetProps } from "@/components/common/Sheet";

export interface SheetAction extends ButtonAction {
  icon?: IconName;
  subtitle?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, "isOpen" | "title" | "onClose"> {
  /** Each `onPress` is called after `onClose`, and may open another sheet or dialog. */
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ label, onPress, isDestructive, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            tone={isDestructive ? "danger" : "neutral"}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
