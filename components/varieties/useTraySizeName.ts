import { useTranslation } from "react-i18next";

import { useAppSelector } from "@/components/hooks/useStore";
import { toTraySizeFormValues } from "@/domain/varieties/traySizeForm";
import { selectSettings } from "@/store/settings/settingsSelectors";

/** The grower's tray size as text: "1020", "5×5" or "30 × 60 cm". */
export function useTraySizeName(): string {
  const { t } = useTranslation("handbook");
  const { traySize } = useAppSelector(selectSettings);
  return traySize.kind === "custom"
    ? t("traySize.dimensions", { ...toTraySizeFormValues(traySize) })
    : t(`traySize.name.${traySize.kind}`);
}
