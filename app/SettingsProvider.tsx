import type { ReactElement, ReactNode } from "react";

import { FormattersContext } from "@/components/hooks/useFormatters";
import { useServices } from "@/components/hooks/useServices";
import { useAppSelector } from "@/components/hooks/useStore";
import { AppearanceProvider } from "@/components/theme/AppearanceProvider";
import { selectFormatters, selectSettings } from "@/store/settings/settingsSelectors";

/** Applies the grower's theme, font, text scale and units to everything inside it. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactElement {
  const { locale } = useServices();
  const { theme, font, textScale } = useAppSelector(selectSettings);
  const formatters = useAppSelector((state) => selectFormatters(state, locale));
  return (
    <FormattersContext value={formatters}>
      <AppearanceProvider theme={theme} font={font} textScale={textScale}>
        {children}
      </AppearanceProvider>
    </FormattersContext>
  );
}
