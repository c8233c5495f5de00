import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "@/components/common/Banner";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { flushStorage } from "@/store/persistence/flushStorage";
import { selectStorageStatus } from "@/store/persistence/storageStatusSlice";

/** Shows a banner above `children`, on every screen, for as long as a change is not stored. */
export function WriteFailureNotice({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation("storage");
  const dispatch = useAppDispatch();
  const { hasWriteFailed } = useAppSelector(selectStorageStatus);
  const insets = useSafeAreaInsets();
  return (
    <>
      {hasWriteFailed && (
        <View className="z-10 max-h-[35%] bg-background" style={{ paddingTop: insets.top }}>
          <ScrollView tabIndex={0} contentContainerClassName="w-full max-w-content self-center px-5 pt-2">
            <Banner
              tone="danger"
              title={t("writeFailed.title")}
              message={t("writeFailed.message")}
              action={{ label: t("retry"), onPress: () => void dispatch(flushStorage()) }}
            />
          </ScrollView>
        </View>
      )}
      {/* Each screen adds the top inset, which then lies behind the banner. */}
      <View className="flex-1" style={{ marginTop: hasWriteFailed ? -insets.top : 0 }}>
        {children}
      </View>
    </>
  );
}
