import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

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
  // The banner takes the top inset, so the screens below it must not add it again.
  const childInsets = useMemo(
    () => (hasWriteFailed ? { ...insets, top: 0 } : insets),
    [hasWriteFailed, insets],
  );
  return (
    <>
      {hasWriteFailed && (
        <View className="max-h-[35%] w-full max-w-content self-center" style={{ marginTop: insets.top }}>
          <ScrollView contentContainerClassName="px-5 pt-2">
            <Banner
              tone="danger"
              title={t("writeFailed.title")}
              message={t("writeFailed.message")}
              action={{ label: t("retry"), onPress: () => void dispatch(flushStorage()) }}
            />
          </ScrollView>
        </View>
      )}
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
