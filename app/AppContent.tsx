import { useNavigationContainerRef } from "@react-navigation/native";
import { useFonts } from "expo-font";
import { type ReactElement, useEffect } from "react";

import { ErrorBoundary } from "@/app/ErrorBoundary";
import { type NavigationRef, RootNavigator } from "@/app/RootNavigator";
import { ToastHost } from "@/components/common/ToastHost";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import type { StackParams } from "@/components/navigation/routes";
import { NotificationExplanationSheet } from "@/components/notifications/NotificationExplanationSheet";
import { RecoveryScreen } from "@/components/storage/RecoveryScreen";
import { WriteFailureNotice } from "@/components/storage/WriteFailureNotice";
import { FONT_MAP } from "@/components/theme/fonts";
import { useAppearance } from "@/components/theme/useAppearance";
import { logError } from "@/store/errors/logError";
import { selectStorageStatus } from "@/store/persistence/storageStatusSlice";
import { startApp } from "@/store/startApp";

/** Keeps the splash screen up until the fonts and the stored data are ready. */
export function AppContent({ navigationRef }: { navigationRef?: NavigationRef }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { lifecycle } = useServices();
  const { isDark } = useAppearance();
  const ownNavigationRef = useNavigationContainerRef<StackParams>();
  const { isLoaded, loadProblem } = useAppSelector(selectStorageStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_MAP);
  const isReady = (areFontsLoaded || fontError !== null) && (isLoaded || loadProblem !== null);

  useEffect(() => dispatch(startApp()), [dispatch]);

  useEffect(() => {
    if (fontError !== null) dispatch(logError(fontError, "Loading fonts"));
  }, [dispatch, fontError]);

  useEffect(() => {
    if (isReady) lifecycle.hideSplashScreen();
  }, [isReady, lifecycle]);

  useEffect(() => {
    lifecycle.setNativeColorScheme(isDark ? "dark" : "light");
  }, [isDark, lifecycle]);

  if (!isReady) return null;
  return (
    <>
      <ErrorBoundary
        onError={(error) => {
          dispatch(logError(error, "Rendering"));
        }}
      >
        {loadProblem === null ? (
          <WriteFailureNotice>
            <RootNavigator navigationRef={navigationRef ?? ownNavigationRef} />
            <NotificationExplanationSheet />
          </WriteFailureNotice>
        ) : (
          <RecoveryScreen problem={loadProblem} />
        )}
      </ErrorBoundary>
      <ToastHost />
    </>
  );
}
