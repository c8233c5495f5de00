import { type ReactElement, type ReactNode, useLayoutEffect } from "react";

import { FormattersContext } from "@/components/hooks/useFormatters";
import { useServices } from "@/components/hooks/useServices";
import { useAppSelector } from "@/components/hooks/useStore";
import { AppearanceProvider } from "@/components/theme/AppearanceProvider";
import { setNumberFormatter } from "@/i18n/i18n";
import { selectFormatters, selectSettings } from "@/store/settings/settingsSelectors";

/** Applies the grower's theme, font, text scale and units to everything inside it. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactElement {
  const { locale } = useServices();
  const { theme, font, textScale } = useAppSelector(selectSettings);
  const formatters = useAppSelector((state) => selectFormatters(state, locale));
  useLayoutEffect(() => setNumberFormatter(formatters.formatNumber), [formatters]);
  return (
    <FormattersContext value={formatters}>
      <AppearanceProvider theme={theme} font={font} textScale={textScale}>
        {children}
      </AppearanceProvider>
    </FormattersContext>
  );
}
