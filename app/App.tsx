import "@/global.css";

import type { ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { AppContent } from "@/app/AppContent";
import type { NavigationRef } from "@/app/RootNavigator";
import { SettingsProvider } from "@/app/SettingsProvider";
import { ServicesContext } from "@/components/hooks/useServices";
import { i18n } from "@/i18n/i18n";
import type { AppServices } from "@/services/AppServices";
import type { AppStore } from "@/store/createAppStore";

interface AppProps {
  services: AppServices;
  /** Made with `createAppStore(services)`. */
  store: AppStore;
  navigationRef?: NavigationRef;
}

export function App({ services, store, navigationRef }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <I18nextProvider i18n={i18n}>
                <SettingsProvider>
                  <AppContent navigationRef={navigationRef} />
                </SettingsProvider>
              </I18nextProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
