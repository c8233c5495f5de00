import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/common/useToast";
import { VarietyForm } from "@/components/handbook/editor/VarietyForm";
import { MissingVarietyScreen } from "@/components/handbook/MissingVarietyScreen";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import type { ScreenProps } from "@/components/navigation/routes";
import type { Variety } from "@/domain/varieties/variety";
import { createBlankDraft, createCopyDraft, type VarietyDraft } from "@/domain/varieties/varietyForm";
import { saveCustomVariety } from "@/store/varieties/customVarietyThunks";
import { selectVarieties } from "@/store/varieties/varietySelectors";

export default function VarietyEditorScreen({
  route,
  navigation,
}: ScreenProps<"VarietyEditor">): ReactElement {
  const { varietyId, templateVarietyId, name = "" } = route.params ?? {};
  const { t } = useTranslation("handbook");
  const { createId, clock } = useServices();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const showUndoToast = useUndoToast();
  const varieties = useAppSelector(selectVarieties);
  const isNew = varietyId === undefined;

  const [draft] = useState((): VarietyDraft | undefined => {
    if (!isNew) return varieties.find((variety) => variety.id === varietyId && variety.isCustom);
    const identity = { id: createId(), updatedAt: clock.getNow().toISOString() };
    const template = varieties.find((variety) => variety.id === templateVarietyId);
    return template ? createCopyDraft(template, varieties, identity) : createBlankDraft(name, identity);
  });
  if (draft === undefined) return <MissingVarietyScreen />;

  function saveVariety(variety: Variety): void {
    // A second tap on Save can arrive while the screen closes.
    if (!navigation.isFocused()) return;
    const receipt = dispatch(saveCustomVariety(variety));
    // A form that opened the editor from its variety field is still waiting to be finished.
    const previousRouteName = navigation.getState().routes.at(-2)?.name;
    const isFromHandbook = previousRouteName === "Tabs" || previousRouteName === "VarietyDetail";
    if (isNew && isFromHandbook) navigation.replace("VarietyDetail", { varietyId: variety.id });
    else navigation.goBack();

    if (isNew) showToast({ message: t("editor.added") });
    else showUndoToast(t("editor.saved"), receipt);
  }

  return <VarietyForm draft={draft} varieties={varieties} isNew={isNew} onSave={saveVariety} />;
}
