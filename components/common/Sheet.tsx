import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import { Overlay } from "@/components/common/Overlay";
import { SheetScrollView } from "@/components/common/SheetScrollView";

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called for the close button, Android's back button and a tap on the scrim. */
  onClose: () => void;
  /** Pinned below the content, above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Fills the window and does not scroll, so that `children` can hold a FlashList. */
  isFullHeight?: boolean;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
}

export function Sheet({
  isOpen,
  title,
  onClose,
  footer,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation("common");
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;
  return (
    <Overlay label={title} onClose={onClose} className="items-center justify-end pt-6">
      <View
        className={`w-full max-w-content rounded-t-3xl border border-b-0 border-border bg-surface ${isFullHeight ? "flex-1" : "shrink"}`}
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
          <AppText variant="title" isHeading className="flex-1">
            {title}
          </AppText>
          <IconButton icon="close" label={t("close")} onPress={onClose} />
        </View>
        {isFullHeight ? (
          <View className="flex-1 gap-3 px-5 pt-1">{children}</View>
        ) : (
          <SheetScrollView>{children}</SheetScrollView>
        )}
        {footer ? <View className="gap-2 px-5 pb-3 pt-2">{footer}</View> : null}
      </View>
    </Overlay>
  );
}
